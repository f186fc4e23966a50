import { router } from 'expo-router';

/** Goes to Home when there is no history, as after a cold start from a link. */
export function navigateBack(): void {
    if (router.canGoBack()) router.back();
    else router.replace('/');
}
