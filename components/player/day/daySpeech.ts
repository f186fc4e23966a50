import type { TFunction } from 'i18next';

import {
    getActivityLabel,
    isAwaitingChoice,
    type ActivityLabel,
    type PlayerDay,
} from '@/domain/player/playerDay';
import type { Activity } from '@/domain/records';

export function joinTitles(labels: ActivityLabel[], separator = ', '): string {
    return labels.map(({ title }) => title).join(separator);
}

export function getActivitySpeech(activity: Activity, t: TFunction): string {
    if (!isAwaitingChoice(activity)) return getActivityLabel(activity).title;
    const options = joinTitles(activity.choiceOptions, t('player.day.optionSeparator'));
    return t('player.day.choiceSpeech', { title: activity.title, options });
}

/** Returns `speech`, preceded by the change of plan if `day` has one. */
export function prependChangeSpeech(speech: string, { removedActivities }: PlayerDay, t: TFunction): string {
    if (removedActivities.length === 0) return speech;
    return t('player.day.changeSpeech', { titles: joinTitles(removedActivities), speech });
}
