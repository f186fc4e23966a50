import Pencil from 'lucide-react-native/icons/pencil';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import type { Creation } from '@/domain/records';

import { InlineTextField } from './InlineTextField';

export function TitleField({ creation }: { creation: Creation }): ReactElement {
    const { t } = useTranslation();
    const inputRef = useRef<TextInput>(null);
    return (
        <View className="flex-row">
            <View className="flex-1">
                <InlineTextField
                    ref={inputRef}
                    field={{ creationId: creation.id, pageId: null, fieldName: 'title' }}
                    savedText={creation.title}
                    label={t('editor.titleLabel')}
                    placeholder={t('editor.titleLabel')}
                    className="py-1.25 font-display text-3xl"
                />
            </View>
            <IconButton
                icon={Pencil}
                color="muted"
                iconSize={20}
                accessibilityLabel={t('editor.editTitle')}
                onPress={() => inputRef.current?.focus()}
                className="-mr-2"
            />
        </View>
    );
}
