import Check from 'lucide-react-native/icons/check';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { usePlayback } from '@/hooks/player/usePlayback';

import { MessageLayout } from './frame/MessageLayout';
import { PlaybackImage } from './frame/PlaybackImage';
import { usePlayerLayout } from './frame/usePlayerLayout';

const MAX_PICTURES_PER_ROW = 8;
const MAX_PICTURE_SIZE = 60;
const PICTURE_GAP = 6;
const HORIZONTAL_PADDING = 40;
const MIN_HEIGHT_WITH_PICTURES = 480;

function PictureGrid({ imageKeys }: { imageKeys: string[] }): ReactElement {
    const { columnWidth, deviceScale } = usePlayerLayout();
    const rowCount = Math.ceil(imageKeys.length / MAX_PICTURES_PER_ROW);
    const columnCount = Math.ceil(imageKeys.length / rowCount);
    const cellSize = Math.floor(
        Math.min(
            MAX_PICTURE_SIZE * deviceScale + PICTURE_GAP,
            (columnWidth - HORIZONTAL_PADDING) / columnCount,
        ),
    );
    const size = cellSize - PICTURE_GAP;
    return (
        <View
            className="flex-row flex-wrap justify-center"
            style={{ width: cellSize * columnCount, gap: PICTURE_GAP }}
        >
            {imageKeys.map((imageKey, index) => (
                <PlaybackImage
                    key={index}
                    mediaKey={imageKey}
                    className="rounded-xl"
                    style={{ width: size, height: size }}
                />
            ))}
        </View>
    );
}

interface CompletionSummaryProps extends PropsWithChildren {
    title: string;
    message: string;
    /** The pictures of what was finished, in order. */
    imageKeys: string[];
}

export function CompletionSummary({
    title,
    message,
    imageKeys,
    children,
}: CompletionSummaryProps): ReactElement {
    const { profile } = usePlayback();
    const hasRoomForPictures = usePlayerLayout().bodyHeight >= MIN_HEIGHT_WITH_PICTURES;
    const photoKey = profile?.photoKey ?? imageKeys.at(-1);
    return (
        <MessageLayout picture={{ tone: 'success', icon: Check, photoKey }} title={title} message={message}>
            {imageKeys.length > 0 && hasRoomForPictures && <PictureGrid imageKeys={imageKeys} />}
            {children}
        </MessageLayout>
    );
}
