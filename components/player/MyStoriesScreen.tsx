import { sortBy } from 'es-toolkit/array';
import { clamp } from 'es-toolkit/math';
import { cn } from 'heroui-native/utils';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions } from 'react-native';

import { TYPE_APPEARANCES } from '@/components/creations/creationAppearance';
import type { Creation } from '@/domain/records';
import { useCreations } from '@/hooks/creations/useCreations';
import { usePlayableContent } from '@/hooks/player/usePlayableContent';
import { usePlayerSessionActions } from '@/hooks/player/usePlayerSession';

import { DebouncedTouchable } from './frame/DebouncedTouchable';
import { MessageLayout } from './frame/MessageLayout';
import { PlaybackImage } from './frame/PlaybackImage';
import { MainButton } from './frame/PlayerButtons';
import { PlayerFrame, PlayerTitle } from './frame/PlayerFrame';
import { PlayerText } from './frame/PlayerText';
import { FOOTER_HEIGHT, SCREEN_MARGIN, usePlayerLayout } from './frame/usePlayerLayout';

/** Measured at text scale 1. */
const MIN_TILE_WIDTH = 150;
const MIN_LANDSCAPE_TILE_WIDTH = 270;
const MAX_COLUMN_COUNT = 3;
const TILE_PADDING = 8;

function StoryTile({ creation, width }: { creation: Creation; width: number }): ReactElement {
    const { openStory } = usePlayerSessionActions();
    const content = usePlayableContent(creation.id);
    const { isLandscape } = usePlayerLayout();
    // In landscape, a title below its picture would be cut off by the footer.
    const pictureSize = (isLandscape ? width / 2 : width) - 2 * TILE_PADDING;
    return (
        <DebouncedTouchable
            onPress={() => openStory(creation.id)}
            className={cn('rounded-3xl bg-surface shadow-surface', isLandscape && 'flex-row items-center')}
            style={{ width, padding: TILE_PADDING, marginLeft: SCREEN_MARGIN, marginBottom: SCREEN_MARGIN }}
        >
            <PlaybackImage
                mediaKey={content?.pages[0]?.imageKey}
                placeholder={TYPE_APPEARANCES[creation.type]}
                className="rounded-2xl"
                style={{ width: pictureSize, height: pictureSize }}
            />
            <PlayerText
                variant="label"
                numberOfLines={3}
                className={isLandscape ? 'flex-1 pl-3' : 'px-1.5 pt-2 pb-1'}
            >
                {content?.title}
            </PlayerText>
        </DebouncedTouchable>
    );
}

export function MyStoriesScreen({ profileId }: { profileId: string }): ReactElement {
    const { t } = useTranslation();
    const { isLandscape, width, textScale } = usePlayerLayout();
    const { fontScale } = useWindowDimensions();
    const { updateSession } = usePlayerSessionActions();
    const approvedCreations = useCreations(profileId).filter(
        ({ approvedContent }) => approvedContent !== null,
    );
    const minTileWidth = (isLandscape ? MIN_LANDSCAPE_TILE_WIDTH : MIN_TILE_WIDTH) * textScale * fontScale;
    const columnCount = clamp(Math.floor(width / minTileWidth), 1, MAX_COLUMN_COUNT);
    const tileWidth = (width - SCREEN_MARGIN) / columnCount - SCREEN_MARGIN;

    return (
        <PlayerFrame
            header={<PlayerTitle title={t('player.myStories.title')} />}
            footer={
                <MainButton
                    icon={ArrowLeft}
                    label={t('common.back')}
                    onPress={() => updateSession({ myStories: null })}
                />
            }
        >
            {approvedCreations.length === 0 ? (
                <MessageLayout
                    picture={{ tone: 'story', icon: BookOpen }}
                    title={t('player.myStories.emptyTitle')}
                    message={t('player.myStories.emptyMessage')}
                />
            ) : (
                <FlatList
                    key={columnCount}
                    numColumns={columnCount}
                    // Oldest first, so that a story stays where the person has learned to find it.
                    data={sortBy(approvedCreations, ['createdAt', 'id'])}
                    renderItem={({ item }) => <StoryTile creation={item} width={tileWidth} />}
                    windowSize={5}
                    alwaysBounceVertical={false}
                    style={isLandscape && { marginBottom: FOOTER_HEIGHT }}
                />
            )}
        </PlayerFrame>
    );
}
