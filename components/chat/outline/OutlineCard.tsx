import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { TYPE_APPEARANCES } from '@/components/creations/creationAppearance';
import { DroppedRequestBanner } from '@/components/creations/DroppedRequestBanner';
import { Banner } from '@/components/feedback/Banner';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { Creation, Profile } from '@/domain/records';
import { useFreeCreationsLeft } from '@/hooks/account/useUser';
import { useImageRequests } from '@/hooks/creations/useImageRequests';
import { useDroppedRequests } from '@/hooks/sync/useWriteQueue';

import { MentionedWorldItems } from './MentionedWorldItems';
import { OutfitOffer } from './OutfitOffer';
import { OutlinePages } from './OutlinePages';

export function OutlineCard({ draft, profile }: { draft: Creation; profile: Profile }): ReactElement {
    const { t } = useTranslation();
    const { id, type, title, pages } = draft;
    const { startGeneration } = useImageRequests(id);
    const freeCreationsLeft = useFreeCreationsLeft();
    const droppedGeneration = useDroppedRequests(id).find((request) => request.type === 'generateCreation');
    // The pending reply replaces this outline.
    const isBeingRevised = draft.replyState === 'pending';

    function handleGenerate(): void {
        Keyboard.dismiss();
        startGeneration(() => router.navigate(`/creations/${id}/edit`));
    }

    return (
        <Card className="gap-3">
            <View className="flex-row items-start gap-3">
                <Text variant="title" className="flex-1">
                    {title}
                </Text>
                <Badge
                    {...TYPE_APPEARANCES[type]}
                    label={t(`creations.length.${type}`, { count: pages.length })}
                />
            </View>
            <MentionedWorldItems draft={draft} />
            <OutlinePages draft={draft} />
            {!isBeingRevised && <OutfitOffer draft={draft} profile={profile} />}
            {pages.some((page) => page.isPersonalCare) && (
                <Banner
                    tone="muted"
                    icon={ShieldCheck}
                    message={t('chat.outline.personalCare', { name: profile.name })}
                />
            )}
            {droppedGeneration && (
                <DroppedRequestBanner request={droppedGeneration} onRetry={handleGenerate} />
            )}
            <Button
                icon={Sparkles}
                label={t('chat.outline.generate')}
                isDisabled={isBeingRevised}
                onPress={handleGenerate}
            />
            {freeCreationsLeft !== null && (
                <Text variant="caption" className="-my-1 text-center">
                    {t('chat.outline.quotaNote', { count: freeCreationsLeft })}
                </Text>
            )}
        </Card>
    );
}
