import { format } from 'date-fns/format';
import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openCreation } from '@/components/creations/openCreation';
import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { Spinner } from '@/components/ui/Spinner';
import type { Creation } from '@/domain/records';
import { useTier } from '@/hooks/account/useUser';
import { useShareLink } from '@/hooks/sharing/useShareLink';
import { useConnection } from '@/hooks/sync/useSyncStatus';
import { useHasPendingWrite } from '@/hooks/sync/useWriteQueue';

import { ActionsHeader } from './ActionsHeader';
import { SharingNotice } from './SharingNotice';
import { useDeleteCreation } from './useDeleteCreation';
import { useDuplicateCreation } from './useDuplicateCreation';

interface CreationActionsSheetProps extends SheetProps {
    creation: Creation;
    onPrint: () => void;
}

export function CreationActionsSheet({
    isOpen,
    onClose,
    creation,
    onPrint,
}: CreationActionsSheetProps): ReactElement {
    const { t } = useTranslation();
    const { activeShare, isSharing, isRevoking, confirmShare, confirmRevoke } = useShareLink(creation);
    const duplicateCreation = useDuplicateCreation(creation.id);
    const deleteCreation = useDeleteCreation(creation);
    const isFreeTier = useTier() === 'free';
    const isOffline = useConnection() === 'offline';
    const hasPendingWrite = useHasPendingWrite(creation.id);
    const isServerCopyAvailable = !isOffline && !hasPendingWrite;
    const isApproved = creation.status === 'approved';

    function closeAndRun(action: () => unknown): void {
        onClose();
        action();
    }

    return (
        <Sheet
            isOpen={isOpen}
            onClose={onClose}
            title={creation.title}
            header={<ActionsHeader creation={creation} />}
        >
            <Button
                icon={isApproved ? Play : Pencil}
                label={t('library.actions.open')}
                onPress={() => closeAndRun(() => openCreation(creation))}
            />
            <SharingNotice creation={creation} isOffline={isOffline} hasPendingWrite={hasPendingWrite} />
            <List>
                {creation.approvedContent && !isApproved && (
                    <ListRow
                        icon={Play}
                        tone="accent"
                        title={t('library.actions.playApproved')}
                        onPress={() => closeAndRun(() => router.navigate(`/creations/${creation.id}`))}
                    />
                )}
                {creation.approvedContent && (
                    <ListRow
                        icon={Share}
                        tone="accent"
                        title={t('share.create.action')}
                        description={t('share.create.description')}
                        trailing={isSharing && <Spinner />}
                        isDisabled={!isServerCopyAvailable || isSharing || isRevoking}
                        onPress={confirmShare}
                    />
                )}
                {activeShare && (
                    <ListRow
                        icon={Unlink}
                        tone="accent"
                        title={t('share.revoke.action')}
                        description={t('share.revoke.description', {
                            date: format(activeShare.createdAt, 'd MMMM'),
                        })}
                        trailing={isRevoking && <Spinner />}
                        isDisabled={isOffline || isRevoking}
                        onPress={confirmRevoke}
                    />
                )}
                {isApproved && (
                    <ListRow
                        icon={Pencil}
                        title={t('common.edit')}
                        onPress={() => closeAndRun(() => router.navigate(`/creations/${creation.id}/edit`))}
                    />
                )}
                {creation.approvedContent && (
                    <ListRow
                        icon={Printer}
                        title={t('print.title')}
                        isDisabled={!isServerCopyAvailable}
                        onPress={onPrint}
                    />
                )}
                <ListRow
                    icon={Copy}
                    title={t('library.actions.duplicate')}
                    description={isFreeTier ? t('library.actions.duplicateQuota') : undefined}
                    onPress={() => closeAndRun(duplicateCreation)}
                />
                <ListRow
                    icon={Trash2}
                    tone="danger"
                    title={t('common.delete')}
                    onPress={() => closeAndRun(deleteCreation)}
                />
            </List>
        </Sheet>
    );
}
