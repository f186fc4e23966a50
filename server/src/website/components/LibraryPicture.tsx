import { Brush } from 'lucide-react';
import type { ReactElement } from 'react';

interface LibraryPictureProps {
    imageKey: string | null;
    description?: string;
    isThumbnail?: boolean;
}

export function getLibraryMediaUrl(key: string): string {
    return `/library/media/${key}`;
}

export function LibraryPicture({
    imageKey,
    description = '',
    isThumbnail,
}: LibraryPictureProps): ReactElement {
    if (!imageKey) {
        return (
            <div className="picture missing caption">
                <Brush />
                {!isThumbnail && 'No picture yet'}
            </div>
        );
    }
    const url = getLibraryMediaUrl(imageKey) + (isThumbnail ? '?size=thumbnail' : '');
    return <img className="picture" src={url} alt={description} loading="lazy" />;
}
