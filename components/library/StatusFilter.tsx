import ChevronDown from 'lucide-react-native/icons/chevron-down';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { STATUS_TONES } from '@/components/creations/creationAppearance';
import { Chip } from '@/components/ui/Chip';
import { IconTile } from '@/components/ui/IconTile';
import { List } from '@/components/ui/List';
import { SelectionRow } from '@/components/ui/SelectionRow';
import { Sheet } from '@/components/ui/Sheet';
import type { CreationStatus } from '@/domain/records';

import { STATUS_ICONS } from './statusIcons';
import { STATUS_OPTIONS } from './useLibraryFilter';

interface StatusFilterProps {
    status: CreationStatus | undefined;
    onChange: (status: CreationStatus | undefined) => void;
}

export function StatusFilter({ status, onChange }: StatusFilterProps): ReactElement {
    const { t } = useTranslation();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const statusLabel = status ? t(`creations.status.${status}`) : t('library.filter.anyStatus');

    function selectStatus(selectedStatus: CreationStatus | undefined): void {
        setIsSheetOpen(false);
        onChange(selectedStatus);
    }

    return (
        <>
            <Chip
                label={status ? statusLabel : t('library.filter.status')}
                accessibilityLabel={t('library.filter.statusValue', { status: statusLabel })}
                trailingIcon={ChevronDown}
                isSelected={status !== undefined}
                onPress={() => setIsSheetOpen(true)}
            />
            <Sheet
                isOpen={isSheetOpen}
                onClose={() => setIsSheetOpen(false)}
                title={t('library.filter.status')}
            >
                <List>
                    <SelectionRow
                        role="radio"
                        icon={LayoutGrid}
                        title={t('library.filter.anyStatus')}
                        isSelected={status === undefined}
                        onPress={() => selectStatus(undefined)}
                    />
                    {STATUS_OPTIONS.map((option) => (
                        <SelectionRow
                            key={option}
                            role="radio"
                            leading={<IconTile icon={STATUS_ICONS[option]} tone={STATUS_TONES[option]} />}
                            title={t(`creations.status.${option}`)}
                            description={t(`library.statusDescription.${option}`)}
                            isSelected={option === status}
                            onPress={() => selectStatus(option)}
                        />
                    ))}
                </List>
            </Sheet>
        </>
    );
}
