import { useCallback, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion, type AnimatedRef } from 'react-native-reanimated';

import { ReorderableList } from '@/components/ui/ReorderableList';
import { reorderItems } from '@/domain/ordering';
import type { Creation, Page, Profile } from '@/domain/records';
import { useSavePages } from '@/hooks/creations/useSavePages';

import { PageCard } from './page/PageCard';
import type { OpenPageSheet, PageSheetName } from './pageSheet';
import { PageSheets } from './sheets/PageSheets';

interface PageListProps {
    creation: Creation;
    profile: Profile;
    scrollViewRef: AnimatedRef<KeyboardAwareScrollViewRef>;
}

export function PageList({ creation, profile, scrollViewRef }: PageListProps): ReactElement {
    const savePages = useSavePages(creation.id);
    const isMotionReduced = useReducedMotion();
    const measuredPageCountRef = useRef(creation.pages.length);
    // The page stays selected after its sheet closes, so the sheet keeps its content while it slides away.
    const [selectedPageId, setSelectedPageId] = useState<string | null>(null);
    const [openSheetName, setOpenSheetName] = useState<PageSheetName | null>(null);
    const selectedPage = creation.pages.find(({ id }) => id === selectedPageId);

    const openSheet = useCallback<OpenPageSheet>((pageId, sheetName) => {
        setSelectedPageId(pageId);
        setOpenSheetName(sheetName);
    }, []);

    function handleReorder(orderedPages: Page[]): void {
        const pageIds = orderedPages.map(({ id }) => id);
        savePages((pages) => reorderItems(pages, pageIds));
    }

    function revealAddedPage(): void {
        if (creation.pages.length > measuredPageCountRef.current) {
            scrollViewRef.current?.scrollToEnd({ animated: !isMotionReduced });
        }
        measuredPageCountRef.current = creation.pages.length;
    }

    return (
        <View onLayout={revealAddedPage}>
            <ReorderableList
                items={creation.pages}
                scrollViewRef={scrollViewRef}
                onReorder={handleReorder}
                renderItem={({ item }) => (
                    <PageCard
                        page={item}
                        type={creation.type}
                        profile={profile}
                        isDraft={creation.status === 'drafting'}
                        openSheet={openSheet}
                    />
                )}
            />
            {selectedPage && (
                <PageSheets
                    creation={creation}
                    page={selectedPage}
                    profile={profile}
                    openSheetName={openSheetName}
                    openSheet={openSheet}
                />
            )}
        </View>
    );
}
