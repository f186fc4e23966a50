import type { LucideIcon } from 'lucide-react-native';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { SelectionRow } from '@/components/ui/SelectionRow';
import { Sheet } from '@/components/ui/Sheet';
import { useAppearance } from '@/hooks/account/useAppearance';
import type { Appearance } from '@/stores/preferenceStores';

const OPTIONS: { value: Appearance; icon: LucideIcon }[] = [
    { value: 'system', icon: SunMoon },
    { value: 'light', icon: Sun },
    { value: 'dark', icon: Moon },
];

export function AppearanceRow(): ReactElement {
    const { t } = useTranslation();
    const { appearance, setAppearance } = useAppearance();
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    function selectAppearance(value: Appearance): void {
        setAppearance(value);
        setIsSheetOpen(false);
    }

    return (
        <>
            <ListRow
                hasChevron
                icon={SunMoon}
                tone="accent"
                title={t('settings.appearance.title')}
                value={t(`settings.appearance.${appearance}`)}
                onPress={() => setIsSheetOpen(true)}
            />
            <Sheet
                isOpen={isSheetOpen}
                onClose={() => setIsSheetOpen(false)}
                title={t('settings.appearance.title')}
            >
                <List>
                    {OPTIONS.map(({ value, icon }) => (
                        <SelectionRow
                            key={value}
                            role="radio"
                            icon={icon}
                            tone="accent"
                            title={t(`settings.appearance.${value}`)}
                            isSelected={value === appearance}
                            onPress={() => selectAppearance(value)}
                        />
                    ))}
                </List>
            </Sheet>
        </>
    );
}
