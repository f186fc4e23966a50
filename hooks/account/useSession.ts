import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '@/hooks/useServices';
import type { AuthService } from '@/services/authService';
import { getSessionStatus, type SessionState, type SessionStatus } from '@/stores/sessionStore';

interface Session {
    status: SessionStatus;
    /** The address of the account whose data is on the phone, also while the session is expired. */
    email: string | null;
    wasAccountDeleted: boolean;
}

function selectSession(state: SessionState): Session {
    return {
        status: getSessionStatus(state),
        email: state.owner?.email ?? null,
        wasAccountDeleted: state.wasAccountDeleted,
    };
}

export function useSession(): Session {
    return useStore(useServices().stores.session, useShallow(selectSession));
}

export function useAuthActions(): AuthService {
    return useServices().auth;
}
