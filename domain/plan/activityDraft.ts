import type { PhotoSelection } from '@/domain/media/photoSelection';
import type { Activity, ActivityContent } from '@/domain/records';

export const ACTIVITY_KINDS = ['text', 'creation', 'choice'] as const;

type ActivityKind = (typeof ACTIVITY_KINDS)[number];

export interface ChoiceOptionDraft {
    /** Null until the option is saved. */
    optionId: string | null;
    title: string;
    picture: PhotoSelection | null;
}

/** An activity in the editor. It keeps the input of every kind, and `kind` decides which part is saved. */
export interface ActivityDraft extends Pick<Activity, 'title' | 'creationId' | 'time' | 'timerSeconds'> {
    kind: ActivityKind;
    picture: PhotoSelection | null;
    options: ChoiceOptionDraft[];
}

export const EMPTY_OPTION_DRAFT: ChoiceOptionDraft = { optionId: null, title: '', picture: null };

export const EMPTY_ACTIVITY_DRAFT: ActivityDraft = {
    kind: 'text',
    title: '',
    picture: null,
    creationId: null,
    options: [EMPTY_OPTION_DRAFT, EMPTY_OPTION_DRAFT],
    time: null,
    timerSeconds: null,
};

function toPicture(imageKey: string | null): PhotoSelection | null {
    return imageKey ? { mediaKey: imageKey } : null;
}

function getActivityKind({ creationId, choiceOptions }: Activity): ActivityKind {
    if (choiceOptions.length > 0) return 'choice';
    return creationId ? 'creation' : 'text';
}

export function toActivityDraft(activity: Activity): ActivityDraft {
    const { title, creationId, imageKey, time, timerSeconds } = activity;
    const kind = getActivityKind(activity);
    const options = activity.choiceOptions.map((option) => ({
        optionId: option.id,
        title: option.title,
        picture: toPicture(option.imageKey),
    }));
    return {
        kind,
        title,
        picture: toPicture(imageKey),
        creationId,
        options: kind === 'choice' ? options : EMPTY_ACTIVITY_DRAFT.options,
        time,
        timerSeconds,
    };
}

/** Returns the fields that show `activity` crossed out beside its replacement. */
export function getChangeOfPlan(
    activity: Activity,
): Pick<ActivityContent, 'isCanceled' | 'replacedActivity'> {
    const imageKey = activity.imageKey ?? activity.choiceOptions[0]?.imageKey ?? null;
    return { isCanceled: false, replacedActivity: { title: activity.title, imageKey } };
}
