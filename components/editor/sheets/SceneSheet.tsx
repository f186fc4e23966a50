import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import type { Page } from '@/domain/records';
import { useAutosavedField } from '@/hooks/creations/useAutosavedField';

import { DrawButton } from './DrawButton';

interface SceneFormProps extends Pick<SheetProps, 'onClose'> {
    page: Page;
    isDraft: boolean;
}

export function SceneSheet({
    isOpen,
    pageLabel,
    ...formProps
}: SheetProps & SceneFormProps & { pageLabel: string }): ReactElement {
    const { t } = useTranslation();
    return (
        <Sheet
            isOpen={isOpen}
            onClose={formProps.onClose}
            title={t('editor.scene.title', { page: pageLabel })}
        >
            <SceneForm {...formProps} />
        </Sheet>
    );
}

/** Inside the sheet's portal, because a value passed through the portal arrives a render late and moves the caret. */
function SceneForm({ page, isDraft, onClose }: SceneFormProps): ReactElement {
    const { t } = useTranslation();
    const field = useAutosavedField(
        { creationId: page.creationId, pageId: page.id, fieldName: 'sceneDescription' },
        page.sceneDescription,
    );
    const isBlank = field.value.trim() === '' && page.text === '';
    return (
        <>
            <TextField
                multiline
                label={t('editor.scene.label')}
                placeholder={page.text}
                description={t('editor.scene.description')}
                {...field}
            />
            <DrawButton
                page={page}
                isDraft={isDraft}
                isDisabled={isBlank || field.errorMessage !== undefined}
                onClose={onClose}
            />
        </>
    );
}
