import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
    findTextError,
    isSameField,
    normalizeFieldText,
    type TextFieldRef,
} from '@/domain/creations/unsavedText';
import { useShowError } from '@/hooks/ui/useErrorMessage';
import { usePersistedState, usePersistedStore } from '@/hooks/usePersistedStore';
import { unsavedTextStore } from '@/stores/creationStores';

import { useSaveUnsavedTexts } from './useUnsavedText';

export interface AutosavedField {
    value: string;
    errorMessage: string | undefined;
    onChangeText: (text: string) => void;
    onBlur: () => void;
}

/** Binds an input to one text of a creation. A keystroke renders only the calling component. */
export function useAutosavedField(field: TextFieldRef, savedText: string): AutosavedField {
    const { t } = useTranslation();
    const showError = useShowError();
    const saveUnsavedTexts = useSaveUnsavedTexts(field.creationId);
    const store = usePersistedStore(unsavedTextStore);
    const unsavedText = usePersistedState(
        unsavedTextStore,
        ({ entries }) => entries.find((entry) => isSameField(entry, field))?.text,
    );
    const [typedText, setTypedText] = useState(savedText);

    // Saving trims the text, which must not remove a space that was just typed.
    const isTypedTextSaved = normalizeFieldText({ ...field, text: typedText }) === savedText;
    const value = unsavedText ?? (isTypedTextSaved ? typedText : savedText);

    function getErrorMessage(): string | undefined {
        const error = findTextError({ ...field, text: value });
        if (!error) return undefined;
        return error.code === 'required' ? t('editor.titleRequired') : t('editor.tooLong', error);
    }

    return {
        value,
        errorMessage: getErrorMessage(),
        onChangeText(text) {
            setTypedText(text);
            store.setState(({ entries }) => ({
                entries: [...entries.filter((entry) => !isSameField(entry, field)), { ...field, text }],
            }));
        },
        onBlur: () => void saveUnsavedTexts().catch(showError),
    };
}
