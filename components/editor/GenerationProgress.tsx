import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { SegmentedProgress } from '@/components/ui/SegmentedProgress';
import { Text } from '@/components/ui/Text';
import type { Page } from '@/domain/records';

export function GenerationProgress({ pages }: { pages: Page[] }): ReactElement {
    const { t } = useTranslation();
    const counts = {
        totalCount: pages.length,
        completedCount: pages.filter((page) => page.imageState === 'done').length,
    };
    return (
        <Card className="mb-1 gap-2.5">
            <View className="flex-row items-center gap-3">
                <Text variant="label" className="flex-1">
                    {t('editor.progress.title')}
                </Text>
                <Text variant="secondary">{t('editor.progress.count', counts)}</Text>
            </View>
            <SegmentedProgress
                {...counts}
                hasCurrentSegment={false}
                accessibilityLabel={t('editor.progress.title')}
            />
            <Text variant="secondary">{t('editor.progress.message')}</Text>
        </Card>
    );
}
