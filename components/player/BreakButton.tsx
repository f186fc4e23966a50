import Hand from 'lucide-react-native/icons/hand';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useSpeakText } from '@/hooks/player/useNarration';
import { usePlayerSessionActions } from '@/hooks/player/usePlayerSession';

export function BreakButton(): ReactElement {
    const { t } = useTranslation();
    const speakText = useSpeakText();
    const { startBreak } = usePlayerSessionActions();

    function requestBreak(): void {
        speakText(t('player.break.request'));
        startBreak();
    }

    return (
        <Touchable
            onPress={requestBreak}
            className="absolute top-2.5 left-3 z-10 h-16 min-w-16 items-center justify-center rounded-[20px] bg-story-soft"
        >
            <Icon icon={Hand} color="story" size={26} />
            <Text maxFontSizeMultiplier={1.3} className="font-semibold text-xs text-story">
                {t('player.break.button')}
            </Text>
        </Touchable>
    );
}
