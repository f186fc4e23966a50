import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SkeletonBlock } from '@/components/feedback/Skeleton';
import { Badge } from '@/components/ui/Badge';
import { SelectionIndicator } from '@/components/ui/SelectionRow';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Tier } from '@/domain/records';
import limits from '@/generated/limits.json';

interface TierOptionProps {
    tier: Tier;
    price: string | undefined;
    isPriceLoading: boolean;
    isCurrent: boolean;
    isSelected: boolean;
    isDisabled: boolean;
    onSelect: (tier: Tier) => void;
    className?: string;
}

export function TierOption({
    tier,
    price,
    isPriceLoading,
    isCurrent,
    isSelected,
    isDisabled,
    onSelect,
    className,
}: TierOptionProps): ReactElement {
    const { t } = useTranslation();
    return (
        <Touchable
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onSelect(tier)}
            className={cn(
                'flex-row gap-2.5 rounded-3xl border-2 bg-surface px-3.5 py-3 shadow-surface',
                isSelected ? 'border-accent' : 'border-surface',
                className,
            )}
        >
            <SelectionIndicator role="radio" isSelected={isSelected} />
            <View className="flex-1 gap-1">
                <View className="flex-row flex-wrap items-center justify-between gap-x-2">
                    <View className="max-w-full flex-row flex-wrap items-center gap-x-2">
                        <Text variant="heading">{t(`paywall.tiers.${tier}`)}</Text>
                        {isCurrent && (
                            <Badge label={t('paywall.currentTier')} className="self-center py-0.5" />
                        )}
                    </View>
                    {price ? (
                        <Text className="font-semibold">{t('paywall.monthlyPrice', { price })}</Text>
                    ) : null}
                    {isPriceLoading && <SkeletonBlock className="h-5 w-28" />}
                </View>
                <Text variant="secondary">{t(`paywall.tierDescriptions.${tier}`, limits)}</Text>
            </View>
        </Touchable>
    );
}
