import type { BottomSheetModal, BottomSheetModalProps } from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';

import { useOverlayRegistration } from '@/hooks/ui/useOverlayRegistration';

interface SheetPresentation extends Pick<BottomSheetModalProps, 'onAnimate' | 'onChange' | 'onDismiss'> {
    ref: RefObject<BottomSheetModal | null>;
}

/** Drives the imperative `BottomSheetModal` from `isOpen`. `onClose` reports only the user's dismissals. */
export function useSheetPresentation(isOpen: boolean, onClose: () => unknown): SheetPresentation {
    const sheetRef = useRef<BottomSheetModal>(null);
    const [isPresented, setIsPresented] = useState(false);
    const isDismissRequestedRef = useRef(false);
    useOverlayRegistration(isOpen);

    // The modal loses a `present` while it closes and a `dismiss` before it has a layout, so both wait.
    useEffect(() => {
        if (isOpen === isPresented) return;
        isDismissRequestedRef.current = !isOpen;
        Keyboard.dismiss();
        if (isOpen) sheetRef.current?.present();
        else sheetRef.current?.dismiss();
    }, [isOpen, isPresented]);

    const handleBackPress = useEffectEvent((): boolean => {
        onClose();
        return true;
    });

    useEffect(() => {
        if (!isOpen || Platform.OS !== 'android') return undefined;
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
        return () => subscription.remove();
    }, [isOpen]);

    function handleIndexChange(index: number): void {
        if (index >= 0) setIsPresented(true);
    }

    return {
        ref: sheetRef,
        onAnimate: (_fromIndex, toIndex) => handleIndexChange(toIndex),
        // With reduced motion, the sheet opens without calling `onAnimate`.
        onChange: handleIndexChange,
        onDismiss() {
            setIsPresented(false);
            if (!isDismissRequestedRef.current) onClose();
        },
    };
}
