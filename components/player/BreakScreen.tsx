import Hand from 'lucide-react-native/icons/hand';
import HandHelping from 'lucide-react-native/icons/hand-helping';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSpeakText } from '@/hooks/player/useNarration';
import { usePlayerSessionActions } from '@/hooks/player/usePlayerSession';

import { MessageLayout } from './frame/MessageLayout';
import { MainButton, SecondaryButton } from './frame/PlayerButtons';
import { PlayerFrame } from './frame/PlayerFrame';
import { MyStoriesButton } from './MyStoriesButton';

export function BreakScreen(): ReactElement {
    const { t } = useTranslation();
    const speakText = useSpeakText();
    const { updateSession } = usePlayerSessionActions();

    function endBreak(): void {
        speakText(t('player.break.ready'));
        updateSession({ isOnBreak: false });
    }

    return (
        <PlayerFrame
            header={null}
            footer={<MainButton icon={ThumbsUp} label={t('player.break.ready')} onPress={endBreak} />}
        >
            <MessageLayout picture={{ tone: 'story', icon: Hand }} title={t('player.break.request')}>
                <View className="w-full max-w-md flex-row gap-3">
                    <SecondaryButton
                        isTile
                        tone="warning"
                        icon={HandHelping}
                        label={t('player.break.help')}
                        onPress={() => speakText(t('player.break.help'))}
                    />
                    <MyStoriesButton isTile />
                </View>
            </MessageLayout>
        </PlayerFrame>
    );
}
