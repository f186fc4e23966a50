import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { useProfile } from '@/hooks/profiles/useProfiles';

import { ProfileEditor } from './ProfileEditor';

export function ProfileEditorScreen(): ReactElement {
    const { profileId } = useLocalSearchParams<{ profileId: string }>();
    const profile = useProfile(profileId);
    if (!profile && profileId !== 'new') return <NotFoundScreen />;
    return <ProfileEditor key={profileId} profile={profile} />;
}
