import { useTranslation } from 'react-i18next';

import { usePlayback } from '@/hooks/player/usePlayback';

export function useCompletionTitle(): string {
    const { t } = useTranslation();
    const { profile } = usePlayback();
    return profile
        ? t('player.completion.allDoneNamed', { name: profile.name })
        : t('player.completion.allDone');
}
