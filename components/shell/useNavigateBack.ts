import { router, type Href } from 'expo-router';

import { useSession } from '@/hooks/account/useSession';
import { useUser } from '@/hooks/account/useUser';

/** `navigateBack` for a screen that may be open without an account, when a route guard hides Home. */
export function useNavigateBack(): () => void {
    const isSignedIn = useSession().status === 'signed_in';
    const user = useUser();

    function getStartHref(): Href {
        if (!isSignedIn) return '/welcome';
        return user?.hasAcceptedDisclaimer ? '/' : '/consent';
    }

    return () => (router.canGoBack() ? router.back() : router.replace(getStartHref()));
}
