import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import pLimit from 'p-limit';

import { CLONED_VOICE_ARGUMENTS, STOCK_VOICES } from './voices.js';

const FLITE_SCRIPT_PATH = join(import.meta.dirname, 'runFlite.js');
const OUTPUT_FILE_NAME = 'speech.wav';

const runFile = promisify(execFile);
const limitConcurrency = pLimit(2);

/** Flite reads ASCII only. Decomposing first keeps the base letter of an accented one. */
function convertToAscii(text: string): string {
    return text
        .normalize('NFKD')
        .replaceAll('’', "'")
        .replace(/\s+/g, ' ')
        .replace(/[^ -~]/g, '');
}

/** Uses a child process, because Flite blocks the event loop and leaks a file descriptor per call. */
export function renderSpeech(text: string, voice: string): Promise<Buffer> {
    const voiceArguments = STOCK_VOICES.get(voice) ?? CLONED_VOICE_ARGUMENTS;
    const fliteArguments = [...voiceArguments, '-t', convertToAscii(text), '-o', OUTPUT_FILE_NAME];
    return limitConcurrency(async () => {
        const outputDirectory = await mkdtemp(join(tmpdir(), 'dayleaf-speech-'));
        try {
            await runFile(process.execPath, [FLITE_SCRIPT_PATH, ...fliteArguments], { cwd: outputDirectory });
            return await readFile(join(outputDirectory, OUTPUT_FILE_NAME));
        } finally {
            await rm(outputDirectory, { recursive: true });
        }
    });
}
