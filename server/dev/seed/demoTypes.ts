import type { ActivityContent } from '../../src/modules/plans/plans.schemas.js';
import type { SaveProfileRequest, WorldItem } from '../../src/modules/profiles/profiles.schemas.js';

interface PageChange {
    text?: string;
    timerSeconds?: number;
    photoPath?: string;
    videoPath?: string;
}

export interface DemoCreation {
    /** Unique within the account. */
    name: string;
    type: 'story' | 'routine';
    /** The request, then any answers to the assistant's questions. */
    messages: string[];
    targetStatus: 'drafting' | 'ready_for_review' | 'approved';
    outfit?: string;
    pageChangesByIndex?: Record<number, PageChange>;
    isShared?: boolean;
}

export interface DemoActivity extends Pick<ActivityContent, 'title' | 'time' | 'timerSeconds'> {
    creationName?: string;
    /** Describes the picture. A linked activity without one shows the creation's first page. */
    scene?: string;
    choices?: { title: string; scene: string }[];
    isCanceledToday?: boolean;
    replacementToday?: { title: string; scene: string };
}

export interface DemoProfile {
    fields: Omit<SaveProfileRequest, 'photoKey'> & { birthYear: number; defaultOutfit: string };
    photoPath: string;
    worldItems: (Pick<WorldItem, 'kind' | 'label' | 'relation'> & { photoPath: string })[];
    /** Oldest first. */
    creations: DemoCreation[];
    weekdayPlan: DemoActivity[];
    weekendPlan: DemoActivity[];
}
