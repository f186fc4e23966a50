import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import express, { Router } from 'express';

const require = createRequire(import.meta.url);

// The same relative path holds from `src/website` and from `dist/website`.
const PUBLIC_DIRECTORY = fileURLToPath(new URL('../../public', import.meta.url));

const FONT_DIRECTORIES = {
    lexend: path.dirname(require.resolve('@fontsource-variable/lexend/package.json')),
    fraunces: path.dirname(require.resolve('@fontsource/fraunces/package.json')),
};

export function createAssetRouter(): Router {
    const router = Router();
    router.use('/assets', express.static(PUBLIC_DIRECTORY));
    for (const [fontName, directory] of Object.entries(FONT_DIRECTORIES)) {
        router.use(`/assets/fonts/${fontName}`, express.static(directory, { maxAge: '30d' }));
    }
    return router;
}
