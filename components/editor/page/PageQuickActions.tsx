import { lowerFirst } from 'es-toolkit/string';
import Camera from 'lucide-react-native/icons/camera';
import Pencil from 'lucide-react-native/icons/pencil';
import Shirt from 'lucide-react-native/icons/shirt';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DroppedRequestBanner } from '@/components/creations/DroppedRequestBanner';
import { Chip } from '@/components/ui/Chip';
import { hasOutfitOffer, updatePage } from '@/domain/creations/pageEditing';
import type { Page, Profile } from '@/domain/records';
import { useCreationActions } from '@/hooks/creations/useCreations';
import { useImageRequests } from '@/hooks/creations/useImageRequests';
import { useSavePages } from '@/hooks/creations/useSavePages';
import { useDroppedRequests } from '@/hooks/sync/useWriteQueue';
import { useShowError } from '@/hooks/ui/useErrorMessage';

import type { OpenPageSheet } from '../pageSheet';

interface PageQuickActionsProps {
    page: Page;
    profile: Profile;
    openSheet: OpenPageSheet;
}

/** One-tap actions for a picture that failed, was refused, or has the wrong clothes for its setting. */
export function PageQuickActions({ page, profile, openSheet }: PageQuickActionsProps): ReactElement {
    const { t } = useTranslation();
    const { id, creationId } = page;
    const { undoPageImage } = useCreationActions();
    const { drawPages } = useImageRequests(creationId);
    const savePages = useSavePages(creationId);
    const showError = useShowError();
    const droppedRequest = useDroppedRequests(creationId).find(({ pageId }) => pageId === id);

    const isRefused = page.imageError === 'safety' || droppedRequest?.errorCode === 'safety';
    const canKeepPicture = page.imageState === 'failed' && page.previousImageKey !== null;
    const isOutfitOffered = hasOutfitOffer(page, profile);

    function acceptOutfitOffer(): void {
        savePages(
            (pages) => updatePage(pages, id, { outfitOverride: page.inferredOutfit }),
            page.imageKey === null ? undefined : () => drawPages([id]),
        );
    }

    return (
        <>
            {droppedRequest && (
                <DroppedRequestBanner request={droppedRequest} onRetry={() => drawPages([id])} />
            )}
            {(isRefused || canKeepPicture || isOutfitOffered) && (
                <View className="-my-1 flex-row flex-wrap gap-x-2">
                    {isRefused && (
                        <Chip
                            icon={Pencil}
                            label={t('editor.page.reword')}
                            onPress={() => openSheet(id, 'scene')}
                        />
                    )}
                    {isRefused && (
                        <Chip
                            icon={Camera}
                            label={t('editor.page.usePhoto')}
                            onPress={() => openSheet(id, 'photo')}
                        />
                    )}
                    {canKeepPicture && (
                        <Chip
                            icon={Undo2}
                            label={t('editor.page.keepPicture')}
                            onPress={() => undoPageImage(creationId, id).catch(showError)}
                        />
                    )}
                    {isOutfitOffered && (
                        <Chip
                            icon={Shirt}
                            label={t('editor.page.useOutfit', { outfit: lowerFirst(page.inferredOutfit) })}
                            onPress={acceptOutfitOffer}
                        />
                    )}
                </View>
            )}
        </>
    );
}
