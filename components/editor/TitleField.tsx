import { cn } from 'heroui-native/utils';
import Pencil from 'lucide-react-native/icons/pencil';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import type { Creation } from '@/domain/records';

import { InlineTextField } from './InlineTextField';

/** A longer title takes more than two lines at the display size. */
const LONG_TITLE_LENGTH = 36;

export function TitleField({ creation }: { creation: Creation }): ReactElement {
    const { t } = useTranslation();
    const inputRef = useRef<TextInput>(null);
    return (
        <View className="flex-row short:flex-1">
            <View className="flex-1">
                <InlineTextField
                    ref={inputRef}
                    maxFontSizeMultiplier={1.5}
                    field={{ creationId: creation.id, pageId: null, fieldName: 'title' }}
                    savedText={creation.title}
                    label={t('editor.titleLabel')}
                    placeholder={t('editor.titleLabel')}
                    className={cn(
                        'font-display',
                        creation.title.length > LONG_TITLE_LENGTH ? 'py-2.25 text-xl' : 'py-1.25 text-3xl',
                    )}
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
