import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlayerSessionActions } from '@/hooks/player/usePlayerSession';

import { SecondaryButton } from './frame/PlayerButtons';

export function MyStoriesButton({ isTile }: { isTile?: boolean }): ReactElement {
    const { t } = useTranslation();
    const { openMyStories } = usePlayerSessionActions();
    return (
        <SecondaryButton
            tone="story"
            isTile={isTile}
            icon={BookOpen}
            label={t('player.myStories.title')}
            onPress={openMyStories}
        />
    );
}
