import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { onTestFinished } from 'vitest';

import { startSmtpServer } from './smtpServer.js';
import { waitUntil } from './waitUntil.js';

/** Runs the production entry in a child process with only `env`, until the test finishes. */
export function spawnServerProcess(
    env: Record<string, string>,
    nodeArguments = ['--import', 'tsx', 'src/main.ts'],
) {
    const child = spawn(process.execPath, nodeArguments, {
        cwd: new URL('../..', import.meta.url),
        env,
    });
    let output = '';
    child.stdout.on('data', (chunk) => (output += chunk));
    child.stderr.on('data', (chunk) => (output += chunk));
    const exit = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));

    function stop(signal: NodeJS.Signals) {
        child.kill(signal);
        return exit;
    }

    onTestFinished(async () => void (await stop('SIGKILL')));
    return { exit, stop, getOutput: () => output };
}

/** Adds the mail settings to `env`, and waits until the process accepts requests. */
export async function startServerProcess(env: Record<string, string>, nodeArguments?: string[]) {
    const smtpServer = await startSmtpServer();
    const { stop, getOutput } = spawnServerProcess(
        {
            ...env,
            SMTP_URL: smtpServer.url,
            MAIL_FROM: 'mail@example.com',
        },
        nodeArguments,
    );
    const [, port] = await waitUntil(() => /"port":(\d+),"msg":"Server started"/.exec(getOutput()));
    return { url: `http://127.0.0.1:${port}`, stop };
}
