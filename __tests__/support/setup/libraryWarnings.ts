import { format } from 'node:util';

/** Warnings that originate in React Navigation, and that no change to the app or to a test can prevent. */
const IGNORED_PREFIXES = [
    'InteractionManager has been deprecated',
    'An update to BottomTabView inside a test was not wrapped in act',
];

for (const level of ['warn', 'error'] as const) {
    const writeLog = console[level];
    console[level] = (...values: unknown[]) => {
        if (!IGNORED_PREFIXES.some((prefix) => format(...values).startsWith(prefix))) {
            writeLog(...values);
        }
    };
}
