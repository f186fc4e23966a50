import type { DownloadRequest, MediaFileStorage } from '@/domain/adapters';
import { getErrorStatus } from '@/domain/errors';
import { isPublicPath, type ApiClient } from '@/services/apiClient';

interface UploadOptions {
    fields?: Record<string, string>;
    headers?: Record<string, string>;
    /** In milliseconds; replaces the client's default. */
    timeout?: number;
}

export interface FileTransfer {
    /** Posts the local file at `fileUri` as the multipart field `file`, and resolves with the response body. */
    uploadFile: <Body>(path: string, fileUri: string, options?: UploadOptions) => Promise<Body>;
    /** Stores the response permanently, and resolves with its file name. */
    downloadFile: (path: string, baseName: string) => Promise<string>;
    /** Resolves with the local URI of a temporary copy of the response. */
    downloadTemporaryFile: (path: string) => Promise<string>;
}

export function createFileTransfer(api: ApiClient, mediaFileStorage: MediaFileStorage): FileTransfer {
    /** Downloads stream to disk natively, past the interceptors of `api.http`. */
    async function runDownload(
        path: string,
        sendRequest: (request: DownloadRequest) => Promise<string>,
    ): Promise<string> {
        const url = api.http.getUri({ url: path });
        if (isPublicPath(path)) {
            return sendRequest({ url, headers: {} });
        }
        const downloadWithToken = (token: string): Promise<string> =>
            sendRequest({ url, headers: { Authorization: `Bearer ${token}` } });
        const accessToken = api.getAccessToken();
        try {
            return await downloadWithToken(accessToken);
        } catch (error) {
            if (getErrorStatus(error) !== 401) {
                throw error;
            }
            await api.renewAccessToken(accessToken);
            return downloadWithToken(api.getAccessToken());
        }
    }

    return {
        async uploadFile<Body>(
            path: string,
            fileUri: string,
            { fields = {}, ...config }: UploadOptions = {},
        ) {
            const form = new FormData();
            for (const [name, value] of Object.entries(fields)) {
                form.append(name, value);
            }
            await mediaFileStorage.appendFile(form, fileUri);
            const { data } = await api.http.postForm<Body>(path, form, config);
            return data;
        },
        downloadFile: (path, baseName) =>
            runDownload(path, (request) => mediaFileStorage.downloadFile(request, baseName)),
        downloadTemporaryFile: (path) => runDownload(path, mediaFileStorage.downloadTemporaryFile),
    };
}
