import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useThemeColor, type ThemeColor } from './theme';

export function Spinner({ color = 'accent' }: { color?: ThemeColor }): ReactElement {
    const { t } = useTranslation();
    const colorValue = useThemeColor(color);
    return <ActivityIndicator aria-label={t('common.loading')} color={colorValue} />;
}
