import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import type { Voice } from '@/domain/records';
import { useAccountActions } from '@/hooks/account/useUser';
import { useConfirmation } from '@/hooks/ui/useConfirmation';
import { useShowError } from '@/hooks/ui/useErrorMessage';

export function DeleteVoiceRow({ voice }: { voice: Voice }): ReactElement {
    const { t } = useTranslation();
    const requestConfirmation = useConfirmation();
    const showError = useShowError();
    const { deleteVoice } = useAccountActions();
    const keyPrefix = voice.state === 'ready' ? 'voice.deleteVoice' : 'voice.deleteRecording';

    async function confirmDeletion(): Promise<void> {
        const isConfirmed = await requestConfirmation({
            title: t(`${keyPrefix}.title`),
            message: t(`${keyPrefix}.message`),
            confirmLabel: t('common.delete'),
            isDestructive: true,
        });
        if (isConfirmed) await deleteVoice(voice.id).catch(showError);
    }

    return <ListRow icon={Trash2} tone="danger" title={t(`${keyPrefix}.action`)} onPress={confirmDeletion} />;
}
