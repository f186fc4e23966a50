import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { useSetOpenChat } from '@/hooks/creations/useChat';
import { useCreation } from '@/hooks/creations/useCreations';
import { useSelectProfile } from '@/hooks/profiles/useProfiles';

type CreateParams = { creationId?: string };

/** Opens the draft that `?creationId=` names, with its profile. The parameter is cleared, so it can be sent again. */
export function useDraftParameter(): void {
    const navigation = useNavigation<NavigationProp<{ create: CreateParams }>>();
    const { creationId } = useLocalSearchParams<CreateParams>();
    const profileId = useCreation(creationId)?.profileId;
    const setOpenChat = useSetOpenChat();
    const selectProfile = useSelectProfile();

    useEffect(() => {
        if (!creationId || !profileId) return;
        setOpenChat(profileId, creationId);
        selectProfile(profileId);
        navigation.setParams({ creationId: undefined });
    }, [creationId, profileId, setOpenChat, selectProfile, navigation]);
}
