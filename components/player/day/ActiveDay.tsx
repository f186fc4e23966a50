import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import Pointer from 'lucide-react-native/icons/pointer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlanDayRef } from '@/domain/plan/planDays';
import { isAwaitingChoice, type PlayerDay } from '@/domain/player/playerDay';
import type { Activity } from '@/domain/records';
import { useNarration } from '@/hooks/player/useNarration';

import { CurrentActivityCard } from './CurrentActivityCard';
import { DayList } from './DayList';
import { getActivitySpeech, prependChangeSpeech } from './daySpeech';
import { useActivityActions } from './useActivityActions';
import { MainButton, UndoButton, type MainButtonProps } from '../frame/PlayerButtons';
import { PlayerFrame, PlayerTitle } from '../frame/PlayerFrame';

interface ActiveDayProps {
    dayRef: PlanDayRef;
    day: PlayerDay;
    activity: Activity;
    weekday: string;
    onUndo?: () => void;
}

export function ActiveDay({ dayRef, day, activity, weekday, onUndo }: ActiveDayProps): ReactElement {
    const { t } = useTranslation();
    const actions = useActivityActions(dayRef, activity);
    const speech = prependChangeSpeech(getActivitySpeech(activity, t), day, t);
    const narration = useNarration({ id: `${activity.id}/${speech}`, text: speech });

    function getMainButtonProps(): MainButtonProps {
        if (isAwaitingChoice(activity)) {
            return {
                variant: 'soft',
                icon: Pointer,
                label: t('player.day.choose'),
                onPress: narration.toggleNarration,
            };
        }
        if (actions.openCreation)
            return { icon: Play, label: t('player.start'), onPress: actions.openCreation };
        return {
            variant: 'success',
            icon: Check,
            label: t('player.done'),
            onPress: actions.completeActivity,
        };
    }

    return (
        <PlayerFrame
            header={<PlayerTitle title={t('player.day.title', { weekday })} />}
            footer={
                <>
                    <UndoButton onPress={onUndo} />
                    <MainButton {...getMainButtonProps()} />
                </>
            }
        >
            <DayList day={day}>
                <CurrentActivityCard activity={activity} narration={narration} actions={actions} />
            </DayList>
        </PlayerFrame>
    );
}
