import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PermissionBanner } from '@/components/feedback/PermissionBanner';
import { FieldError } from '@/components/ui/FieldError';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { requestPermission } from '@/native/permissions';
import { pickPhoto, type PhotoSource } from '@/native/photoPicker';

interface PhotoSourceListProps {
    onPick: (fileUri: string) => unknown;
}

/** Offers the camera and the gallery, followed by `children`. It closes itself after a pick. */
export function PhotoSourceSheet({
    isOpen,
    onClose,
    title,
    onPick,
    children,
}: PropsWithChildren<SheetProps & PhotoSourceListProps & { title: string }>): ReactElement {
    function handlePick(fileUri: string): void {
        onPick(fileUri);
        onClose();
    }

    return (
        <Sheet isOpen={isOpen} onClose={onClose} title={title}>
            <PhotoSourceList onPick={handlePick} />
            {children}
        </Sheet>
    );
}

function PhotoSourceList({ onPick }: PhotoSourceListProps): ReactElement {
    const { t } = useTranslation();
    const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null);
    const [hasFailed, setHasFailed] = useState(false);

    async function handleSelect(source: PhotoSource): Promise<void> {
        setHasFailed(false);
        try {
            const isGranted = await requestPermission(source);
            setDeniedSource(isGranted ? null : source);
            const fileUri = isGranted ? await pickPhoto(source) : null;
            if (fileUri) onPick(fileUri);
        } catch {
            setHasFailed(true);
        }
    }

    return (
        <>
            {deniedSource && <PermissionBanner kind={deniedSource} />}
            {hasFailed && <FieldError message={t('errors.unsupported_media')} />}
            <List>
                <ListRow
                    icon={Camera}
                    tone="accent"
                    title={t('media.takePhoto')}
                    onPress={() => handleSelect('camera')}
                />
                <ListRow
                    icon={Images}
                    tone="accent"
                    title={t('media.chooseFromGallery')}
                    onPress={() => handleSelect('gallery')}
                />
            </List>
        </>
    );
}
