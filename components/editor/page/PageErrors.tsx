import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LiveText } from '@/components/ui/LiveText';
import type { Page } from '@/domain/records';
import { useInvalidTexts } from '@/hooks/creations/useUnsavedText';

/** The picture's error, and the errors of the fields that are in a closed sheet. */
export function PageErrors({ page }: { page: Page }): ReactElement | null {
    const { t } = useTranslation();
    const invalidFieldNames = useInvalidTexts(page.creationId, page.id).map(({ fieldName }) => fieldName);
    const messages = [
        page.imageState === 'failed' &&
            t(page.imageError === 'safety' ? 'errors.safety' : 'editor.page.imageFailed'),
        invalidFieldNames.includes('sceneDescription') && t('editor.page.invalidScene'),
        invalidFieldNames.includes('outfitOverride') && t('editor.page.invalidOutfit'),
    ].filter(Boolean);
    if (messages.length === 0) return null;
    return (
        <LiveText variant="caption" role="alert" className="pb-1 text-danger">
            {messages.join(' ')}
        </LiveText>
    );
}
