import type { PageEdit } from '@/domain/records';
import { useShowError } from '@/hooks/ui/useErrorMessage';

import { useCreationActions } from './useCreations';

type SavePages = (getPages: (pages: PageEdit[]) => PageEdit[], onSaved?: () => void) => void;

/** Returns a function that replaces a creation's pages. A failure is shown and skips `onSaved`. */
export function useSavePages(creationId: string): SavePages {
    const { saveCreation } = useCreationActions();
    const showError = useShowError();
    return (getPages, onSaved) => {
        saveCreation(creationId, ({ pages }) => ({ pages: getPages(pages) })).then(onSaved, showError);
    };
}
