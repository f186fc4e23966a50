import Constants from 'expo-constants';
import { z } from 'zod';

const extraSchema = z.object({ apiBaseUrl: z.url() });

/** Returns the server address that `app.config.ts` read from `API_BASE_URL` at build time. */
export function getApiBaseUrl(): string {
    const result = extraSchema.safeParse(Constants.expoConfig?.extra);
    if (!result.success) {
        throw new Error('API_BASE_URL was not set to a URL when this app was built.');
    }
    return result.data.apiBaseUrl;
}
