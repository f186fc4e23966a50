import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PermissionBanner } from '@/components/feedback/PermissionBanner';
import { FieldError } from '@/components/ui/FieldError';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { Spinner } from '@/components/ui/Spinner';
import { AppError, type AppErrorCode } from '@/domain/errors';
import { useErrorMessage } from '@/hooks/ui/useErrorMessage';
import { requestPermission } from '@/native/permissions';
import type { PhotoSource } from '@/native/photoPicker';

interface MediaSourceListProps {
    cameraLabel: string;
    /** Resolves to a file URI, or to null if the user cancels. */
    pickFile: (source: PhotoSource) => Promise<string | null>;
    onPick: (fileUri: string) => unknown;
}

/** Offers the camera and the gallery, and asks for the permission of the chosen one. */
export function MediaSourceList({ cameraLabel, pickFile, onPick }: MediaSourceListProps): ReactElement {
    const { t } = useTranslation();
    const getErrorMessage = useErrorMessage();
    const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null);
    const [pendingSource, setPendingSource] = useState<PhotoSource | null>(null);
    const [errorCode, setErrorCode] = useState<AppErrorCode | null>(null);

    async function handleSelect(source: PhotoSource): Promise<void> {
        setErrorCode(null);
        setPendingSource(source);
        try {
            const isGranted = await requestPermission(source);
            setDeniedSource(isGranted ? null : source);
            const fileUri = isGranted ? await pickFile(source) : null;
            if (fileUri) onPick(fileUri);
        } catch (error) {
            setErrorCode(error instanceof AppError ? error.code : 'unsupported_media');
        }
        setPendingSource(null);
    }

    return (
        <>
            {deniedSource && <PermissionBanner kind={deniedSource} />}
            {errorCode && <FieldError message={getErrorMessage(errorCode)} />}
            <List>
                <ListRow
                    icon={Camera}
                    tone="accent"
                    title={cameraLabel}
                    trailing={pendingSource === 'camera' && <Spinner />}
                    isDisabled={pendingSource !== null}
                    onPress={() => handleSelect('camera')}
                />
                <ListRow
                    icon={Images}
                    tone="accent"
                    title={t('media.chooseFromGallery')}
                    trailing={pendingSource === 'gallery' && <Spinner />}
                    isDisabled={pendingSource !== null}
                    onPress={() => handleSelect('gallery')}
                />
            </List>
        </>
    );
}
