import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MediaImage } from '@/components/media/MediaImage';
import { Button } from '@/components/ui/Button';
import { PictureTile } from '@/components/ui/PictureTile';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { TileGrid } from '@/components/ui/TileGrid';
import { searchPictures, type LabeledPicture } from '@/domain/plan/activityPictures';

/** A sheet takes its height from its content, so the grid is paged instead of virtualized. */
const PAGE_SIZE = 18;

interface PictureGridProps {
    pictures: LabeledPicture[];
    onSelect: (picture: LabeledPicture) => void;
}

export function PictureGrid({ pictures, onSelect }: PictureGridProps): ReactElement {
    const { t } = useTranslation();
    const [query, setQuery] = useState('');
    const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
    const matches = searchPictures(pictures, query);

    function handleSearch(text: string): void {
        setQuery(text);
        setVisibleCount(PAGE_SIZE);
    }

    return (
        <>
            {pictures.length > PAGE_SIZE && (
                <SearchField label={t('plan.editor.search')} query={query} onChange={handleSearch} />
            )}
            {matches.length === 0 && (
                <Text className="py-8 text-center text-muted">{t('plan.editor.noResults')}</Text>
            )}
            <TileGrid minTileWidth={96}>
                {matches.slice(0, visibleCount).map((picture) => (
                    <PictureTile key={picture.id} label={picture.label} onPress={() => onSelect(picture)}>
                        <MediaImage mediaKey={picture.imageKey} className="flex-1" />
                    </PictureTile>
                ))}
            </TileGrid>
            {matches.length > visibleCount && (
                <Button
                    variant="secondary"
                    size="small"
                    label={t('plan.editor.showMore')}
                    onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
                />
            )}
        </>
    );
}
