import type * as NodeCrypto from 'node:crypto';

import { installFakeDate } from '../clock';

jest.mock('expo-crypto', () => {
    const { createHash, randomUUID } = jest.requireActual<typeof NodeCrypto>('node:crypto');
    return {
        randomUUID,
        CryptoDigestAlgorithm: { SHA256: 'sha256' },
        digestStringAsync: (algorithm: string, text: string) =>
            Promise.resolve(createHash(algorithm).update(text).digest('hex')),
    };
});

beforeEach(installFakeDate);

afterAll(() => jest.useRealTimers());
