import { z } from 'zod';

import type { ApiSchemas } from '@/domain/records';
import {
    choiceOptionSchema,
    playerSettingsSchema,
    replacedActivitySchema,
    requestedTypeSchema,
    worldItemKindSchema,
} from '@/domain/recordSchemas';

type BodySchema<Name extends keyof ApiSchemas> = z.ZodType<ApiSchemas[Name]>;

const nullishString = z.string().nullish();

const accountBody: BodySchema<'UpdateAccountRequest'> = z.object({
    displayName: z.string().optional(),
    defaultVoiceId: z.string().optional(),
    hasAcceptedDisclaimer: z.boolean().optional(),
    hasAiConsent: z.boolean().optional(),
});

const profileBody: BodySchema<'SaveProfileRequest'> = z.object({
    name: z.string(),
    photoKey: z.string(),
    pronouns: nullishString,
    birthYear: z.number().nullish(),
    defaultOutfit: nullishString,
    defaultVoiceId: nullishString,
    supportNotes: nullishString,
    namePronunciation: nullishString,
    playerSettings: playerSettingsSchema.optional(),
});

const worldItemBody: BodySchema<'SaveWorldItemRequest'> = z.object({
    profileId: z.string(),
    kind: worldItemKindSchema,
    label: z.string(),
    photoKeys: z.array(z.string()),
    relation: nullishString,
});

const chatMessageBody: BodySchema<'SendChatMessageRequest'> = z.object({
    creationId: z.string(),
    messageId: z.string(),
    profileId: z.string(),
    type: requestedTypeSchema,
    text: z.string(),
    shouldSkipQuestions: z.boolean().optional(),
});

const creationBody: BodySchema<'SaveCreationRequest'> = z.object({
    editId: z.string(),
    baseEditId: z.string(),
    version: z.number(),
    updatedAt: z.string(),
    title: z.string(),
    voiceId: z.string().nullable(),
    pages: z.array(
        z.object({
            id: z.string(),
            text: z.string(),
            sceneDescription: z.string(),
            outfitOverride: z.string().nullable(),
            timerSeconds: z.number().nullish(),
        }),
    ),
});

const approvalBody: BodySchema<'ApproveCreationRequest'> = z.object({
    editId: z.string(),
    imageKeys: z.array(z.string().nullable()),
    videoKeys: z.array(z.string().nullable()).optional(),
});

const duplicateBody: BodySchema<'DuplicateCreationRequest'> = z.object({ id: z.string() });
const photoBody: BodySchema<'SetPagePhotoRequest'> = z.object({ imageKey: z.string() });
const videoBody: BodySchema<'SetPageVideoRequest'> = z.object({ videoKey: z.string().nullable() });

const creationRef = { creationId: z.string() };
const pageRef = { ...creationRef, pageId: z.string() };
const planDayRef = { profileId: z.string(), date: z.string() };
const activityRef = { ...planDayRef, activityId: z.string() };

const activityContent = z.object({
    title: z.string(),
    creationId: nullishString,
    imageKey: nullishString,
    time: nullishString,
    timerSeconds: z.number().nullish(),
    isCanceled: z.boolean().optional(),
    replacedActivity: replacedActivitySchema.nullish(),
    choiceOptions: z.array(choiceOptionSchema).optional(),
});

const completionBody: BodySchema<'SetActivityCompletionRequest'> = z.object({
    completedAt: z.string().nullable(),
    isSkipped: z.boolean().optional(),
});

const choiceBody: BodySchema<'SetActivityChoiceRequest'> = z.object({
    chosenOptionId: z.string().nullable(),
});
const orderBody: BodySchema<'ReorderActivitiesRequest'> = z.object({ activityIds: z.array(z.string()) });

const activitiesBody: BodySchema<'AddActivitiesRequest'> = z.object({
    activities: z.array(activityContent.extend({ id: z.string() })),
    replacedActivityIds: z.array(z.string()),
});

const reportBody: BodySchema<'CreateReportRequest'> = z.object({
    id: z.string(),
    creationId: z.string(),
    messageId: nullishString,
    pageId: nullishString,
    reason: z.enum(['inappropriate', 'inaccurate', 'other']),
    comment: nullishString,
});

export const writeSchema = z.discriminatedUnion('type', [
    z.object({ type: z.literal('updateAccount'), body: accountBody }),
    z.object({ type: z.literal('uploadMedia'), mediaKey: z.string() }),
    z.object({ type: z.literal('saveProfile'), profileId: z.string(), body: profileBody }),
    z.object({ type: z.literal('deleteProfile'), profileId: z.string() }),
    z.object({ type: z.literal('saveWorldItem'), worldItemId: z.string(), body: worldItemBody }),
    z.object({ type: z.literal('deleteWorldItem'), worldItemId: z.string() }),
    z.object({ type: z.literal('sendChatMessage'), ...creationRef, body: chatMessageBody }),
    z.object({ type: z.literal('retryReply'), ...creationRef }),
    z.object({ type: z.literal('saveCreation'), ...creationRef, body: creationBody }),
    z.object({ type: z.literal('deleteCreation'), ...creationRef }),
    z.object({ type: z.literal('generateCreation'), ...creationRef }),
    z.object({ type: z.literal('approveCreation'), ...creationRef, body: approvalBody }),
    z.object({ type: z.literal('duplicateCreation'), ...creationRef, body: duplicateBody }),
    z.object({ type: z.literal('requestPageImage'), ...pageRef }),
    z.object({ type: z.literal('setPagePhoto'), ...pageRef, body: photoBody }),
    z.object({ type: z.literal('setPageVideo'), ...pageRef, body: videoBody }),
    z.object({ type: z.literal('undoPageImage'), ...pageRef, restoredImageKey: z.string() }),
    z.object({ type: z.literal('saveActivity'), ...activityRef, content: activityContent }),
    z.object({ type: z.literal('deleteActivity'), ...activityRef }),
    z.object({ type: z.literal('setActivityCompletion'), ...activityRef, body: completionBody }),
    z.object({ type: z.literal('setActivityChoice'), ...activityRef, body: choiceBody }),
    z.object({ type: z.literal('reorderActivities'), ...planDayRef, body: orderBody }),
    z.object({ type: z.literal('resetPlanDay'), ...planDayRef }),
    z.object({ type: z.literal('addActivities'), ...planDayRef, body: activitiesBody }),
    z.object({ type: z.literal('applyVoice'), voiceId: z.string() }),
    z.object({ type: z.literal('deleteVoice'), voiceId: z.string() }),
    z.object({ type: z.literal('createReport'), body: reportBody }),
]);

/** One change to the account, as it is queued, applied locally and sent. */
export type Write = z.infer<typeof writeSchema>;

export type WriteOf<Type extends Write['type']> = Extract<Write, { type: Type }>;
