import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import type { ChoiceOption } from '@/domain/records';

import { ActivityPicture } from './ActivityPicture';
import { OPTION_PLACEHOLDERS } from './ActivityThumbnail';
import { PlayerText } from '../frame/PlayerText';
import { usePlayerLayout } from '../frame/usePlayerLayout';

const OPTION_GAP = 8;
const OPTION_PADDING = 6;
const STACKED_PICTURE_SIZE = 84;
/** Measured at text scale 1. Narrower options would break their words, so they are stacked. */
const MIN_OPTION_WIDTH = 130;

interface ChoiceOptionsProps {
    options: ChoiceOption[];
    width: number;
    onChoose: (option: ChoiceOption) => void;
}

export function ChoiceOptions({ options, width, onChoose }: ChoiceOptionsProps): ReactElement {
    const { isLandscape, deviceScale, textScale } = usePlayerLayout();
    const { fontScale } = useWindowDimensions();
    const optionWidth = (width - OPTION_GAP * (options.length - 1)) / options.length;
    const isNarrow = optionWidth < MIN_OPTION_WIDTH * textScale * fontScale;
    // In landscape, a stack would put the last option out of sight.
    const isStacked = isNarrow && !isLandscape;
    return (
        <View className={isStacked ? 'flex-col' : 'flex-row'} style={{ gap: OPTION_GAP }}>
            {options.map((option, index) => (
                <Touchable
                    key={option.id}
                    aria-label={option.title}
                    onPress={() => onChoose(option)}
                    className={cn(
                        'items-center rounded-3xl bg-accent-soft',
                        isStacked ? 'flex-row' : 'flex-1',
                    )}
                    style={{ padding: OPTION_PADDING }}
                >
                    <ActivityPicture
                        title={option.title}
                        imageKey={option.imageKey}
                        size={
                            isStacked ? STACKED_PICTURE_SIZE * deviceScale : optionWidth - 2 * OPTION_PADDING
                        }
                        placeholder={OPTION_PLACEHOLDERS[index]}
                    />
                    <PlayerText
                        variant={isNarrow && isLandscape ? 'caption' : 'label'}
                        className={
                            isStacked
                                ? 'flex-1 px-3'
                                : 'self-stretch py-2 text-center font-medium text-foreground'
                        }
                    >
                        {option.title}
                    </PlayerText>
                </Touchable>
            ))}
        </View>
    );
}
