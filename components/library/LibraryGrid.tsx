import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SyncRefreshControl } from '@/components/sync/SyncRefreshControl';
import { SearchField } from '@/components/ui/SearchField';
import type { Creation } from '@/domain/records';
import { useCreations } from '@/hooks/creations/useCreations';

import { FilterBar } from './FilterBar';
import { LibraryCard } from './LibraryCard';
import { LibraryFooter } from './LibraryFooter';
import { EmptyLibrary, NoResults } from './LibraryStates';
import { useColumnCount } from './useColumnCount';
import { useLibraryFilter } from './useLibraryFilter';
import { useLibraryResults } from './useLibraryResults';

/** By default FlashList follows the first visible card, which would scroll the search field away. */
const SCROLL_ANCHORING = { disabled: true };

interface LibraryGridProps {
    /** Undefined shows the creations of all profiles. */
    profileId: string | undefined;
    onOpenActions: (creation: Creation) => void;
}

function getCreationId({ id }: Creation): string {
    return id;
}

export function LibraryGrid({ profileId, onOpenActions }: LibraryGridProps): ReactElement {
    const { t } = useTranslation();
    const columnCount = useColumnCount();
    const { filter, updateFilter } = useLibraryFilter();
    const [query, setQuery] = useState('');
    const creations = useCreations(profileId);
    const results = useLibraryResults(creations, filter, query);
    const hasCreations = creations.length > 0;

    const renderCard = useCallback<ListRenderItem<Creation>>(
        ({ item }) => (
            <LibraryCard creation={item} isProfileShown={!profileId} onOpenActions={onOpenActions} />
        ),
        [profileId, onOpenActions],
    );

    function resetSearch(): void {
        setQuery('');
        updateFilter({ type: undefined, status: undefined });
    }

    const header = (
        <View className="gap-2 px-1.5 pt-1 pb-2 short:flex-row short:items-center short:gap-3 short:pb-3">
            <View className="short:w-2/5 short:grow">
                <SearchField label={t('library.search')} query={query} onChange={setQuery} />
            </View>
            <FilterBar />
        </View>
    );

    return (
        <FlashList
            testID="library-grid"
            data={results}
            numColumns={columnCount}
            keyExtractor={getCreationId}
            renderItem={renderCard}
            ListHeaderComponent={hasCreations ? header : null}
            ListEmptyComponent={hasCreations ? <NoResults onReset={resetSearch} /> : <EmptyLibrary />}
            ListFooterComponent={<LibraryFooter resultCount={results.length} totalCount={creations.length} />}
            refreshControl={<SyncRefreshControl />}
            maintainVisibleContentPosition={SCROLL_ANCHORING}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
        />
    );
}

// With the margin of a card, the padding makes the screen margin of 20.
const styles = StyleSheet.create({ content: { flexGrow: 1, paddingHorizontal: 14 } });
