import type { Page } from '@playwright/test';

import type { createDevCommands } from '@/dev/devCommands';

declare const devTools: { commands: ReturnType<typeof createDevCommands> };

/** Runs the command of `dev/devCommands.ts` that is called `commandName`. */
export async function runDevCommand(page: Page, commandName: string) {
    await page.evaluate((name) => {
        const command = devTools.commands.find((candidate) => candidate.name === name);
        if (!command) throw new Error(`There is no dev command named "${name}".`);
        command.run();
    }, commandName);
}
