import Camera from 'lucide-react-native/icons/camera';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MediaImage } from '@/components/media/MediaImage';
import { PhotoSourceSheet } from '@/components/media/PhotoSourceSheet';
import { FieldError } from '@/components/ui/FieldError';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { WorldItemDraft } from '@/domain/profileDraft';
import limits from '@/generated/limits.json';

import { AddTile } from './AddTile';

export function WorldItemPhotosField({ control }: { control: Control<WorldItemDraft> }): ReactElement {
    const { t } = useTranslation();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const {
        field: { value: photos, onChange },
        fieldState: { error },
    } = useController({ control, name: 'photos' });

    function removePhoto(removedIndex: number): void {
        onChange(photos.filter((_, index) => index !== removedIndex));
    }

    return (
        <View className="gap-1.5">
            <Text variant="fieldLabel">{t('profile.world.photos', limits)}</Text>
            <View className="flex-row gap-2">
                {photos.map((photo, index) => (
                    <View key={index}>
                        <MediaImage {...photo} className="size-22 rounded-3xl" />
                        <Touchable
                            aria-label={t('profile.world.removePhoto', { number: index + 1 })}
                            onPress={() => removePhoto(index)}
                            className="absolute top-0 right-0 size-12 items-end"
                        >
                            <View className="size-7 items-center justify-center rounded-full border-2 border-surface bg-foreground">
                                <Icon icon={X} color="background" size={14} />
                            </View>
                        </Touchable>
                    </View>
                ))}
                {photos.length < limits.worldItemPhotoMaxCount && (
                    <AddTile
                        icon={Camera}
                        accessibilityLabel={t('profile.world.addPhoto')}
                        onPress={() => setIsSheetOpen(true)}
                        className="size-22"
                    />
                )}
            </View>
            <FieldError message={error?.message} />
            <PhotoSourceSheet
                isOpen={isSheetOpen}
                onClose={() => setIsSheetOpen(false)}
                title={t('profile.world.addPhoto')}
                onPick={(fileUri) => onChange([...photos, { fileUri }])}
            />
        </View>
    );
}
