import { cn } from 'heroui-native/utils';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MediaImage } from '@/components/media/MediaImage';
import { PhotoSourceSheet } from '@/components/media/PhotoSourceSheet';
import { FieldError } from '@/components/ui/FieldError';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { PhotoSelection } from '@/domain/media/photoSelection';
import { listProfilePictures } from '@/domain/plan/activityPictures';
import { useCreations } from '@/hooks/creations/useCreations';
import { useWorldItems } from '@/hooks/profiles/useProfiles';

import type { ActivityControl } from './activityFormSchema';
import { PictureGrid } from './PictureGrid';

interface PictureFieldProps extends PropsWithChildren {
    control: ActivityControl;
    name: 'picture' | `options.${number}.picture`;
    label: string;
    profileId: string;
}

/** A picture button, with the text field that belongs to it (`children`) at its side. */
export function PictureField({ control, name, label, profileId, children }: PictureFieldProps): ReactElement {
    const { t } = useTranslation();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const {
        field: { value: picture, onChange },
        fieldState: { error },
    } = useController({ control, name });

    function selectPicture(selection: PhotoSelection | null): void {
        onChange(selection);
        setIsSheetOpen(false);
    }

    return (
        <View className="gap-1.5">
            <View className="flex-row items-start gap-3">
                <Touchable aria-label={label} onPress={() => setIsSheetOpen(true)}>
                    <MediaImage
                        {...picture}
                        placeholder={{ icon: ImagePlus, tone: error ? 'danger' : 'accent' }}
                        className={cn('size-19.5 rounded-[20px]', error && 'border border-danger')}
                    />
                </Touchable>
                <View className="flex-1">{children}</View>
            </View>
            <FieldError message={error?.message} />
            <PhotoSourceSheet
                isOpen={isSheetOpen}
                onClose={() => setIsSheetOpen(false)}
                title={label}
                onPick={(fileUri) => onChange({ fileUri })}
            >
                {picture && (
                    <ListRow
                        icon={Trash}
                        tone="danger"
                        title={t('plan.editor.removePicture')}
                        onPress={() => selectPicture(null)}
                        className="-mt-3 border-t border-border"
                    />
                )}
                <ProfilePictures profileId={profileId} onSelect={(mediaKey) => selectPicture({ mediaKey })} />
            </PhotoSourceSheet>
        </View>
    );
}

function ProfilePictures({
    profileId,
    onSelect,
}: {
    profileId: string;
    onSelect: (mediaKey: string) => void;
}): ReactElement | null {
    const { t } = useTranslation();
    const worldItems = useWorldItems(profileId);
    const creations = useCreations(profileId);
    const pictures = useMemo(() => listProfilePictures(worldItems, creations), [worldItems, creations]);
    if (pictures.length === 0) return null;
    return (
        <>
            <Text variant="heading" role="heading">
                {t('plan.editor.ownPictures')}
            </Text>
            <PictureGrid pictures={pictures} onSelect={({ imageKey }) => onSelect(imageKey)} />
        </>
    );
}
