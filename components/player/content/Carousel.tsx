import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { usePlayerLayout } from '../frame/usePlayerLayout';

const SLIDE_CONFIG = { duration: 220 };
const GESTURE_SLOP = 16;
const MIN_SWIPE_DISTANCE = 56;

interface CarouselProps {
    index: number;
    onSwipe: (direction: 1 | -1) => void;
    children: ReactElement[];
}

/** Shows `children[index]`, with its two neighbors mounted beside it. A swipe moves by one page at most. */
export function Carousel({ index, onSwipe, children }: CarouselProps): ReactElement {
    const { width } = usePlayerLayout();
    const lastIndex = children.length - 1;
    const position = useSharedValue(index);
    const trackStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -position.get() * width }] }));

    useEffect(() => {
        position.set(withTiming(index, SLIDE_CONFIG));
    }, [position, index]);

    const panGesture = Gesture.Pan()
        .withTestId('page-swipe')
        .activeOffsetX([-GESTURE_SLOP, GESTURE_SLOP])
        .failOffsetY([-GESTURE_SLOP, GESTURE_SLOP])
        .onUpdate(({ translationX }) => {
            position.set(clamp(index - translationX / width, 0, lastIndex));
        })
        .onEnd(({ translationX }, isSuccessful) => {
            position.set(withTiming(index, SLIDE_CONFIG));
            if (isSuccessful && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
                scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
            }
        });

    return (
        <GestureDetector gesture={panGesture}>
            <Animated.View
                style={[{ flex: 1, flexDirection: 'row', width: width * children.length }, trackStyle]}
            >
                {children.map((child, childIndex) => (
                    <View key={child.key} style={{ width }}>
                        {Math.abs(childIndex - index) <= 1 && child}
                    </View>
                ))}
            </Animated.View>
        </GestureDetector>
    );
}
