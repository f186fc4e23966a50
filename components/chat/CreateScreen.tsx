import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Skeleton, SkeletonBlock } from '@/components/feedback/Skeleton';
import { ProfileGate } from '@/components/shell/ProfileGate';
import { TabHeader } from '@/components/shell/TabHeader';
import { Screen } from '@/components/ui/Screen';
import { useSelectedProfile } from '@/hooks/profiles/useProfiles';

import { Chat } from './Chat';
import { NewChatButton } from './NewChatButton';
import { useDraftParameter } from './useDraftParameter';

export function CreateScreen(): ReactElement {
    const { t } = useTranslation();
    const selectedProfile = useSelectedProfile();
    useDraftParameter();

    // As the root view, its frame starts at the top of the window and ends at the tab bar. The padding is
    // therefore the keyboard's height less the tab bar's, with no `keyboardVerticalOffset`.
    return (
        <KeyboardAvoidingView testID="keyboard-avoiding-view" behavior="padding" style={styles.root}>
            <Screen>
                <TabHeader
                    title={t('shell.tabs.create')}
                    action={selectedProfile && <NewChatButton profileId={selectedProfile.id} />}
                />
                <ProfileGate skeleton={<ChatSkeleton />}>
                    {(profile) => <Chat profile={profile} />}
                </ProfileGate>
            </Screen>
        </KeyboardAvoidingView>
    );
}

function ChatSkeleton(): ReactElement {
    return (
        <Skeleton>
            <SkeletonBlock className="h-10" />
            <SkeletonBlock className="mt-10 size-28 self-center rounded-full" />
            <SkeletonBlock className="mb-10 h-16 w-3/4 self-center" />
            <SkeletonBlock className="h-48" />
        </Skeleton>
    );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
