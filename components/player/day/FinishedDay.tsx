import { compact } from 'es-toolkit/array';
import BookOpen from 'lucide-react-native/icons/book-open';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getActivityLabel, type PlayerDay } from '@/domain/player/playerDay';
import type { Activity } from '@/domain/records';
import { useNarration } from '@/hooks/player/useNarration';
import { usePlayerSessionActions } from '@/hooks/player/usePlayerSession';

import { CompletionSummary } from '../CompletionSummary';
import { MessageLayout } from '../frame/MessageLayout';
import { MainButton, UndoButton } from '../frame/PlayerButtons';
import { PlayerFrame, PlayerTitle } from '../frame/PlayerFrame';
import { useCompletionTitle } from '../useCompletionTitle';
import { ChangeNotice } from './ChangeNotice';
import { prependChangeSpeech } from './daySpeech';

interface FinishedDayProps {
    day: PlayerDay;
    activities: Activity[];
    weekday: string;
    onUndo?: () => void;
}

/** A day with no current activity: all done, or empty because nothing was planned or all was canceled. */
export function FinishedDay({ day, activities, weekday, onUndo }: FinishedDayProps): ReactElement {
    const { t } = useTranslation();
    const { openMyStories } = usePlayerSessionActions();
    const completionTitle = useCompletionTitle();
    const completedActivities = activities.filter(({ completedAt }) => completedAt !== null);
    const isEmpty = completedActivities.length === 0;
    const title = isEmpty ? t('player.day.emptyTitle') : completionTitle;
    const speech = prependChangeSpeech(title, day, t);
    useNarration({ id: speech, text: speech });

    const imageKeys = compact(
        completedActivities.map((activity) => !activity.isSkipped && getActivityLabel(activity).imageKey),
    );
    return (
        <PlayerFrame
            header={<PlayerTitle title={t('player.day.title', { weekday })} />}
            footer={
                <>
                    {!isEmpty && <UndoButton onPress={onUndo} />}
                    <MainButton icon={BookOpen} label={t('player.myStories.title')} onPress={openMyStories} />
                </>
            }
        >
            {isEmpty ? (
                <MessageLayout
                    picture={{ tone: 'accent', icon: Sun }}
                    title={title}
                    message={t('player.day.emptyMessage')}
                >
                    <ChangeNotice day={day} />
                </MessageLayout>
            ) : (
                <CompletionSummary
                    title={title}
                    message={t('player.day.finished', { weekday })}
                    imageKeys={imageKeys}
                >
                    <ChangeNotice day={day} />
                </CompletionSummary>
            )}
        </PlayerFrame>
    );
}
