import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MediaImage } from '@/components/media/MediaImage';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import type { Page } from '@/domain/records';

import type { OpenPageSheet } from '../pageSheet';
import { PictureActions } from './PictureActions';

interface PictureSheetProps extends SheetProps {
    page: Page;
    pageLabel: string;
    openSheet: OpenPageSheet;
}

export function PictureSheet({ page, pageLabel, openSheet, ...sheetProps }: PictureSheetProps): ReactElement {
    const { t } = useTranslation();
    const isGenerated = page.imageSource === 'generated';
    return (
        <Sheet {...sheetProps} title={t('editor.page.picture', { page: pageLabel })}>
            {/* Yoga applies an aspect ratio before a maximum width, so the two are on separate views. */}
            <View className="w-full max-w-sm self-center">
                <MediaImage
                    size="full"
                    mediaKey={page.imageKey}
                    accessibilityLabel={isGenerated ? page.sceneDescription : t('editor.page.ownPhoto')}
                    className="aspect-square w-full rounded-3xl"
                />
            </View>
            <PictureActions page={page} isDraft={false} openSheet={openSheet}>
                {isGenerated && (
                    <ListRow
                        icon={Flag}
                        title={t('report.title.picture')}
                        onPress={() => openSheet(page.id, 'report')}
                    />
                )}
            </PictureActions>
        </Sheet>
    );
}
