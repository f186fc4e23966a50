import type { AxiosInstance } from 'axios';
import { randomUUID } from 'expo-crypto';

import type { ApiSchemas, Share } from '@/domain/records';

export type SharedContent = ApiSchemas['SharedContent'];

export async function createShare(http: AxiosInstance, creationId: string): Promise<Share> {
    const body: ApiSchemas['CreateShareRequest'] = { id: randomUUID(), creationId };
    return (await http.post<Share>('/shares', body)).data;
}

export async function revokeShare(http: AxiosInstance, shareId: string): Promise<void> {
    await http.delete(`/shares/${shareId}`);
}

/** `token` comes from a link, so it must not be able to add path segments. */
export function getSharedPath(token: string): string {
    return `/shared/${encodeURIComponent(token)}`;
}

export async function fetchSharedContent(http: AxiosInstance, token: string): Promise<SharedContent> {
    return (await http.get<SharedContent>(getSharedPath(token))).data;
}
