import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { cn } from 'heroui-native/utils';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import House from 'lucide-react-native/icons/house';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View, type ViewProps } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

const TABS = [
    { routeName: 'index', labelKey: 'shell.tabs.home', icon: House },
    { routeName: 'create', labelKey: 'shell.tabs.create', icon: Sparkles },
    { routeName: 'library', labelKey: 'shell.tabs.library', icon: LibraryBig },
    { routeName: 'plan', labelKey: 'shell.tabs.plan', icon: CalendarDays },
] as const;

/** iOS has no trait for `tablist` or `tab`, and Android throws on `tabbar`. */
const TAB_LIST_PROPS: ViewProps =
    Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
    const { t } = useTranslation();
    const selectedRouteName = state.routes[state.index]?.name;
    return (
        <View
            {...TAB_LIST_PROPS}
            className="flex-row justify-center border-t border-border bg-surface"
            style={{ paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}
        >
            {TABS.map(({ routeName, labelKey, icon }) => {
                const isSelected = routeName === selectedRouteName;
                return (
                    <Touchable
                        key={routeName}
                        role="tab"
                        aria-selected={isSelected}
                        onPress={() => navigation.navigate(routeName, undefined, { merge: true })}
                        className="min-h-15 max-w-40 flex-1 items-center short:min-h-12"
                    >
                        <View className={cn('h-1 w-8 rounded-b-full', isSelected && 'bg-accent')} />
                        <View className="max-w-full items-center gap-0.5 pt-1.5 pb-1 short:flex-row short:gap-2 short:pt-2">
                            <Icon icon={icon} color={isSelected ? 'accent' : 'muted'} size={24} />
                            <Text
                                variant="caption"
                                numberOfLines={1}
                                maxFontSizeMultiplier={1.5}
                                className={cn('font-medium', isSelected && 'text-accent')}
                            >
                                {t(labelKey)}
                            </Text>
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
}
