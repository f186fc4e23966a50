import { memo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { ChipGroup } from '@/components/ui/ChipGroup';

import { StatusFilter } from './StatusFilter';
import { useLibraryFilter } from './useLibraryFilter';

export const FilterBar = memo(function FilterBar(): ReactElement {
    const { t } = useTranslation();
    const { filter, updateFilter } = useLibraryFilter();
    const scrollViewRef = useRef<ScrollView>(null);
    const typeOptions = [
        { value: undefined, label: t('library.filter.allTypes') },
        { value: 'story', label: t('library.filter.stories') },
        { value: 'routine', label: t('library.filter.routines') },
    ] as const;

    function revealStatusChip(): void {
        if (filter.status) scrollViewRef.current?.scrollToEnd({ animated: false });
    }

    return (
        <ScrollView
            ref={scrollViewRef}
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            onContentSizeChange={revealStatusChip}
            className="-mr-5 -ml-5 short:ml-0 short:grow-0"
            contentContainerClassName="gap-2 pr-5 pl-5 short:pl-0"
        >
            <ChipGroup
                isLabelHidden
                label={t('library.filter.type')}
                options={typeOptions}
                value={filter.type}
                onChange={(type) => updateFilter({ type })}
            />
            <StatusFilter status={filter.status} onChange={(status) => updateFilter({ status })} />
        </ScrollView>
    );
});
