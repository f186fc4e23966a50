import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState, type ReactElement } from 'react';
import { BackHandler, Platform, View } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { hasNarration } from '@/domain/account/tiers';
import { useTier } from '@/hooks/account/useUser';
import { useProfile } from '@/hooks/profiles/useProfiles';
import { usePersistedState, usePersistedStore } from '@/hooks/usePersistedStore';
import { playerProgressStore, playerStore } from '@/stores/playerStore';

import { BreakButton } from './BreakButton';
import { Gate } from './gate/Gate';
import { PlaybackProvider } from './PlaybackProvider';
import { PlayerContent } from './PlayerContent';
import { PlayerErrorBoundary } from './PlayerErrorBoundary';

/** Player mode is the only screen in the history, so an unhandled Back would close the app. */
function useBlockAndroidBack(): void {
    useEffect(() => {
        if (Platform.OS !== 'android') return undefined;
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
        return () => subscription.remove();
    }, []);
}

export function PlayerScreen(): ReactElement {
    const session = usePersistedState(playerStore, (state) => state.session);
    const progressStore = usePersistedStore(playerProgressStore);
    const profile = useProfile(session?.target.profileId);
    const canPlayStoredAudio = hasNarration(useTier());
    // `PlayerContent` keeps its content while it is mounted, and a replay must load a newer approval.
    const [replayCount, setReplayCount] = useState(0);
    // Android rejects the deactivation once its activity has been destroyed.
    useKeepAwake('player-mode', { suppressDeactivateWarnings: true });
    useBlockAndroidBack();

    return (
        <PlaybackProvider
            isPlayerMode
            profile={profile}
            canPlayStoredAudio={canPlayStoredAudio}
            progressStore={progressStore}
        >
            <Screen>
                {session && (
                    <View className="flex-1">
                        <BreakButton />
                        <PlayerErrorBoundary session={session}>
                            <PlayerContent
                                key={replayCount}
                                session={session}
                                onReplay={() => setReplayCount(replayCount + 1)}
                            />
                        </PlayerErrorBoundary>
                        <Gate />
                    </View>
                )}
            </Screen>
        </PlaybackProvider>
    );
}
