import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { DragHandle } from '@/components/ui/ReorderableList';
import { Text } from '@/components/ui/Text';
import type { CreationType, Page, Profile } from '@/domain/records';

import { InlineTextField } from '../InlineTextField';
import type { OpenPageSheet } from '../pageSheet';
import { PageBadges } from './PageBadges';
import { PageErrors } from './PageErrors';
import { PageNotes } from './PageNotes';
import { PagePicture } from './PagePicture';
import { PageQuickActions } from './PageQuickActions';

interface PageCardProps {
    page: Page;
    type: CreationType;
    profile: Profile;
    isDraft: boolean;
    openSheet: OpenPageSheet;
}

/** Takes no `creation`, which changes with every save and would render all the pages. */
export const PageCard = memo(function PageCard({
    page,
    type,
    profile,
    isDraft,
    openSheet,
}: PageCardProps): ReactElement {
    const { t } = useTranslation();
    const pageLabel = t(`editor.${type}.pageLabel`, { number: page.order + 1 });

    return (
        <Card className="gap-2.5 p-3">
            <View className="flex-row items-start gap-3">
                <PagePicture page={page} pageLabel={pageLabel} isDraft={isDraft} openSheet={openSheet} />
                <View className="flex-1 gap-0.5">
                    <View className="z-10 -mt-3 -mr-3 -mb-3.5 flex-row items-center">
                        <Text variant="caption" className="flex-1">
                            {pageLabel}
                        </Text>
                        <DragHandle />
                        <IconButton
                            icon={Ellipsis}
                            color="muted"
                            iconSize={22}
                            accessibilityLabel={t('editor.page.actions', { page: pageLabel })}
                            onPress={() => openSheet(page.id, 'actions')}
                        />
                    </View>
                    <InlineTextField
                        field={{ creationId: page.creationId, pageId: page.id, fieldName: 'text' }}
                        savedText={page.text}
                        label={t('editor.page.text', { page: pageLabel })}
                        placeholder={t('editor.page.textPlaceholder')}
                        className="font-normal text-[15px] leading-5.25"
                    />
                    <PageErrors page={page} />
                    <PageBadges page={page} pageLabel={pageLabel} profile={profile} openSheet={openSheet} />
                </View>
            </View>
            <PageNotes page={page} isDraft={isDraft} />
            <PageQuickActions page={page} profile={profile} openSheet={openSheet} />
        </Card>
    );
});
