import { fireEvent, render, screen } from '@testing-library/react-native';
import Info from 'lucide-react-native/icons/info';
import { AccessibilityInfo } from 'react-native';

import { actAndSettle } from '@/__tests__/support/device';
import { pressButton } from '@/__tests__/support/pressControl';
import { renderApp } from '@/__tests__/support/renderApp';
import { Banner } from '@/components/feedback/Banner';
import { FieldError } from '@/components/ui/FieldError';
import { LiveText } from '@/components/ui/LiveText';
import { showToast } from '@/native/showToast';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);

function listAnnouncements(): string[] {
    return announce.mock.calls.map(([message]) => message);
}

beforeEach(() => announce.mockClear());

describe('announcements', () => {
    it.each([
        { name: 'a field error', element: <FieldError message="Notice" /> },
        { name: 'a warning', element: <Banner tone="warning" icon={Info} message="Notice" /> },
        { name: 'live text', element: <LiveText>Notice</LiveText> },
    ])('announces $name', ({ element }) => {
        render(element);

        expect(listAnnouncements()).toEqual(['Notice']);
    });

    it('announces a toast', async () => {
        await renderApp();

        await actAndSettle(() => showToast('success', 'Saved'));

        expect(listAnnouncements()).toEqual(['Saved']);
    });

    it('does not announce an informational banner', () => {
        render(<Banner tone="muted" icon={Info} message="Notice" />);

        expect(listAnnouncements()).toEqual([]);
    });

    it('announces a message once when it is displayed twice', () => {
        render(
            <>
                <FieldError message="Notice" />
                <FieldError message="Notice" />
            </>,
        );

        expect(listAnnouncements()).toEqual(['Notice']);
    });

    it('announces a message again when it reappears', () => {
        render(<FieldError message="Notice" />);
        screen.rerender(<FieldError message={undefined} />);

        screen.rerender(<FieldError message="Notice" />);

        expect(listAnnouncements()).toEqual(['Notice', 'Notice']);
    });
});

it('cancels a dialog with the escape gesture', async () => {
    await renderApp({ url: '/settings' });
    await pressButton('Sign out');

    await actAndSettle(() =>
        fireEvent(screen.getByRole('button', { name: 'Cancel' }), 'accessibilityEscape'),
    );

    expect(screen.queryByRole('button', { name: 'Cancel' })).not.toBeOnTheScreen();
});
