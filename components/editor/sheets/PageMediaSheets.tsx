import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MediaSourceList } from '@/components/media/MediaSourceList';
import { PhotoSourceSheet } from '@/components/media/PhotoSourceSheet';
import { Button } from '@/components/ui/Button';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { Page } from '@/domain/records';
import limits from '@/generated/limits.json';
import { useCreationActions } from '@/hooks/creations/useCreations';
import { useImportMedia } from '@/hooks/media/useMedia';
import { useDroppedRequests } from '@/hooks/sync/useWriteQueue';
import { useShowError } from '@/hooks/ui/useErrorMessage';
import { pickVideo } from '@/native/videoPicker';

interface PageMediaSheetProps extends SheetProps {
    page: Page;
}

export function PagePhotoSheet({ page, ...sheetProps }: PageMediaSheetProps): ReactElement {
    const { t } = useTranslation();
    const { setPagePhoto } = useCreationActions();
    const importMedia = useImportMedia();
    const showError = useShowError();
    const droppedRequest = useDroppedRequests(page.creationId).find(({ pageId }) => pageId === page.id);

    async function savePhoto(fileUri: string): Promise<void> {
        await setPagePhoto(page.creationId, page.id, await importMedia(fileUri));
        droppedRequest?.dismiss();
    }

    return (
        <PhotoSourceSheet
            {...sheetProps}
            title={t('editor.actions.photo')}
            onPick={(fileUri) => savePhoto(fileUri).catch(showError)}
        />
    );
}

export function PageVideoSheet({ isOpen, onClose, page }: PageMediaSheetProps): ReactElement {
    const { t } = useTranslation();
    const { setPageVideo } = useCreationActions();
    const importMedia = useImportMedia();
    const showError = useShowError();
    const hasVideo = page.videoKey !== null;

    async function saveVideo(fileUri: string | null): Promise<void> {
        onClose();
        await setPageVideo(page.creationId, page.id, fileUri === null ? null : await importMedia(fileUri));
    }

    return (
        <Sheet
            isOpen={isOpen}
            onClose={onClose}
            title={t(hasVideo ? 'editor.actions.changeVideo' : 'editor.actions.addVideo')}
        >
            <Text className="text-muted">{t('editor.video.message', limits)}</Text>
            <MediaSourceList
                cameraLabel={t('editor.video.record')}
                pickFile={pickVideo}
                onPick={(fileUri) => saveVideo(fileUri).catch(showError)}
            />
            {hasVideo && (
                <Button
                    variant="danger"
                    size="small"
                    label={t('editor.video.remove')}
                    onPress={() => saveVideo(null).catch(showError)}
                />
            )}
        </Sheet>
    );
}
