import { Portal } from 'heroui-native/portal';
import { useId, useImperativeHandle, useState, type ReactNode, type Ref } from 'react';

interface BottomSheetModalProps {
    ref: Ref<{ present: () => void; dismiss: () => void }>;
    onChange?: (index: number) => void;
    onDismiss?: () => void;
    children: ReactNode;
}

/** The library's mock always renders its children in place; the real modal renders them in a portal while presented. */
export function BottomSheetModal({ ref, onChange, onDismiss, children }: BottomSheetModalProps): ReactNode {
    const portalName = useId();
    const [isPresented, setIsPresented] = useState(false);

    useImperativeHandle(ref, () => ({
        present() {
            setIsPresented(true);
            onChange?.(0);
        },
        dismiss() {
            setIsPresented(false);
            onDismiss?.();
        },
    }));

    return isPresented ? <Portal name={portalName}>{children}</Portal> : null;
}
