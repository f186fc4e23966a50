import { mkdir, writeFile } from 'node:fs/promises';

import { limits } from '../src/limits.js';
import { createOpenApiDocument } from './openapiDocument.js';

async function writeJsonFile(relativePath: string, value: unknown): Promise<void> {
    const fileUrl = new URL(relativePath, import.meta.url);
    await mkdir(new URL('.', fileUrl), { recursive: true });
    await writeFile(fileUrl, `${JSON.stringify(value, null, 2)}\n`);
}

await writeJsonFile('../openapi.json', createOpenApiDocument());
await writeJsonFile('../../generated/limits.json', limits);
