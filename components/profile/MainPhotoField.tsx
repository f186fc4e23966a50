import { cn } from 'heroui-native/utils';
import Camera from 'lucide-react-native/icons/camera';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MediaImage } from '@/components/media/MediaImage';
import { PhotoSourceSheet } from '@/components/media/PhotoSourceSheet';
import { FieldError } from '@/components/ui/FieldError';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

import type { ProfileControl } from './profileFormSchema';

export function MainPhotoField({ control }: { control: ProfileControl }): ReactElement {
    const { t } = useTranslation();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const {
        field: { value: photo, onChange },
        fieldState: { error },
    } = useController({ control, name: 'photo' });

    return (
        <View className="flex-row items-center gap-4">
            <Touchable
                aria-label={t(photo ? 'profile.photo.change' : 'profile.photo.add')}
                onPress={() => setIsSheetOpen(true)}
            >
                <MediaImage
                    {...photo}
                    placeholder={{ icon: UserRound, tone: error ? 'danger' : 'accent', iconSize: 40 }}
                    className={cn('size-24 rounded-full', error && 'border-2 border-danger')}
                />
                <View className="absolute -right-1.5 -bottom-1 size-10 items-center justify-center rounded-full border-3 border-background bg-accent">
                    <Icon icon={Camera} color="accent-foreground" size={16} />
                </View>
            </Touchable>
            <View className="flex-1 gap-0.5">
                <Text variant="label">{t('profile.photo.title')}</Text>
                <Text variant="secondary">{t('profile.photo.description')}</Text>
                <FieldError message={error?.message} />
            </View>
            <PhotoSourceSheet
                isOpen={isSheetOpen}
                onClose={() => setIsSheetOpen(false)}
                title={t('profile.photo.title')}
                onPick={(fileUri) => onChange({ fileUri })}
            />
        </View>
    );
}
