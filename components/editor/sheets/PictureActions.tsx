import Camera from 'lucide-react-native/icons/camera';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Shirt from 'lucide-react-native/icons/shirt';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { hasDrawableContent } from '@/domain/creations/pageEditing';
import type { Page } from '@/domain/records';
import { useCreationActions } from '@/hooks/creations/useCreations';
import { useImageRequests } from '@/hooks/creations/useImageRequests';
import { useShowError } from '@/hooks/ui/useErrorMessage';

import type { OpenPageSheet } from '../pageSheet';

interface PictureActionsProps extends PropsWithChildren {
    page: Page;
    /** A draft gets its pictures from Generate only. */
    isDraft: boolean;
    openSheet: OpenPageSheet;
}

/** The rows that change a page's picture, followed by the rows in `children`. */
export function PictureActions({ page, isDraft, openSheet, children }: PictureActionsProps): ReactElement {
    const { t } = useTranslation();
    const { drawPages } = useImageRequests(page.creationId);
    const { undoPageImage } = useCreationActions();
    const showError = useShowError();
    const canChangePicture = !isDraft && !page.isImageQueued;

    function handleDraw(): void {
        openSheet(page.id, null);
        drawPages([page.id]);
    }

    function handleUndo(): void {
        openSheet(page.id, null);
        undoPageImage(page.creationId, page.id).catch(showError);
    }

    return (
        <List>
            {!isDraft && (
                <ListRow
                    icon={RotateCw}
                    tone="accent"
                    title={t(page.imageKey ? 'editor.actions.regenerate' : 'editor.actions.draw')}
                    isDisabled={!canChangePicture || !hasDrawableContent(page)}
                    onPress={handleDraw}
                />
            )}
            {canChangePicture && page.previousImageKey !== null && (
                <ListRow icon={Undo2} tone="accent" title={t('editor.actions.undo')} onPress={handleUndo} />
            )}
            <ListRow
                icon={Pencil}
                tone="accent"
                title={t('editor.actions.scene')}
                onPress={() => openSheet(page.id, 'scene')}
            />
            <ListRow
                icon={Shirt}
                tone="accent"
                title={t('editor.actions.outfit')}
                onPress={() => openSheet(page.id, 'outfit')}
            />
            {!isDraft && (
                <ListRow
                    icon={Camera}
                    tone="accent"
                    title={t('editor.actions.photo')}
                    onPress={() => openSheet(page.id, 'photo')}
                />
            )}
            {children}
        </List>
    );
}
