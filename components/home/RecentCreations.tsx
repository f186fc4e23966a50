import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { CreationCard } from '@/components/creations/CreationCard';
import { EmptyState } from '@/components/feedback/EmptyState';
import { SceneFan } from '@/components/feedback/SceneFan';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { Profile } from '@/domain/records';
import { useCreations } from '@/hooks/creations/useCreations';

const RECENT_CREATION_COUNT = 8;

export function RecentCreations({ profile }: { profile: Profile }): ReactElement {
    const { t } = useTranslation();
    const creations = useCreations(profile.id).slice(0, RECENT_CREATION_COUNT);

    if (creations.length === 0) {
        return (
            <EmptyState
                className="grow py-2"
                picture={<SceneFan height={110} />}
                title={t('home.noCreationsTitle')}
                message={t('home.noCreationsMessage', { name: profile.name })}
            />
        );
    }

    return (
        <View className="-mt-2">
            <View className="flex-row items-center justify-between">
                <Text variant="title">{t('home.recent')}</Text>
                <Button
                    variant="ghost"
                    size="small"
                    label={t('home.seeAll')}
                    onPress={() => router.navigate('/library')}
                    className="-mr-4"
                />
            </View>
            <ScrollView
                horizontal
                showsHorizontalScrollIndicator={false}
                className="-mx-5"
                contentContainerClassName="gap-3 px-5 tablet:w-168 tablet:flex-wrap"
            >
                {creations.map((creation) => (
                    <CreationCard key={creation.id} creation={creation} className="w-36 tablet:w-37" />
                ))}
            </ScrollView>
        </View>
    );
}
