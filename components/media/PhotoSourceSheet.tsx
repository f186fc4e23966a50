import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { pickPhoto } from '@/native/photoPicker';

import { MediaSourceList } from './MediaSourceList';

interface PhotoSourceSheetProps extends SheetProps, PropsWithChildren {
    title: string;
    onPick: (fileUri: string) => unknown;
}

/** Offers the camera and the gallery, followed by `children`. It closes itself after a pick. */
export function PhotoSourceSheet({
    isOpen,
    onClose,
    title,
    onPick,
    children,
}: PhotoSourceSheetProps): ReactElement {
    const { t } = useTranslation();

    function handlePick(fileUri: string): void {
        onPick(fileUri);
        onClose();
    }

    return (
        <Sheet isOpen={isOpen} onClose={onClose} title={title}>
            <MediaSourceList cameraLabel={t('media.takePhoto')} pickFile={pickPhoto} onPick={handlePick} />
            {children}
        </Sheet>
    );
}
