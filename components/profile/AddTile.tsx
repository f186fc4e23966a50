import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

interface AddTileProps {
    icon: LucideIcon;
    accessibilityLabel: string;
    onPress: () => void;
    className: string;
}

export function AddTile({ icon, accessibilityLabel, onPress, className }: AddTileProps): ReactElement {
    const { t } = useTranslation();
    return (
        <Touchable
            aria-label={accessibilityLabel}
            onPress={onPress}
            className={cn('items-center justify-center gap-0.5 rounded-3xl bg-accent-soft', className)}
        >
            <Icon icon={icon} color="accent" size={22} />
            <Text className="font-medium text-sm text-accent">{t('common.add')}</Text>
        </Touchable>
    );
}
