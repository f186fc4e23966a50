import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';

import { useNavigateBack } from './useNavigateBack';

/** `children` are banners, shown below the title row. */
interface HeaderProps extends PropsWithChildren {
    title?: string;
    trailing?: ReactNode;
}

export function Header({
    leading,
    title,
    trailing,
    children,
}: HeaderProps & { leading: ReactNode }): ReactElement {
    return (
        <View className="gap-1.5 px-5 pb-1">
            <View className="-ml-3 min-h-14 flex-row items-center">
                {leading}
                <View className="flex-1 pr-2">
                    {title ? (
                        <Text variant="heading" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.4}>
                            {title}
                        </Text>
                    ) : null}
                </View>
                {trailing}
            </View>
            {children}
        </View>
    );
}

interface StackHeaderProps extends HeaderProps {
    dismissal?: 'back' | 'close';
    onDismiss?: () => unknown;
}

export function StackHeader({
    dismissal = 'back',
    onDismiss,
    ...headerProps
}: StackHeaderProps): ReactElement {
    const { t } = useTranslation();
    const navigateBack = useNavigateBack();
    const icon = dismissal === 'back' ? ChevronLeft : X;
    return (
        <Header
            leading={
                <IconButton
                    icon={icon}
                    accessibilityLabel={t(`common.${dismissal}`)}
                    onPress={onDismiss ?? navigateBack}
                />
            }
            {...headerProps}
        />
    );
}
