import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { getWriteSubject } from '@/domain/writes/writeSubject';
import { useFailedWrites } from '@/hooks/sync/useWriteQueue';
import { useErrorMessage } from '@/hooks/ui/useErrorMessage';

/** Lists the queued writes that the server rejected, with Discard and, unless the record is deleted, Retry. */
export function FailedWritesBanner(): ReactElement {
    const { t } = useTranslation();
    const getErrorMessage = useErrorMessage();
    const failedWrites = useFailedWrites();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    if (isSheetOpen && failedWrites.length === 0) setIsSheetOpen(false);

    return (
        <>
            {failedWrites.length > 0 && (
                <Banner
                    tone="danger"
                    icon={CircleAlert}
                    title={t('sync.failedWrites', { count: failedWrites.length })}
                    action={{ label: t('sync.review'), onPress: () => setIsSheetOpen(true) }}
                />
            )}
            <Sheet
                isOpen={isSheetOpen}
                onClose={() => setIsSheetOpen(false)}
                title={t('sync.failedWritesTitle')}
            >
                <List>
                    {failedWrites.map(({ id, write, errorCode, retry, discard }) => (
                        <View key={id} className="gap-1 py-3">
                            <Text variant="label" selectable>
                                {getWriteSubject(write) ?? t('sync.otherChange')}
                            </Text>
                            <Text variant="secondary">{getErrorMessage(errorCode)}</Text>
                            <View className="flex-row gap-3 pt-2">
                                {errorCode !== 'record_deleted' && (
                                    <Button
                                        variant="secondary"
                                        size="small"
                                        label={t('common.retry')}
                                        onPress={retry}
                                        className="flex-1"
                                    />
                                )}
                                <Button
                                    variant="danger"
                                    size="small"
                                    label={t('common.discard')}
                                    onPress={discard}
                                    className="flex-1"
                                />
                            </View>
                        </View>
                    ))}
                </List>
            </Sheet>
        </>
    );
}
