import { upperFirst } from 'es-toolkit/string';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Shirt from 'lucide-react-native/icons/shirt';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { List } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Creation, Page } from '@/domain/records';

/** From this window height up, six pages fit between the conversation and Generate. */
const TALL_WINDOW_HEIGHT = 1000;

export function OutlinePages({ draft: { type, pages } }: { draft: Creation }): ReactElement {
    const { t } = useTranslation();
    const [isExpanded, setIsExpanded] = useState(false);
    const { height, fontScale } = useWindowDimensions();
    const collapsedPageCount = height / fontScale < TALL_WINDOW_HEIGHT ? 2 : 6;
    const visiblePages = isExpanded ? pages : pages.slice(0, collapsedPageCount);
    const length = t(`creations.length.${type}`, { count: pages.length });

    return (
        <View className="-my-2">
            <List>
                {visiblePages.map((page) => (
                    <OutlinePage key={page.id} page={page} />
                ))}
            </List>
            {pages.length > collapsedPageCount && (
                <Touchable
                    aria-expanded={isExpanded}
                    onPress={() => setIsExpanded(!isExpanded)}
                    className="-mt-2.5 -mb-1 min-h-12 justify-center"
                >
                    <Text className="font-medium text-sm text-accent">
                        {isExpanded ? t('chat.outline.showFewer') : t('chat.outline.showAll', { length })}
                    </Text>
                </Touchable>
            )}
        </View>
    );
}

function OutlinePage({ page }: { page: Page }): ReactElement {
    const { t } = useTranslation();
    return (
        <View className="flex-row items-start gap-3 py-2.5">
            <View className="min-h-7 min-w-7 items-center justify-center rounded-full bg-accent-soft px-1">
                <Text className="font-semibold text-xs text-accent">{page.order + 1}</Text>
            </View>
            <View className="flex-1 gap-0.5">
                <Text className="text-[15px] leading-5.5">{page.text}</Text>
                <Text variant="caption">{page.sceneDescription}</Text>
                {page.isPersonalCare && (
                    <Badge icon={ShieldCheck} label={t('editor.page.objectsOnly')} className="mt-1" />
                )}
                {!page.isPersonalCare && page.outfitOverride !== null && (
                    <Badge icon={Shirt} label={upperFirst(page.outfitOverride)} className="mt-1" />
                )}
            </View>
        </View>
    );
}
