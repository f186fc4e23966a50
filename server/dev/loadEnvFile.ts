import { existsSync } from 'node:fs';

// Only `npm run dev` preloads this file, so the end-to-end tests never use a developer's real AI service.
if (existsSync('.env')) {
    process.loadEnvFile();
}
