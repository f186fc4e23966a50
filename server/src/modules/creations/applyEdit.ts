import { randomUUID } from 'node:crypto';

import { and, eq, notInArray } from 'drizzle-orm';

import type { AccountWrite } from '../../db/accountWrite.js';
import { type CreationRow, type PageRow, pages } from '../../db/schema/index.js';
import { ApiError, requireRecord } from '../../errors.js';
import { resolveVoiceSelection } from '../account/voiceSelection.js';
import { getSceneDescription } from '../images/scene.js';
import { classifyByTerms } from '../images/termScreening.js';
import { enqueueNarration } from '../narration/narration.service.js';
import { listPages, loadPageContext, updateCreation } from './creationRows.js';
import {
    derivePageFields,
    findPageCountError,
    getStatusAfterChange,
    type PageContext,
} from './creationRules.js';
import type { PageEdit, SaveCreationRequest } from './creations.schemas.js';

export interface Edit extends Omit<SaveCreationRequest, 'updatedAt'> {
    /** The creation that the request addressed, to which the ids in `pages` belong. */
    creationId: string;
    updatedAt: Date;
}

type PageValues = Omit<typeof pages.$inferInsert, 'ownerId' | 'creationId' | 'order'>;

/** Makes `pageValues` the pages of the creation, in that order. Omitted columns keep their stored values. */
export async function replacePages(
    { tx, ownerId }: AccountWrite,
    creationId: string,
    pageValues: PageValues[],
): Promise<void> {
    const pageIds = pageValues.map((page) => page.id);
    await tx.delete(pages).where(and(eq(pages.creationId, creationId), notInArray(pages.id, pageIds)));
    for (const [order, values] of pageValues.entries()) {
        const [row] = await tx
            .insert(pages)
            .values({ ...values, ownerId, creationId, order })
            .onConflictDoUpdate({
                target: pages.id,
                set: { ...values, order },
                setWhere: eq(pages.creationId, creationId),
            })
            .returning({ id: pages.id });
        requireRecord(row, 'page');
    }
}

/** The chat model may have set the flag, so it is kept until the scene changes, unless the outfit caused it. */
function isStillPersonalCare(storedPage: PageRow, content: Omit<PageEdit, 'id'>): boolean {
    return (
        storedPage.isPersonalCare &&
        getSceneDescription(storedPage) === getSceneDescription(content) &&
        classifyByTerms([storedPage.outfitOverride ?? '']) !== 'personal_care'
    );
}

function getPageChanges(
    { id, ...content }: PageEdit,
    storedPage: PageRow | undefined,
    context: PageContext,
): Omit<PageValues, 'id'> {
    const page = {
        ...content,
        inferredOutfit: storedPage?.inferredOutfit ?? '',
        isPersonalCare: storedPage !== undefined && isStillPersonalCare(storedPage, content),
    };
    return {
        ...content,
        ...derivePageFields(page, context),
        audioKey: storedPage?.text === content.text ? storedPage.audioKey : null,
    };
}

/** Writes `edit` to `target`, which is the addressed creation or a conflict copy of it. */
export async function applyEdit(write: AccountWrite, target: CreationRow, edit: Edit): Promise<void> {
    const storedPages = await listPages(write.tx, target.id);
    const isBeforeOutline = storedPages.length === 0 && edit.pages.length === 0;
    const pageCountError = findPageCountError(target.type, edit.pages.length);
    if (pageCountError && !isBeforeOutline) {
        throw new ApiError('invalid_page_count', pageCountError, { fieldErrors: { pages: pageCountError } });
    }

    const context = await loadPageContext(write.tx, target);
    const pageValues = edit.pages.map((pageEdit) => {
        const isCopy = target.id !== edit.creationId;
        const storedPage = storedPages.find((page) => (isCopy ? page.sourcePageId : page.id) === pageEdit.id);
        const ids = isCopy
            ? { id: storedPage?.id ?? randomUUID(), sourcePageId: pageEdit.id }
            : { id: pageEdit.id };
        return { ...ids, ...getPageChanges(pageEdit, storedPage, context) };
    });
    await replacePages(write, target.id, pageValues);

    await updateCreation(write, target.id, {
        title: edit.title,
        voiceId: await resolveVoiceSelection(write, edit.voiceId, target.voiceId),
        status: getStatusAfterChange(target.status, await listPages(write.tx, target.id)),
        editId: edit.editId,
        version: edit.version,
        updatedAt: edit.updatedAt,
    });
    await enqueueNarration(write.tx, write.user, target.id);
}
