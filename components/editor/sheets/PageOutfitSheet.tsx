import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { hasDrawableContent } from '@/domain/creations/pageEditing';
import type { Page, Profile } from '@/domain/records';
import { useAutosavedField } from '@/hooks/creations/useAutosavedField';

import { DrawButton } from './DrawButton';
import { OutfitField } from './OutfitField';

interface PageOutfitFormProps extends Pick<SheetProps, 'onClose'> {
    page: Page;
    profile: Profile;
    isDraft: boolean;
}

export function PageOutfitSheet({
    isOpen,
    pageLabel,
    ...formProps
}: SheetProps & PageOutfitFormProps & { pageLabel: string }): ReactElement {
    const { t } = useTranslation();
    return (
        <Sheet
            isOpen={isOpen}
            onClose={formProps.onClose}
            title={t('editor.outfit.title', { page: pageLabel })}
        >
            <PageOutfitForm {...formProps} />
        </Sheet>
    );
}

function PageOutfitForm({ page, profile, isDraft, onClose }: PageOutfitFormProps): ReactElement {
    const field = useAutosavedField(
        { creationId: page.creationId, pageId: page.id, fieldName: 'outfitOverride' },
        page.outfitOverride ?? '',
    );
    return (
        <>
            <OutfitField profile={profile} pages={[page]} {...field} />
            <DrawButton
                page={page}
                isDraft={isDraft}
                isDisabled={!hasDrawableContent(page) || field.errorMessage !== undefined}
                onClose={onClose}
            />
        </>
    );
}
