import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { SegmentedProgress } from '@/components/ui/SegmentedProgress';
import { usePageNarration } from '@/hooks/player/useNarration';
import { usePlayback } from '@/hooks/player/usePlayback';

import { Carousel } from './Carousel';
import { PageLayout } from './PageLayout';
import type { PageViewProps } from './pageViewProps';
import { ListenButton } from '../frame/PlayerButtons';
import { PlayerFrame } from '../frame/PlayerFrame';
import { PlayerText } from '../frame/PlayerText';

export function StoryView({
    pages,
    currentPage,
    progressKey,
    onNext,
    onPrevious,
}: PageViewProps): ReactElement {
    const { t } = useTranslation();
    const { registerTap } = usePlayback();
    const narration = usePageNarration(currentPage);
    const pageIndex = pages.indexOf(currentPage);

    function handleNextPress(): void {
        // Next is never ignored, but a run of taps must stop at the ending and not press its button.
        registerTap();
        onNext();
    }

    function handleSwipe(direction: 1 | -1): void {
        if (direction === 1) onNext();
        else if (pageIndex > 0) onPrevious?.();
    }

    return (
        <PlayerFrame
            header={
                <SegmentedProgress
                    totalCount={pages.length}
                    completedCount={pageIndex}
                    accessibilityLabel={t('player.story.position', {
                        number: pageIndex + 1,
                        total: pages.length,
                    })}
                />
            }
            footer={
                <>
                    <IconButton
                        icon={ArrowLeft}
                        color="muted"
                        iconSize={32}
                        accessibilityLabel={t('player.story.previous')}
                        isDisabled={!onPrevious}
                        onPress={() => onPrevious?.()}
                        className="mr-4 size-18 bg-surface-muted"
                    />
                    <ListenButton {...narration} className="size-18" />
                    <IconButton
                        icon={ArrowRight}
                        color="accent-foreground"
                        iconSize={36}
                        accessibilityLabel={t('player.story.next')}
                        onPress={handleNextPress}
                        className="size-22 bg-accent"
                    />
                </>
            }
        >
            <Carousel index={pageIndex} onSwipe={handleSwipe}>
                {pages.map((page) => (
                    <PageLayout
                        key={page.id}
                        page={page}
                        progressKey={progressKey}
                        isCurrent={page === currentPage}
                    >
                        <PlayerText variant="page">{page.text}</PlayerText>
                    </PageLayout>
                ))}
            </Carousel>
        </PlayerFrame>
    );
}
