import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

const require = createRequire(import.meta.url);

function readSvgChildren(path: string): string {
    return readFileSync(path, 'utf8').replace(/^.*?<svg[^>]*>|<\/svg>\s*$/gs, '');
}

export function readArt(name: string): string {
    return readSvgChildren(join(import.meta.dirname, 'art', `${name}.svg`));
}

export function readIcon(name: string): string {
    return readSvgChildren(require.resolve(`lucide-static/icons/${name}.svg`));
}
