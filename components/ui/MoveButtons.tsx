import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './Button';

interface MoveButtonsProps {
    index: number;
    itemCount: number;
    onMove: (targetIndex: number) => void;
}

export function MoveButtons({ index, itemCount, onMove }: MoveButtonsProps): ReactElement {
    const { t } = useTranslation();
    return (
        <View className="flex-row flex-wrap gap-2">
            <Button
                variant="secondary"
                size="small"
                icon={ArrowUp}
                label={t('common.moveUp')}
                isDisabled={index === 0}
                onPress={() => onMove(index - 1)}
                className="grow"
            />
            <Button
                variant="secondary"
                size="small"
                icon={ArrowDown}
                label={t('common.moveDown')}
                isDisabled={index === itemCount - 1}
                onPress={() => onMove(index + 1)}
                className="grow"
            />
        </View>
    );
}
