import { Input } from 'heroui-native/input';
import { cn } from 'heroui-native/utils';
import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
    label: string;
    query: string;
    onChange: (query: string) => void;
}

export function SearchField({ label, query, onChange }: SearchFieldProps): ReactElement {
    const { t } = useTranslation();
    const hasQuery = query !== '';
    return (
        <View className="justify-center">
            <Input
                variant="primary"
                role="searchbox"
                aria-label={label}
                placeholder={label}
                value={query}
                onChangeText={onChange}
                autoCapitalize="none"
                autoComplete="off"
                autoCorrect={false}
                returnKeyType="search"
                className={cn('pl-12! outline-accent focus:border-accent!', hasQuery && 'pr-13!')}
            />
            <View className="pointer-events-none absolute left-4">
                <Icon icon={Search} color="muted" />
            </View>
            {hasQuery && (
                <IconButton
                    icon={CircleX}
                    color="muted"
                    iconSize={20}
                    accessibilityLabel={t('common.clearSearch')}
                    onPress={() => onChange('')}
                    className="absolute right-1"
                />
            )}
        </View>
    );
}
