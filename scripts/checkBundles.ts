import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

// Reads the source maps that `expo export --source-maps` wrote to `dist/`.
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

for (const platform of ['ios', 'android']) {
    const bundleDirectory = path.join('dist/_expo/static/js', platform);
    const sourceMapName = readdirSync(bundleDirectory).find((fileName) => fileName.endsWith('.map'));
    assert(sourceMapName, `${bundleDirectory} has no source map.`);

    const sourceMapPath = path.join(bundleDirectory, sourceMapName);
    const { sources } = sourceMapSchema.parse(JSON.parse(readFileSync(sourceMapPath, 'utf8')));
    assert(
        sources.includes('/providers/AppRoot.tsx'),
        `${sourceMapPath} does not list /providers/AppRoot.tsx.`,
    );

    const devModules = sources.filter((source) => source.startsWith('/dev/'));
    assert.deepEqual(devModules, [], `The ${platform} bundle contains ${devModules.join(', ')}.`);

    const megabytes = statSync(sourceMapPath.replace(/\.map$/, '')).size / 1e6;
    console.log(`${platform}: ${sources.length} modules, none from dev/, ${megabytes.toFixed(1)} MB`);
}
