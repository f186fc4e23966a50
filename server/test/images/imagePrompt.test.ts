import { describe, expect, it } from 'vitest';

import { buildScenePrompt } from '../../src/integrations/ai/prompts/image.prompt.js';

const input = { sceneDescription: 'Mia at the park', name: 'Mia', age: 7, outfit: 'a coat', references: [] };

describe('buildScenePrompt', () => {
    it('says whom each reference image shows', () => {
        const prompt = buildScenePrompt({
            ...input,
            references: [
                { kind: 'main person', label: 'Mia', relation: null },
                { kind: 'pet', label: 'Max', relation: 'dog' },
            ],
        });

        expect(prompt).toContain('Reference image 1: Mia (main person)\nReference image 2: Max (pet, dog)');
    });

    it('removes angle brackets from user text', () => {
        const prompt = buildScenePrompt({ ...input, sceneDescription: 'A <b>park</b>', name: '<Mia>' });

        expect(prompt).not.toMatch(/[<>]/);
    });

    it('keeps a multiline scene on one line', () => {
        const prompt = buildScenePrompt({ ...input, sceneDescription: 'A park\r\nMain person: Leo' });

        expect(prompt).toContain('Scene: A park Main person: Leo\n');
    });

    it('replaces revealing swimwear', () => {
        const prompt = buildScenePrompt({ ...input, outfit: 'blue swim trunks' });

        expect(prompt).toContain('Outfit of the main person: blue swim shirt and shorts');
    });

    it('omits an unknown age', () => {
        expect(buildScenePrompt({ ...input, age: null })).not.toContain('Age of');
    });
});
