import { compact } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedProgress } from '@/components/ui/SegmentedProgress';
import type { PlaybackContent } from '@/domain/player/playbackContent';
import { useNarration } from '@/hooks/player/useNarration';
import { usePlayback } from '@/hooks/player/usePlayback';

import { CompletionSummary } from '../CompletionSummary';
import { MainButton, UndoButton, type PlayerAction } from '../frame/PlayerButtons';
import { PlayerFrame } from '../frame/PlayerFrame';
import { MyStoriesButton } from '../MyStoriesButton';
import { useCompletionTitle } from '../useCompletionTitle';

interface ContentCompletionProps {
    content: PlaybackContent;
    action: PlayerAction;
    onUndo: () => void;
}

export function ContentCompletion({ content, action, onUndo }: ContentCompletionProps): ReactElement {
    const { t } = useTranslation();
    const { isPlayerMode } = usePlayback();
    const completionTitle = useCompletionTitle();
    const isStory = content.type === 'story';
    const title = isStory ? t('player.story.end') : completionTitle;
    const message = isStory ? content.title : t('player.routine.finished', { title: content.title });
    useNarration({ id: 'completion', text: title, isTapOnly: !isPlayerMode });

    const pageCount = content.pages.length;
    return (
        <PlayerFrame
            header={
                <SegmentedProgress
                    totalCount={pageCount}
                    completedCount={pageCount}
                    accessibilityLabel={content.title}
                />
            }
            footer={
                <>
                    <UndoButton onPress={onUndo} />
                    <MainButton {...action} />
                </>
            }
        >
            <CompletionSummary
                title={title}
                message={message}
                imageKeys={compact(content.pages.map(({ imageKey }) => imageKey))}
            >
                {isPlayerMode && <MyStoriesButton />}
            </CompletionSummary>
        </PlayerFrame>
    );
}
