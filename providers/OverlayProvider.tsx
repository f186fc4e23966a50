import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { ConfirmationProvider } from '@/components/feedback/ConfirmationProvider';
import { OverlayCountContext } from '@/hooks/ui/useOverlayRegistration';

/** Renders sheets above `children`, and dialogs above sheets. */
export function OverlayProvider({ children }: PropsWithChildren): ReactElement {
    const [overlayCount, setOverlayCount] = useState(0);
    return (
        <OverlayCountContext value={setOverlayCount}>
            <ConfirmationProvider>
                <BottomSheetModalProvider>
                    <View aria-hidden={overlayCount > 0} collapsable={false} className="flex-1">
                        {children}
                    </View>
                </BottomSheetModalProvider>
            </ConfirmationProvider>
        </OverlayCountContext>
    );
}
