import type { CreationType, Page } from '@/domain/records';

/** An approved page, or a page of a draft, whose picture may be missing. */
export type PlaybackPage = Pick<Page, 'id' | 'text' | 'imageKey' | 'audioKey' | 'videoKey' | 'timerSeconds'>;

export interface PlaybackContent {
    type: CreationType;
    title: string;
    pages: PlaybackPage[];
}
