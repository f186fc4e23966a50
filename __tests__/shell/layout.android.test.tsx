import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { render, screen } from '@testing-library/react-native';
import { PortalHost } from 'heroui-native/portal';
import type { PropsWithChildren, ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { pressAndroidBack } from '@/__tests__/support/device';
import { Screen, ScreenFooter, ScreenScrollView } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { i18n } from '@/locales/i18n';

const INSETS = { top: 47, right: 11, bottom: 34, left: 13 };
/** A large button and the footer's vertical padding. */
const FOOTER_HEIGHT = 56 + 24;

// The library's own mock makes these plain views, which a test cannot tell from the other views.
jest.mock('react-native-keyboard-controller', () => ({
    KeyboardAwareScrollView: 'KeyboardAwareScrollView',
    KeyboardStickyView: 'KeyboardStickyView',
}));

function Providers({ children }: PropsWithChildren): ReactElement {
    return (
        <I18nextProvider i18n={i18n}>
            <SafeAreaInsetsContext value={INSETS}>
                {children}
                <PortalHost />
            </SafeAreaInsetsContext>
        </I18nextProvider>
    );
}

function renderWithInsets(element: ReactElement): void {
    render(element, { wrapper: Providers });
}

describe('Screen', () => {
    it('stays clear of the status bar and of side cutouts', () => {
        renderWithInsets(<Screen />);

        expect(screen.getByTestId('screen')).toHaveStyle({
            paddingTop: INSETS.top,
            paddingLeft: INSETS.left,
            paddingRight: INSETS.right,
        });
    });
});

describe('ScreenScrollView', () => {
    it('ends above the navigation bar with hasBottomInset', () => {
        renderWithInsets(<ScreenScrollView hasBottomInset />);

        const { contentContainerStyle } = screen.UNSAFE_getByType(KeyboardAwareScrollView).props;
        expect(contentContainerStyle).toContainEqual({ paddingBottom: INSETS.bottom });
    });

    it('leaves room for a footer between the focused field and the keyboard', () => {
        renderWithInsets(<ScreenScrollView />);

        expect(screen.UNSAFE_getByType(KeyboardAwareScrollView).props.bottomOffset).toBeGreaterThan(
            FOOTER_HEIGHT,
        );
    });
});

describe('ScreenFooter', () => {
    it('stays above the navigation bar', () => {
        renderWithInsets(<ScreenFooter />);

        expect(screen.getByTestId('screen-footer')).toHaveStyle({ paddingBottom: INSETS.bottom });
    });

    it('sticks to the keyboard without the inset that the keyboard covers', () => {
        renderWithInsets(<ScreenFooter />);

        expect(screen.UNSAFE_getByType(KeyboardStickyView)).toHaveProp('offset', { opened: INSETS.bottom });
    });
});

describe('Sheet', () => {
    it('stays clear of the navigation bar and of side cutouts', () => {
        renderWithInsets(<Sheet isOpen title="Options" onClose={jest.fn()} />);

        expect(screen.getByLabelText('Options')).toHaveStyle({
            paddingBottom: INSETS.bottom,
            paddingLeft: INSETS.left,
            paddingRight: INSETS.right,
        });
    });

    it('stays below the status bar', () => {
        renderWithInsets(<Sheet isOpen title="Options" onClose={jest.fn()} />);

        expect(screen.UNSAFE_getByType(BottomSheetModal).props.topInset).toBeGreaterThanOrEqual(INSETS.top);
    });

    it('closes on Back', async () => {
        const onClose = jest.fn();
        renderWithInsets(<Sheet isOpen title="Options" onClose={onClose} />);

        await pressAndroidBack();

        expect(onClose).toHaveBeenCalledTimes(1);
    });

    it('keeps Back from reaching the sheet below it', async () => {
        const onLowerClose = jest.fn();
        renderWithInsets(
            <>
                <Sheet isOpen title="Lower" onClose={onLowerClose} />
                <Sheet isOpen title="Upper" onClose={jest.fn()} />
            </>,
        );

        await pressAndroidBack();

        expect(onLowerClose).not.toHaveBeenCalled();
    });

    it('ignores Back once it is closed', async () => {
        const onClose = jest.fn();
        renderWithInsets(<Sheet isOpen title="Options" onClose={onClose} />);
        screen.rerender(<Sheet isOpen={false} title="Options" onClose={onClose} />);

        await pressAndroidBack();

        expect(onClose).not.toHaveBeenCalled();
    });
});
