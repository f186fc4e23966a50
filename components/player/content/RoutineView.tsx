import { cn } from 'heroui-native/utils';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { SegmentedProgress } from '@/components/ui/SegmentedProgress';
import { usePageNarration, type NarrationControl } from '@/hooks/player/useNarration';
import { playLightHaptic } from '@/native/haptics';

import { PageLayout } from './PageLayout';
import type { PageViewProps } from './pageViewProps';
import { ListenButton, MainButton, UndoButton } from '../frame/PlayerButtons';
import { PlayerFrame } from '../frame/PlayerFrame';
import { PlayerText } from '../frame/PlayerText';
import { usePlayerLayout } from '../frame/usePlayerLayout';

/** Measured at text scale 1. In a narrower column, words beside the speaker button would break. */
const MIN_SIDE_BY_SIDE_WIDTH = 300;

interface StepTextProps {
    position: string;
    text: string;
    narration: NarrationControl;
}

function StepText({ position, text, narration }: StepTextProps): ReactElement {
    const { columnWidth, textScale } = usePlayerLayout();
    const { fontScale } = useWindowDimensions();
    const isSideBySide = columnWidth >= MIN_SIDE_BY_SIDE_WIDTH * textScale * fontScale;
    const stepText = <PlayerText variant="step">{text}</PlayerText>;
    return (
        <>
            <View className="flex-row gap-3">
                <View className="flex-1 justify-center">
                    <PlayerText variant="caption">{position}</PlayerText>
                    {isSideBySide && stepText}
                </View>
                <ListenButton {...narration} />
            </View>
            {!isSideBySide && stepText}
        </>
    );
}

export function RoutineView({
    pages,
    currentPage,
    progressKey,
    onNext,
    onPrevious,
}: PageViewProps): ReactElement {
    const { t } = useTranslation();
    const narration = usePageNarration(currentPage);
    const stepIndex = pages.indexOf(currentPage);
    const position = t('player.routine.position', { number: stepIndex + 1, total: pages.length });

    function completeStep(): void {
        playLightHaptic();
        onNext();
    }

    return (
        <PlayerFrame
            header={
                <SegmentedProgress
                    totalCount={pages.length}
                    completedCount={stepIndex}
                    accessibilityLabel={position}
                />
            }
            footer={
                <>
                    <UndoButton onPress={onPrevious} />
                    <MainButton
                        variant="success"
                        icon={Check}
                        label={t('player.done')}
                        onPress={completeStep}
                    />
                </>
            }
        >
            {pages.slice(stepIndex, stepIndex + 2).map((page, offset) => (
                <View
                    key={page.id}
                    className={cn('absolute inset-y-0 w-full', offset === 0 ? 'left-0' : 'left-full')}
                >
                    <PageLayout page={page} progressKey={progressKey} isCurrent={offset === 0}>
                        {offset === 0 && (
                            <StepText position={position} text={page.text} narration={narration} />
                        )}
                    </PageLayout>
                </View>
            ))}
        </PlayerFrame>
    );
}
