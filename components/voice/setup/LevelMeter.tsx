import { range } from 'es-toolkit/math';
import { cn } from 'heroui-native/utils';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import limits from '@/generated/limits.json';
import type { Recorder } from '@/hooks/voice/useRecorder';

const SECOND_INDEXES = range(limits.voiceSampleMaxSeconds);
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 48;

/** One bar per second. The newest bar follows the input level, and the bars stay after the recording. */
export function LevelMeter({ recorder }: { recorder: Recorder }): ReactElement {
    const { status, durationSeconds, level: currentLevel } = recorder;
    const [levels, setLevels] = useState<number[]>([]);

    const currentIndex = Math.floor(durationSeconds);
    const isUpToDate = levels.length === currentIndex + 1 && levels[currentIndex] === currentLevel;
    if (status === 'recording' && !isUpToDate) {
        const earlierLevels = range(currentIndex).map((index) => levels[index] ?? currentLevel);
        setLevels([...earlierLevels, currentLevel]);
    }

    return (
        <View
            aria-hidden
            className="flex-row items-center justify-between"
            style={{ height: MAX_BAR_HEIGHT }}
        >
            {SECOND_INDEXES.map((index) => (
                <View
                    key={index}
                    className={cn('w-1 rounded-full', index < levels.length ? 'bg-accent' : 'bg-border')}
                    style={{ height: Math.max(MIN_BAR_HEIGHT, (levels[index] ?? 0) * MAX_BAR_HEIGHT) }}
                />
            ))}
        </View>
    );
}
