import { describe, expect, it } from 'vitest';

import { configSchema, parseEnv } from '../src/config.js';

describe('parseEnv', () => {
    it.each(['DATABASE_URL', 'PUBLIC_URL', 'MEDIA_DIRECTORY', 'TOKEN_SECRET', 'AI_BASE_URL'])(
        'names %s as missing',
        (name) => {
            expect(() => parseEnv(configSchema, { [name]: ' ' })).toThrow(`${name} is missing`);
        },
    );

    it.each([
        ['DATABASE_URL', 'localhost'],
        ['PUBLIC_URL', 'dayleaf.example'],
        ['PORT', 'http'],
        ['TOKEN_SECRET', 'too short'],
    ])('names %s as invalid when it is %j', (name, value) => {
        expect(() => parseEnv(configSchema, { [name]: value })).toThrow(`${name} is invalid`);
    });

    it('removes the trailing slash of PUBLIC_URL', () => {
        const settings = parseEnv(configSchema.pick({ PUBLIC_URL: true }), {
            PUBLIC_URL: 'https://dayleaf.example/',
        });

        expect(settings.PUBLIC_URL).toBe('https://dayleaf.example');
    });
});
