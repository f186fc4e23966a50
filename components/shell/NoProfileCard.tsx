import { Image } from 'expo-image';
import { router } from 'expo-router';
import { cn } from 'heroui-native/utils';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { PORTRAITS } from '@/constants/artwork';

const PORTRAIT_LAYOUT = [
    { source: PORTRAITS.adult, className: 'top-0 left-0 w-[27%]' },
    { source: PORTRAITS.dog, className: 'top-2 right-0 w-[28%]' },
    { source: PORTRAITS.school, className: 'bottom-1 left-3 w-1/4' },
    { source: PORTRAITS.grandparent, className: 'right-5 bottom-0 w-[23%]' },
];

export function NoProfileCard(): ReactElement {
    const { t } = useTranslation();
    return (
        <Card className="p-5 pt-8 narrow:pt-5 short:pt-5">
            <EmptyState
                picture={<PortraitCircle />}
                title={t('shell.noProfile.title')}
                message={t('shell.noProfile.message')}
                action={{
                    label: t('shell.noProfile.action'),
                    onPress: () => router.navigate('/profiles/new'),
                }}
            />
        </Card>
    );
}

function PortraitCircle(): ReactElement {
    return (
        <View
            aria-hidden
            className="h-46 w-60 items-center justify-center narrow:h-32 narrow:w-44 short:h-38 short:w-50"
        >
            <View className="aspect-square h-5/6 items-center justify-center rounded-full bg-accent-soft">
                <Icon icon={UserRoundPlus} color="accent" size={60} />
            </View>
            {PORTRAIT_LAYOUT.map(({ source, className }) => (
                <View
                    key={className}
                    className={cn(
                        'absolute aspect-square overflow-hidden rounded-full border-4 border-surface',
                        className,
                    )}
                >
                    <Image source={source} accessibilityLabel="" style={StyleSheet.absoluteFill} />
                </View>
            ))}
        </View>
    );
}
