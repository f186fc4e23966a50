import { useMutation } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FileText from 'lucide-react-native/icons/file-text';
import Printer from 'lucide-react-native/icons/printer';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { SelectionRow } from '@/components/ui/SelectionRow';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { getErrorCode } from '@/domain/errors';
import type { PaperSize } from '@/domain/paperSize';
import type { CreationType } from '@/domain/records';
import { useRegionPaperSize } from '@/hooks/sharing/useRegionPaperSize';
import { useConnection, usePendingWriteCount } from '@/hooks/sync/useSyncStatus';
import { useErrorMessage, useShowError } from '@/hooks/ui/useErrorMessage';
import { useAdapters, useFileTransfer } from '@/hooks/useServices';

const PAPER_SIZES: PaperSize[] = ['a4', 'letter'];

interface PrintSheetProps extends SheetProps {
    /** The API path that renders the PDF, without a query. */
    pdfPath: string;
    title: string;
    contentType: CreationType | 'day';
}

export function PrintSheet({ isOpen, onClose, pdfPath, title, contentType }: PrintSheetProps): ReactElement {
    const { t } = useTranslation();
    const [paperSize, setPaperSize] = useState(useRegionPaperSize());
    const isOffline = useConnection() === 'offline';
    const { sharing } = useAdapters();
    const showError = useShowError();
    const download = useMutation({ mutationFn: useFileTransfer().downloadTemporaryFile });

    function closeSheet(): void {
        // This also drops `onSuccess`, so no share sheet appears after the creator has left.
        download.reset();
        onClose();
    }

    function downloadAndSharePdf(): void {
        download.mutate(`${pdfPath}?paperSize=${paperSize}`, {
            onSuccess: (uri) => {
                closeSheet();
                sharing.sharePdf({ uri, title }).catch(showError);
            },
        });
    }

    return (
        <Sheet isOpen={isOpen} onClose={closeSheet} title={t('print.title')}>
            <Text className="-mt-2 text-muted">{t(`print.description.${contentType}`, { title })}</Text>
            <View role="radiogroup" aria-label={t('print.paperSize')}>
                <List>
                    {PAPER_SIZES.map((size) => (
                        <SelectionRow
                            key={size}
                            role="radio"
                            icon={FileText}
                            title={t(`print.${size}.name`)}
                            description={t(`print.${size}.dimensions`)}
                            isSelected={size === paperSize}
                            onPress={() => setPaperSize(size)}
                        />
                    ))}
                </List>
            </View>
            <PrintNotice isOffline={isOffline} error={download.error} />
            <Button
                icon={Printer}
                label={t('print.submit')}
                isBusy={download.isPending}
                isDisabled={isOffline}
                onPress={downloadAndSharePdf}
            />
        </Sheet>
    );
}

function PrintNotice({ isOffline, error }: { isOffline: boolean; error: Error | null }): ReactElement | null {
    const { t } = useTranslation();
    const getErrorMessage = useErrorMessage();
    const hasPendingWrites = usePendingWriteCount() > 0;

    if (isOffline) return <Banner tone="warning" icon={CloudOff} message={t('print.offline')} />;
    if (error)
        return <Banner tone="danger" icon={CircleAlert} message={getErrorMessage(getErrorCode(error))} />;
    if (hasPendingWrites)
        return <Banner tone="accent" icon={CloudUpload} message={t('print.pendingWrites')} />;
    return null;
}
