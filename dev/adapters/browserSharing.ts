import type { Sharing } from '@/domain/adapters';

/** Copies a link to the clipboard and saves a file as a download. */
export function createBrowserSharing(): Sharing {
    return {
        async shareLink({ url }) {
            console.info(`Shared link: ${url}`);
            await navigator.clipboard.writeText(url).catch(() => {
                console.info('The browser denied clipboard access.');
            });
        },
        sharePdf({ uri, title }) {
            const anchor = document.createElement('a');
            anchor.href = uri;
            anchor.download = `${title}.pdf`;
            anchor.click();
            return Promise.resolve();
        },
    };
}
