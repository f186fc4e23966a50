import type { BottomSheetModal } from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';

import { useOverlayRegistration } from '@/hooks/ui/useOverlayRegistration';

interface SheetPresentation {
    sheetRef: RefObject<BottomSheetModal | null>;
    handleDismiss: () => void;
}

/** Drives the imperative `BottomSheetModal` from `isOpen`. `onClose` reports only the user's dismissals. */
export function useSheetPresentation(isOpen: boolean, onClose: () => unknown): SheetPresentation {
    const sheetRef = useRef<BottomSheetModal>(null);
    const isPresentedRef = useRef(false);
    useOverlayRegistration(isOpen);

    useEffect(() => {
        if (isOpen === isPresentedRef.current) return;
        isPresentedRef.current = isOpen;
        Keyboard.dismiss();
        if (isOpen) sheetRef.current?.present();
        else sheetRef.current?.dismiss();
    }, [isOpen]);

    const handleBackPress = useEffectEvent((): boolean => {
        onClose();
        return true;
    });

    useEffect(() => {
        if (!isOpen || Platform.OS !== 'android') return undefined;
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
        return () => subscription.remove();
    }, [isOpen]);

    function handleDismiss(): void {
        if (!isPresentedRef.current) return;
        isPresentedRef.current = false;
        onClose();
    }

    return { sheetRef, handleDismiss };
}
