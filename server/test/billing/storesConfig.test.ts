import { describe, expect, it } from 'vitest';

import { parseEnv } from '../../src/config.js';
import { getStoreOptions, storesEnvSchema } from '../../src/integrations/billing/stores.config.js';

describe('store settings', () => {
    it('disables both stores by default', () => {
        const options = getStoreOptions(parseEnv(storesEnvSchema, {}));

        expect(options).toEqual({ appStore: null, googlePlay: null });
    });

    it('reads a padded list of App Store environments', () => {
        const settings = parseEnv(storesEnvSchema, { APP_STORE_ENVIRONMENTS: 'Production, Sandbox' });

        expect(getStoreOptions(settings).appStore?.environments).toEqual(['Production', 'Sandbox']);
    });

    it.each([
        ['APP_STORE_ENVIRONMENTS', 'Xcode'],
        ['GOOGLE_PLAY_SERVICE_ACCOUNT_FILE', 'missing.json'],
        ['GOOGLE_PLAY_SERVICE_ACCOUNT_FILE', 'package.json'],
    ])('names %s when it is set to %s', (name, value) => {
        expect(() => parseEnv(storesEnvSchema, { [name]: value })).toThrow(`${name} is invalid`);
    });
});
