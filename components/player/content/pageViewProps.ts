import type { PlaybackPage } from '@/domain/player/playbackContent';

export interface PageViewProps {
    pages: PlaybackPage[];
    currentPage: PlaybackPage;
    progressKey: string;
    onNext: () => void;
    /** Omitted when there is nothing to go back to. */
    onPrevious?: () => void;
}
