// Node's `randomUUID` has the signature of the native one.
jest.mock('expo-crypto', () => jest.requireActual<object>('node:crypto'));
