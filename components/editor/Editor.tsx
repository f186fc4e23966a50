import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useAnimatedRef } from 'react-native-reanimated';

import { StackHeader } from '@/components/shell/Header';
import { ConnectionBanner } from '@/components/sync/ConnectionBanner';
import { FailedWritesBanner } from '@/components/sync/FailedWritesBanner';
import { Chip } from '@/components/ui/Chip';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { Creation, Profile } from '@/domain/records';
import { useAutosave, useSaveUnsavedTexts } from '@/hooks/creations/useUnsavedText';
import { useShowError } from '@/hooks/ui/useErrorMessage';

import { CreationSettings } from './CreationSettings';
import { EditorFooter } from './EditorFooter';
import { EditorNotices } from './EditorNotices';
import { GenerationProgress } from './GenerationProgress';
import { PageList } from './PageList';
import { TitleField } from './TitleField';

export function Editor({ creation, profile }: { creation: Creation; profile: Profile }): ReactElement {
    const { t } = useTranslation();
    const scrollViewRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
    const saveUnsavedTexts = useSaveUnsavedTexts(creation.id);
    const showError = useShowError();
    useAutosave(creation.id);

    const isGenerating = creation.status === 'generating';
    const hasPictures = !isGenerating && creation.pages.some((page) => page.imageKey !== null);

    async function openPreview(): Promise<void> {
        Keyboard.dismiss();
        await saveUnsavedTexts();
        router.push(`/creations/${creation.id}?preview=true`);
    }

    return (
        <Screen>
            <StackHeader
                title={t('editor.title')}
                trailing={
                    hasPictures && (
                        <Chip
                            icon={Eye}
                            label={t('editor.preview')}
                            onPress={() => openPreview().catch(showError)}
                        />
                    )
                }
            >
                <ConnectionBanner />
                <FailedWritesBanner />
            </StackHeader>
            <ScreenScrollView ref={scrollViewRef} hasBottomInset={isGenerating} className="gap-2 pt-0">
                <View className="short:flex-row short:items-start short:gap-3">
                    <TitleField creation={creation} />
                    {!isGenerating && <CreationSettings creation={creation} profile={profile} />}
                </View>
                <EditorNotices creation={creation} profile={profile} />
                {isGenerating ? (
                    <GenerationProgress pages={creation.pages} />
                ) : (
                    <Text variant="caption" className="short:hidden">
                        {t('editor.editingTip')}
                    </Text>
                )}
                <PageList creation={creation} profile={profile} scrollViewRef={scrollViewRef} />
            </ScreenScrollView>
            {!isGenerating && <EditorFooter creation={creation} />}
        </Screen>
    );
}
