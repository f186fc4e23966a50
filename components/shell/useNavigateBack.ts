import { router, type Href } from 'expo-router';

import { useSession } from '@/hooks/account/useSession';
import { useUser } from '@/hooks/account/useUser';

/** Returns a function that goes back or, without history, as after a launch from a link, to the start screen. */
export function useNavigateBack(): () => void {
    const isSignedIn = useSession().status === 'signed_in';
    const user = useUser();

    function getStartHref(): Href {
        if (!isSignedIn) return '/welcome';
        return user?.hasAcceptedDisclaimer ? '/' : '/consent';
    }

    return () => (router.canGoBack() ? router.back() : router.replace(getStartHref()));
}
