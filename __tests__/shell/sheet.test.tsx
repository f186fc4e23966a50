import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { TextInput } from 'react-native';

import { Sheet } from '@/components/ui/Sheet';
import { i18n } from '@/locales/i18n';

const FIELD_TAG = 42;

const mockKeyboardState = { set: jest.fn() };
const commands = { present: jest.fn(), dismiss: jest.fn(), scrollTo: jest.fn() };
const onClose = jest.fn();

// Unlike the shared mock, this one reports nothing by itself, so a test can act during an animation.
jest.mock('@gorhom/bottom-sheet', () => ({
    BottomSheetModal: 'BottomSheetModal',
    BottomSheetScrollView: 'BottomSheetScrollView',
    useBottomSheetInternal: () => ({ animatedKeyboardState: mockKeyboardState }),
}));

function NameSheet({ isOpen }: { isOpen: boolean }): ReactElement {
    return (
        <I18nextProvider i18n={i18n}>
            <Sheet isOpen={isOpen} title="Pet" onClose={onClose}>
                <TextInput aria-label="Name" />
            </Sheet>
        </I18nextProvider>
    );
}

function emitModalEvent(eventName: 'animate' | 'change' | 'dismiss', ...values: number[]): void {
    fireEvent(screen.UNSAFE_getByType(BottomSheetModal), eventName, ...values);
}

function focusField({ top }: { top: number }): void {
    fireEvent(screen.getByLabelText('Name'), 'focus', {
        nativeEvent: { target: FIELD_TAG },
        target: { measureLayout: jest.fn((_ancestor, onSuccess) => onSuccess(0, top, 300, 52)) },
    });
}

function resizeSheet(height: number): void {
    fireEvent(screen.getByLabelText('Pet'), 'layout', { nativeEvent: { layout: { height } } });
}

beforeEach(() => {
    jest.clearAllMocks();
    render(<NameSheet isOpen />, { createNodeMock: () => commands });
});

describe('presentation', () => {
    it('does not dismiss a sheet that has not appeared yet', () => {
        screen.rerender(<NameSheet isOpen={false} />);

        expect(commands.dismiss).not.toHaveBeenCalled();
    });

    it.each([
        ['animate', [-1, 0]],
        ['change', [0]],
    ] as const)('dismisses a sheet that was closed before its first %s event', (eventName, indexes) => {
        screen.rerender(<NameSheet isOpen={false} />);

        emitModalEvent(eventName, ...indexes);

        expect(commands.dismiss).toHaveBeenCalledTimes(1);
    });

    it('presents a sheet that was reopened while it closed', () => {
        emitModalEvent('change', 0);
        screen.rerender(<NameSheet isOpen={false} />);
        screen.rerender(<NameSheet isOpen />);
        commands.present.mockClear();

        emitModalEvent('dismiss');

        expect(commands.present).toHaveBeenCalledTimes(1);
        expect(onClose).not.toHaveBeenCalled();
    });

    it('takes no touches while it closes', () => {
        screen.rerender(<NameSheet isOpen={false} />);

        expect(screen.getByLabelText('Pet')).toHaveStyle({ pointerEvents: 'none' });
    });

    it('reports a dismissal by the user', () => {
        emitModalEvent('change', 0);

        emitModalEvent('dismiss');

        expect(onClose).toHaveBeenCalledTimes(1);
    });
});

describe('the keyboard', () => {
    it('tells the sheet which field has focus', () => {
        focusField({ top: 100 });

        const [[updateState]] = mockKeyboardState.set.mock.calls;
        expect(updateState({})).toEqual({ target: FIELD_TAG });
    });

    it('scrolls to a focused field that no longer fits', () => {
        focusField({ top: 400 });

        resizeSheet(300);

        expect(commands.scrollTo).toHaveBeenCalledWith({ y: 188, animated: false });
    });

    it('does not scroll while the focused field fits', () => {
        focusField({ top: 100 });

        resizeSheet(300);

        expect(commands.scrollTo).not.toHaveBeenCalled();
    });
});
