import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TYPE_APPEARANCES } from '@/components/creations/creationAppearance';
import { Banner } from '@/components/feedback/Banner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Avatar } from '@/components/media/Avatar';
import { Card } from '@/components/ui/Card';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { listExampleNeeds, type ExampleNeed } from '@/domain/creations/exampleNeeds';
import type { CreationType, Profile, RequestedType, WorldItem } from '@/domain/records';
import { useFreeCreationsLeft } from '@/hooks/account/useUser';
import { useOpenPaywall } from '@/hooks/billing/usePaywall';
import { useWorldItems } from '@/hooks/profiles/useProfiles';

interface ChatWelcomeProps {
    profile: Profile;
    requestedType: RequestedType;
    onSend: (text: string, options: { type: CreationType }) => unknown;
}

export function ChatWelcome({ profile, requestedType, onSend }: ChatWelcomeProps): ReactElement {
    const { t } = useTranslation();
    const openPaywall = useOpenPaywall();
    const freeCreationsLeft = useFreeCreationsLeft();
    const worldItems = useWorldItems(profile.id);
    const examples = listExampleNeeds(profile.birthYear, requestedType, new Date().getFullYear());
    const companion = worldItems.find(({ kind }) => kind === 'person');

    function getExampleText({ topic }: ExampleNeed): string {
        const example = t(`chat.examples.${topic}`);
        return topic === 'dentist' && companion
            ? t('chat.exampleWithCompanion', { example, label: companion.label })
            : example;
    }

    return (
        <>
            {freeCreationsLeft === 0 && (
                <Banner
                    tone="warning"
                    icon={Sparkles}
                    title={t('chat.noFreeCreationsTitle')}
                    message={t('chat.noFreeCreationsMessage')}
                    action={{ label: t('chat.seePlans'), onPress: () => openPaywall({ reason: 'quota' }) }}
                />
            )}
            <EmptyState
                className="grow py-2"
                picture={<ProfilePortraits profile={profile} worldItems={worldItems} />}
                title={t('chat.welcomeTitle', { name: profile.name })}
                message={t('chat.welcomeMessage')}
            />
            <Text variant="fieldLabel">{t('chat.examplesTitle')}</Text>
            <Card className="py-1">
                <List>
                    {examples.map((example) => (
                        <ListRow
                            key={example.topic}
                            hasChevron
                            {...TYPE_APPEARANCES[example.type]}
                            title={getExampleText(example)}
                            onPress={() => onSend(getExampleText(example), { type: example.type })}
                        />
                    ))}
                </List>
            </Card>
        </>
    );
}

function ProfilePortraits({
    profile,
    worldItems,
}: {
    profile: Profile;
    worldItems: WorldItem[];
}): ReactElement {
    const [leftItem, rightItem] = worldItems;
    return (
        <View className="flex-row items-end">
            {leftItem && <Avatar mediaKey={leftItem.photoKeys[0]} className="-mr-4 size-18 tablet:size-28" />}
            <View className="z-10 rounded-full bg-surface p-1.25 shadow-surface">
                <Avatar mediaKey={profile.photoKey} className="size-26 tablet:size-40" />
            </View>
            {rightItem && (
                <Avatar mediaKey={rightItem.photoKeys[0]} className="-ml-4 size-18 tablet:size-28" />
            )}
        </View>
    );
}
