import { range } from 'es-toolkit/math';
import { cn } from 'heroui-native/utils';
import Delete from 'lucide-react-native/icons/delete';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { PIN_LENGTH } from '@/hooks/player/usePlayerPin';

const KEYS = [...'1234567890'];

interface PinPadProps {
    digits: string;
    onChange: (digits: string) => void;
}

export function PinPad({ digits, onChange }: PinPadProps): ReactElement {
    const { t } = useTranslation();
    return (
        <View className="w-64 gap-5 self-center">
            <View
                accessible
                role="img"
                aria-label={t('player.pin.progress', { entered: digits.length, total: PIN_LENGTH })}
                className="flex-row justify-center gap-4"
            >
                {range(PIN_LENGTH).map((index) => (
                    <View
                        key={index}
                        className={cn(
                            'size-4 rounded-full border-2',
                            index < digits.length ? 'border-accent bg-accent' : 'border-field-border',
                        )}
                    />
                ))}
            </View>
            <View className="flex-row flex-wrap justify-end gap-2">
                {KEYS.map((digit) => (
                    <Touchable
                        key={digit}
                        onPress={() => onChange(digits + digit)}
                        className="h-16 w-20 items-center justify-center rounded-3xl bg-surface-muted"
                    >
                        <Text maxFontSizeMultiplier={1.5} className="font-medium text-2xl">
                            {digit}
                        </Text>
                    </Touchable>
                ))}
                <IconButton
                    icon={Delete}
                    color="muted"
                    accessibilityLabel={t('player.pin.deleteDigit')}
                    onPress={() => onChange(digits.slice(0, -1))}
                    className="h-16 w-20"
                />
            </View>
        </View>
    );
}
