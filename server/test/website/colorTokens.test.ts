import { readFile } from 'node:fs/promises';
import { expect, it } from 'vitest';

/** Returns the hexadecimal custom properties of a stylesheet that declares its light theme first. */
async function readColorTokens(relativePath: string) {
    const css = await readFile(new URL(relativePath, import.meta.url), 'utf8');
    const [light, dark] = css.split(/@variant dark|prefers-color-scheme: dark/).map((themeCss) => {
        const declarations = [...themeCss.matchAll(/(--[\w-]+): (#\w+);/g)];
        return Object.fromEntries(declarations.map(([, name, value]) => [name, value]));
    });
    return { light, dark };
}

it.each(['light', 'dark'] as const)("the website's %s colors equal the app's", async (theme) => {
    const websiteTokens = await readColorTokens('../../public/styles/base.css');
    const appTokens = await readColorTokens('../../../global.css');

    expect(websiteTokens[theme]).toHaveProperty('--accent');
    expect(appTokens[theme]).toMatchObject(websiteTokens[theme]);
});
