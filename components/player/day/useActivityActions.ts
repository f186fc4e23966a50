import type { PlanDayRef } from '@/domain/plan/planDays';
import { getProgressKey } from '@/domain/player/playerProgress';
import type { Activity, ChoiceOption } from '@/domain/records';
import { useCreation } from '@/hooks/creations/useCreations';
import { usePlanActions } from '@/hooks/plan/usePlanDays';
import { useActivityCompletion } from '@/hooks/player/useActivityCompletion';
import { useSpeakText } from '@/hooks/player/useNarration';
import { usePlayback } from '@/hooks/player/usePlayback';
import { usePlayerSessionActions } from '@/hooks/player/usePlayerSession';
import { playLightHaptic } from '@/native/haptics';

export interface ActivityActions {
    progressKey: string;
    /** Null unless the activity links to a creation that can be played. */
    openCreation: (() => void) | null;
    completeActivity: () => void;
    skipActivity: () => void;
    chooseOption: (option: ChoiceOption) => void;
}

export function useActivityActions(dayRef: PlanDayRef, activity: Activity): ActivityActions {
    const { settings, registerTap } = usePlayback();
    const { chooseOption } = usePlanActions();
    const { openActivity } = usePlayerSessionActions();
    const { completeActivity } = useActivityCompletion(dayRef);
    const speakText = useSpeakText();
    const creation = useCreation(activity.creationId);

    return {
        progressKey: getProgressKey(dayRef.profileId, activity.id),
        openCreation: creation?.approvedContent
            ? () => openActivity({ date: dayRef.date, activityId: activity.id, creationId: creation.id })
            : null,
        completeActivity() {
            playLightHaptic();
            completeActivity(activity.id);
        },
        skipActivity: () => completeActivity(activity.id, { isSkipped: true }),
        chooseOption(option) {
            // A repeat of this tap must not press the button that takes the option's position.
            registerTap();
            // The choice is always said aloud. Automatic narration says it as the activity's new title.
            if (settings.narrationMode === 'tap') speakText(option.title);
            void chooseOption(dayRef, activity.id, option.id);
        },
    };
}
