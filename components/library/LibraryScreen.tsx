import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileGate } from '@/components/shell/ProfileGate';
import { TabHeader } from '@/components/shell/TabHeader';
import { Screen } from '@/components/ui/Screen';
import type { Creation } from '@/domain/records';

import { CreationSheets, type CreationSelection } from './actions/CreationSheets';
import { LibraryGrid } from './LibraryGrid';
import { LibrarySkeleton } from './LibraryStates';
import { useLibraryFilter } from './useLibraryFilter';

export function LibraryScreen(): ReactElement {
    const { t } = useTranslation();
    const { filter, updateFilter } = useLibraryFilter();
    const [selection, setSelection] = useState<CreationSelection | null>(null);
    const openActions = useCallback(
        (creation: Creation) => setSelection({ creation, openSheet: 'actions' }),
        [],
    );
    const isAllProfiles = filter.profiles === 'all';

    return (
        <Screen>
            <TabHeader
                title={t('shell.tabs.library')}
                allProfilesOption={{
                    isSelected: isAllProfiles,
                    onChange: (isSelected) => updateFilter({ profiles: isSelected ? 'all' : undefined }),
                }}
            />
            <ProfileGate skeleton={<LibrarySkeleton />}>
                {({ id }) => (
                    <LibraryGrid profileId={isAllProfiles ? undefined : id} onOpenActions={openActions} />
                )}
            </ProfileGate>
            {selection && (
                <CreationSheets key={selection.creation.id} selection={selection} onChange={setSelection} />
            )}
        </Screen>
    );
}
