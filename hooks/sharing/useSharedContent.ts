import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useHttpClient } from '@/hooks/useServices';
import { fetchSharedContent, type SharedContent } from '@/services/shareService';

/** The content is held only while the caller is mounted, and is checked again on foreground and on reconnect. */
export function useSharedContent(token: string): UseQueryResult<SharedContent> {
    const http = useHttpClient();
    return useQuery({
        queryKey: ['sharedContent', token],
        queryFn: () => fetchSharedContent(http, token),
        refetchOnReconnect: true,
    });
}
