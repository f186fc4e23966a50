import { mapValues } from 'es-toolkit/object';

import { willUseFreeCreation } from '@/domain/account/tiers';
import { removeRecords, type AccountData } from '@/domain/accountData';
import type { ApprovedPage, ChatMessage, Creation, Page, PageEdit } from '@/domain/records';
import type { WriteOf } from '@/domain/writes/writeSchema';
import limits from '@/generated/limits.json';

export const QUEUED_IMAGE: Partial<Page> = { imageState: 'pending', imageError: null, isImageQueued: true };

/** Returns `data` unchanged when the creation does not exist. */
export function updateCreation(
    data: AccountData,
    creationId: string,
    getChanges: (creation: Creation) => Partial<Creation>,
): AccountData {
    const creation = data.creations[creationId];
    return creation ? putCreation(data, { ...creation, ...getChanges(creation) }) : data;
}

function putCreation(data: AccountData, creation: Creation): AccountData {
    return { ...data, creations: { ...data.creations, [creation.id]: creation } };
}

function createDraft({ body }: WriteOf<'sendChatMessage'>, timestamp: string): Creation {
    return {
        id: body.creationId,
        profileId: body.profileId,
        type: body.type === 'auto' ? 'story' : body.type,
        requestedType: body.type,
        title: Array.from(body.text).slice(0, limits.titleMaxLength).join(''),
        status: 'drafting',
        voiceId: null,
        countsAgainstQuota: false,
        version: 0,
        editId: body.messageId,
        conflictSourceId: null,
        replyState: 'idle',
        pages: [],
        messages: [],
        approvedContent: null,
        createdAt: timestamp,
        updatedAt: timestamp,
    };
}

export function applyChatMessage(
    data: AccountData,
    write: WriteOf<'sendChatMessage'>,
    timestamp: string,
): AccountData {
    const creation = data.creations[write.creationId] ?? createDraft(write, timestamp);
    if (creation.messages.some(({ id }) => id === write.body.messageId)) {
        return data;
    }
    const message: ChatMessage = {
        id: write.body.messageId,
        creationId: creation.id,
        role: 'user',
        kind: 'text',
        text: write.body.text,
        suggestedAnswers: [],
        createdAt: timestamp,
    };
    return putCreation(data, {
        ...creation,
        messages: [...creation.messages, message],
        replyState: 'pending',
    });
}

function applyPageEdit(creation: Creation, edit: PageEdit, order: number): Page {
    const page = creation.pages.find(({ id }) => id === edit.id);
    const hasSameText = page?.text === edit.text;
    return {
        creationId: creation.id,
        inferredOutfit: '',
        isInferredOutfitRequired: false,
        isPersonalCare: false,
        imageKey: null,
        previousImageKey: null,
        imageState: 'pending',
        imageError: null,
        imageSource: 'generated',
        isImageQueued: false,
        videoKey: null,
        timerSeconds: null,
        mentionedWorldItemIds: [],
        hints: [],
        ...page,
        ...edit,
        order,
        // Audio never plays for text that it does not match.
        audioKey: hasSameText ? page.audioKey : null,
    };
}

export function applyCreationSave(
    data: AccountData,
    { creationId, body }: WriteOf<'saveCreation'>,
): AccountData {
    if (data.creations[creationId]?.editId === body.editId) {
        return data;
    }
    return updateCreation(data, creationId, (creation) => ({
        title: body.title,
        voiceId: body.voiceId,
        editId: body.editId,
        version: body.version,
        updatedAt: body.updatedAt,
        status: creation.status === 'approved' ? 'ready_for_review' : creation.status,
        pages: body.pages.map((edit, order) => applyPageEdit(creation, edit, order)),
    }));
}

export function applyCreationDeletion(
    data: AccountData,
    { creationId }: WriteOf<'deleteCreation'>,
): AccountData {
    const isLinked = (record: { creationId: string | null }): boolean => record.creationId === creationId;
    return {
        ...data,
        creations: removeRecords(data.creations, ({ id }) => id === creationId),
        shares: removeRecords(data.shares, isLinked),
        planDays: mapValues(data.planDays, (planDay) => ({
            ...planDay,
            activities: planDay.activities.map((activity) =>
                isLinked(activity) ? { ...activity, creationId: null } : activity,
            ),
        })),
    };
}

/** Counts the creation at once, so the free-creation counter includes requests that are still queued. */
export function countAgainstQuota(data: AccountData, creationId: string): AccountData {
    const creation = data.creations[creationId];
    if (!data.user || !creation || !willUseFreeCreation(data.user, creation)) {
        return data;
    }
    const user = { ...data.user, freeCreationsUsed: data.user.freeCreationsUsed + 1 };
    return putCreation({ ...data, user }, { ...creation, countsAgainstQuota: true });
}

export function canStartGeneration(creation: Creation | undefined): boolean {
    return creation?.status === 'drafting' || creation?.status === 'failed';
}

export function applyGeneration(data: AccountData, { creationId }: WriteOf<'generateCreation'>): AccountData {
    if (!canStartGeneration(data.creations[creationId])) {
        return data;
    }
    return updateCreation(countAgainstQuota(data, creationId), creationId, ({ pages }) => ({
        status: 'generating',
        pages: pages.map((page) => (page.imageState === 'done' ? page : { ...page, ...QUEUED_IMAGE })),
    }));
}

/** Approves nothing unless the text, the pictures and the videos are still the ones that the creator reviewed. */
export function applyApproval(
    data: AccountData,
    { creationId, body }: WriteOf<'approveCreation'>,
): AccountData {
    return updateCreation(data, creationId, (creation) => {
        const pages = creation.pages.flatMap(
            ({ id, text, imageKey, audioKey, videoKey, timerSeconds }, index): ApprovedPage[] =>
                imageKey !== null && imageKey === body.imageKeys[index]
                    ? [{ id, text, imageKey, audioKey, videoKey, timerSeconds }]
                    : [],
        );
        const hasReviewedVideos =
            body.videoKeys?.every((key, index) => key === pages[index]?.videoKey) ?? true;
        const isReviewed =
            creation.editId === body.editId && pages.length === creation.pages.length && hasReviewedVideos;
        return isReviewed ? { status: 'approved', approvedContent: { title: creation.title, pages } } : {};
    });
}
