import ImageIcon from 'lucide-react-native/icons/image';
import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import type { PlaybackPage } from '@/domain/player/playbackContent';

import { PageVideo } from './PageVideo';
import { PlaybackImage } from '../frame/PlaybackImage';
import { TEXT_VARIANTS } from '../frame/PlayerText';
import { FOOTER_HEIGHT, SCREEN_MARGIN, usePlayerLayout } from '../frame/usePlayerLayout';
import { VisualTimer } from '../timer/VisualTimer';

/** In portrait the picture shrinks until this many lines of text fit below it. */
const RESERVED_LINE_COUNT = 5.5;
const MIN_PICTURE_HEIGHT_FRACTION = 0.4;

interface PageLayoutProps extends PropsWithChildren {
    page: PlaybackPage;
    progressKey: string;
    /** False for a neighbor, which is mounted so that its picture is decoded before the page turn. */
    isCurrent: boolean;
}

/** A page's picture, its text (`children`), which scrolls when it is long, and its timer. */
export function PageLayout({ page, progressKey, isCurrent, children }: PageLayoutProps): ReactElement {
    const { isLandscape, columnWidth, bodyHeight, textScale } = usePlayerLayout();
    const textHeight = isLandscape ? 0 : RESERVED_LINE_COUNT * TEXT_VARIANTS.page.lineHeight * textScale;
    const pictureSize = Math.min(
        columnWidth - 2 * SCREEN_MARGIN,
        Math.max(bodyHeight - textHeight, bodyHeight * MIN_PICTURE_HEIGHT_FRACTION),
    );
    return (
        <View
            testID={isCurrent ? 'current-page' : undefined}
            aria-hidden={!isCurrent}
            className={isLandscape ? 'flex-1 flex-row' : 'flex-1 items-center'}
        >
            <View className="items-center" style={{ width: columnWidth }}>
                <View className="overflow-hidden rounded-4xl">
                    <PlaybackImage
                        mediaKey={page.imageKey}
                        placeholder={{ icon: ImageIcon, tone: 'muted', iconSize: 56 }}
                        className="pointer-events-none"
                        style={{ width: pictureSize, height: pictureSize }}
                    />
                    {isCurrent && page.videoKey !== null && <PageVideo videoKey={page.videoKey} />}
                </View>
            </View>
            <View
                className="flex-1"
                style={{ width: columnWidth, paddingBottom: isLandscape ? FOOTER_HEIGHT : 0 }}
            >
                <ScrollView
                    tabIndex={isCurrent ? 0 : -1}
                    persistentScrollbar
                    alwaysBounceVertical={false}
                    className={isLandscape ? 'flex-1' : 'mt-2 flex-1'}
                    contentContainerClassName="px-5 py-2.5"
                >
                    {children}
                </ScrollView>
                {isCurrent && page.timerSeconds !== null && (
                    <VisualTimer
                        progressKey={progressKey}
                        timerId={page.id}
                        durationSeconds={page.timerSeconds}
                        className="mx-4 mb-2 bg-surface shadow-surface"
                    />
                )}
            </View>
        </View>
    );
}
