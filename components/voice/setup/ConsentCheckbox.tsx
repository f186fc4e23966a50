import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldError } from '@/components/ui/FieldError';
import { SelectionIndicator } from '@/components/ui/SelectionRow';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

/** `missing` is unchecked after an attempt to submit. */
export type ConsentState = 'unchecked' | 'checked' | 'missing';

interface ConsentCheckboxProps {
    state: ConsentState;
    onChange: (state: ConsentState) => void;
}

export function ConsentCheckbox({ state, onChange }: ConsentCheckboxProps): ReactElement {
    const { t } = useTranslation();
    const isChecked = state === 'checked';
    return (
        <View className="gap-1">
            <Touchable
                role="checkbox"
                aria-checked={isChecked}
                onPress={() => onChange(isChecked ? 'unchecked' : 'checked')}
                className="min-h-12 flex-row gap-3"
            >
                <SelectionIndicator role="checkbox" isSelected={isChecked} />
                <Text className="flex-1 text-sm">{t('voice.consent')}</Text>
            </Touchable>
            {state === 'missing' && <FieldError message={t('voice.consentRequired')} />}
        </View>
    );
}
