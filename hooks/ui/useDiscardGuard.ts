import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from './useConfirmation';

/** Returns a function that asks whether to discard unsaved input. */
export function useDiscardConfirmation(): () => Promise<boolean> {
    const { t } = useTranslation();
    const requestConfirmation = useConfirmation();
    return () =>
        requestConfirmation({
            title: t('common.discardTitle'),
            message: t('common.discardMessage'),
            confirmLabel: t('common.discard'),
            cancelLabel: t('common.keepEditing'),
            isDestructive: true,
        });
}

/**
 * Asks before the screen is removed while `hasUnsavedChanges` is true.
 * Call `disableGuard` before navigating away after a save or a deletion.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): { disableGuard: () => void } {
    const navigation = useNavigation();
    const confirmDiscard = useDiscardConfirmation();
    const isDisabledRef = useRef(false);

    usePreventRemove(hasUnsavedChanges, ({ data }) => {
        const permission = isDisabledRef.current ? Promise.resolve(true) : confirmDiscard();
        void permission.then((isAllowed) => {
            if (isAllowed) navigation.dispatch(data.action);
        });
    });

    return {
        disableGuard: () => {
            isDisabledRef.current = true;
        },
    };
}
