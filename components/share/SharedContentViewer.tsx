import { openURL } from 'expo-linking';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContentViewer } from '@/components/player/ContentViewer';
import { useNavigateBack } from '@/components/shell/useNavigateBack';
import { IconButton } from '@/components/ui/IconButton';
import { useRegionPaperSize } from '@/hooks/sharing/useRegionPaperSize';
import { useShowError } from '@/hooks/ui/useErrorMessage';
import { useHttpClient } from '@/hooks/useServices';
import { getSharedPath, type SharedContent } from '@/services/shareService';

/** The media streams and the PDF opens in the browser, so the app stores no file that outlives a revocation. */
export function SharedContentViewer({
    token,
    content,
}: {
    token: string;
    content: SharedContent;
}): ReactElement {
    const { t } = useTranslation();
    const navigateBack = useNavigateBack();
    const showError = useShowError();
    const paperSize = useRegionPaperSize();
    const sharedUrl = useHttpClient().getUri({ url: getSharedPath(token) });
    return (
        <ContentViewer
            content={content}
            resolveMediaUri={(key) => `${sharedUrl}/media/${key}`}
            onClose={navigateBack}
            actions={
                <IconButton
                    icon={Printer}
                    iconSize={22}
                    accessibilityLabel={t('print.title')}
                    onPress={() => openURL(`${sharedUrl}/pdf?paperSize=${paperSize}`).catch(showError)}
                    className="-mr-3"
                />
            }
        />
    );
}
