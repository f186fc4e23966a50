import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlaybackContent } from '@/domain/player/playbackContent';
import { INITIAL_PROGRESS } from '@/domain/player/playerProgress';
import { useProgress } from '@/hooks/player/usePlayback';

import { ContentCompletion } from './ContentCompletion';
import { RoutineView } from './RoutineView';
import { StoryView } from './StoryView';
import type { PlayerAction } from '../frame/PlayerButtons';

interface ContentPlayerProps {
    content: PlaybackContent;
    progressKey: string;
    /** Returns to the screen that opened the content. Without it, the completion screen offers a replay. */
    returnAction?: PlayerAction;
    /** Called with true after the last page, and with false when that is undone. */
    onFinishedChange?: (isFinished: boolean) => void;
    onReplay?: () => void;
}

/** Plays a story or a routine from its stored page to its completion screen. */
export function ContentPlayer({
    content,
    progressKey,
    returnAction,
    onFinishedChange,
    onReplay,
}: ContentPlayerProps): ReactElement {
    const { t } = useTranslation();
    const [progress, setProgress] = useProgress(progressKey);
    const { type, pages } = content;
    const pageIndex = Math.max(
        0,
        pages.findIndex(({ id }) => id === progress.pageId),
    );
    const previousPage = pages[pageIndex - 1];
    const currentPage = pages[pageIndex];
    const nextPage = pages[pageIndex + 1];

    function setFinished(isFinished: boolean): void {
        setProgress({ isFinished });
        onFinishedChange?.(isFinished);
    }

    function replayContent(): void {
        setProgress(INITIAL_PROGRESS);
        onReplay?.();
    }

    if (progress.isFinished || !currentPage) {
        const replayAction = {
            label: t(`player.${type}.again`),
            icon: Repeat,
            onPress: replayContent,
        };
        return (
            <ContentCompletion
                content={content}
                action={returnAction ?? replayAction}
                onUndo={() => setFinished(false)}
            />
        );
    }

    const PageView = type === 'story' ? StoryView : RoutineView;
    return (
        <PageView
            pages={pages}
            currentPage={currentPage}
            progressKey={progressKey}
            onNext={() => (nextPage ? setProgress({ pageId: nextPage.id }) : setFinished(true))}
            onPrevious={previousPage ? () => setProgress({ pageId: previousPage.id }) : returnAction?.onPress}
        />
    );
}
