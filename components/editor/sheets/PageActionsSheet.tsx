import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDuration } from '@/components/format/formatDuration';
import { ListRow } from '@/components/ui/ListRow';
import { MoveButtons } from '@/components/ui/MoveButtons';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { PAGE_COUNT_RANGES } from '@/domain/creations/pageEditing';
import { moveItem } from '@/domain/ordering';
import type { Creation, Page } from '@/domain/records';
import { useSavePages } from '@/hooks/creations/useSavePages';
import { useConfirmation } from '@/hooks/ui/useConfirmation';

import type { OpenPageSheet } from '../pageSheet';
import { PictureActions } from './PictureActions';

interface PageActionsSheetProps extends SheetProps {
    creation: Creation;
    page: Page;
    pageLabel: string;
    openSheet: OpenPageSheet;
}

export function PageActionsSheet({
    isOpen,
    onClose,
    creation,
    page,
    pageLabel,
    openSheet,
}: PageActionsSheetProps): ReactElement {
    const { t } = useTranslation();
    const savePages = useSavePages(creation.id);
    const requestConfirmation = useConfirmation();
    const { type } = creation;
    const { minCount } = PAGE_COUNT_RANGES[type];
    const isDraft = creation.status === 'drafting';
    const canDelete = creation.pages.length > minCount;

    function handleMove(targetIndex: number): void {
        onClose();
        savePages((pages) => moveItem(pages, page.id, targetIndex));
    }

    async function handleDelete(): Promise<void> {
        onClose();
        const isConfirmed = await requestConfirmation({
            title: t(`editor.${type}.deleteTitle`, { number: page.order + 1 }),
            message: t('editor.actions.deleteMessage'),
            confirmLabel: t('common.delete'),
            isDestructive: true,
        });
        if (isConfirmed) savePages((pages) => pages.filter(({ id }) => id !== page.id));
    }

    return (
        <Sheet isOpen={isOpen} onClose={onClose} title={pageLabel}>
            <MoveButtons index={page.order} itemCount={creation.pages.length} onMove={handleMove} />
            <PictureActions page={page} isDraft={isDraft} openSheet={openSheet}>
                {!isDraft && (
                    <ListRow
                        icon={Video}
                        tone="accent"
                        title={t(page.videoKey ? 'editor.actions.changeVideo' : 'editor.actions.addVideo')}
                        onPress={() => openSheet(page.id, 'video')}
                    />
                )}
                {type === 'routine' && (
                    <ListRow
                        icon={Timer}
                        tone="accent"
                        title={t('common.timer')}
                        value={page.timerSeconds ? formatDuration(page.timerSeconds, t) : t('common.noTimer')}
                        onPress={() => openSheet(page.id, 'timer')}
                    />
                )}
                <ListRow
                    icon={Trash}
                    tone="danger"
                    title={t(`editor.${type}.delete`)}
                    description={canDelete ? undefined : t(`editor.${type}.minCount`, { minCount })}
                    isDisabled={!canDelete}
                    onPress={handleDelete}
                />
            </PictureActions>
        </Sheet>
    );
}
