import type { AccountData } from '@/domain/accountData';
import type { Creation, Page } from '@/domain/records';
import { countAgainstQuota, QUEUED_IMAGE, updateCreation } from '@/domain/writes/applyCreationWrites';
import type { Write } from '@/domain/writes/writeSchema';

type PageWrite = Extract<Write, { pageId: string }>;

const FINISHED_IMAGE: Partial<Page> = { imageState: 'done', imageError: null, isImageQueued: false };

function getPageChanges(page: Page, write: PageWrite): Partial<Page> {
    switch (write.type) {
        case 'requestPageImage':
            return QUEUED_IMAGE;
        case 'setPagePhoto':
            return page.imageKey === write.body.imageKey
                ? {}
                : { ...FINISHED_IMAGE, ...write.body, imageSource: 'photo', previousImageKey: page.imageKey };
        case 'setPageVideo':
            return write.body;
        case 'undoPageImage':
            return { ...FINISHED_IMAGE, imageKey: write.restoredImageKey, previousImageKey: null };
    }
}

export function applyPageWrite(data: AccountData, write: PageWrite): AccountData {
    const countedData = write.type === 'requestPageImage' ? countAgainstQuota(data, write.creationId) : data;
    return updateCreation(countedData, write.creationId, ({ status, pages }): Partial<Creation> => ({
        status: status === 'approved' ? 'ready_for_review' : status,
        pages: pages.map((page) =>
            page.id === write.pageId ? { ...page, ...getPageChanges(page, write) } : page,
        ),
    }));
}
