import { AppError } from '@/domain/errors';
import { redactError } from '@/domain/redactError';

describe('redactError', () => {
    it.each([
        ['a name', new Error('Cannot draw Maya')],
        ['a URL', new TypeError('Failed to open https://dayleaf.test/s/Maya')],
        ['a line that resembles a stack frame', new Error('Invalid text\n    at Maya 10:30:00')],
        ['a code that is free text', Object.assign(new Error(), { code: 'Maya is 7' })],
        ['a thrown string', 'Maya'],
    ])('drops %s', (_description, error) => {
        const { message, stack } = redactError(error);

        expect(`${message} ${stack}`).not.toContain('Maya');
    });

    it('keeps the type and code', () => {
        expect(redactError(new AppError('storage_full')).message).toBe('AppError (storage_full)');
    });

    it('keeps the frames of a Hermes stack', () => {
        const frames = '    at saveDraft (address at index.android.bundle:1:2048)\n    at forEach (native)';
        const error = Object.assign(new TypeError('Maya'), { stack: `TypeError: Maya\n${frames}` });

        expect(redactError(error).stack).toBe(`Error: TypeError\n${frames}`);
    });
});
