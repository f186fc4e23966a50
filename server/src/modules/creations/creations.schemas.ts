import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';

import {
    createTextSchema,
    hasUniqueIds,
    idInput,
    idParamsSchema,
    idSchema,
    outfitSchema,
    timerSecondsSchema,
    timestampSchema,
    titleSchema,
} from '../../commonSchemas.js';
import { describeJsonResponse, describeRequest } from '../../http/openapi.js';
import { limits } from '../../limits.js';
import { chatMessageSchema, requestedTypeSchema } from '../chat/chat.schemas.js';

// Leaves room to increment `version` within a 32-bit column.
const MAX_VERSION = 1_000_000_000;

export const creationTypeSchema = z.enum(['story', 'routine']).meta({ id: 'CreationType' });
export type CreationType = z.infer<typeof creationTypeSchema>;

const creationStatusSchema = z
    .enum(['drafting', 'generating', 'ready_for_review', 'approved', 'failed'])
    .meta({ id: 'CreationStatus' });

const writingHintSchema = z
    .object({
        code: z.enum([
            'judging_word',
            'second_person',
            'absolute_word',
            'promised_feeling',
            'masking_demand',
            'long_sentence',
            'multiple_actions',
        ]),
        excerpt: z.string(),
    })
    .meta({ id: 'WritingHint' });
export type WritingHint = z.infer<typeof writingHintSchema>;

const pageSchema = z
    .object({
        id: idSchema,
        creationId: idSchema,
        order: z.int(),
        text: z.string(),
        sceneDescription: z.string(),
        outfitOverride: z.string().nullable(),
        inferredOutfit: z.string(),
        isInferredOutfitRequired: z.boolean().describe('The setting needs `inferredOutfit`.'),
        isPersonalCare: z.boolean().describe('The picture shows objects only.'),
        imageKey: idSchema.nullable(),
        previousImageKey: idSchema.nullable(),
        imageState: z.enum(['pending', 'done', 'failed']),
        imageError: z.enum(['safety', 'unavailable']).nullable(),
        imageSource: z.enum(['generated', 'photo']),
        isImageQueued: z.boolean().describe('An image job is outstanding.'),
        audioKey: idSchema.nullable(),
        videoKey: idSchema.nullable(),
        timerSeconds: z.int().nullable(),
        mentionedWorldItemIds: z.array(idSchema),
        hints: z.array(writingHintSchema),
    })
    .meta({ id: 'Page' });
export type Page = z.infer<typeof pageSchema>;

export const approvedPageSchema = z
    .object({
        id: idSchema,
        text: z.string(),
        imageKey: idSchema,
        audioKey: idSchema.nullable(),
        videoKey: idSchema.nullable(),
        timerSeconds: z.int().nullable(),
    })
    .meta({ id: 'ApprovedPage' });
export type ApprovedPage = z.infer<typeof approvedPageSchema>;

const approvedContentSchema = z
    .object({ title: z.string(), pages: z.array(approvedPageSchema) })
    .meta({ id: 'ApprovedContent' });
export type ApprovedContent = z.infer<typeof approvedContentSchema>;

export const creationSchema = z
    .object({
        id: idSchema,
        profileId: idSchema,
        type: creationTypeSchema,
        requestedType: requestedTypeSchema,
        title: z.string(),
        status: creationStatusSchema,
        voiceId: idSchema.nullable().describe('Null inherits the voice of the profile, then of the account.'),
        countsAgainstQuota: z.boolean(),
        version: z.int(),
        editId: idSchema,
        conflictSourceId: idSchema.nullable().describe('The creation that this conflict copy lost against.'),
        replyState: z.enum(['idle', 'pending', 'failed']),
        pages: z.array(pageSchema),
        messages: z.array(chatMessageSchema),
        approvedContent: z.union([approvedContentSchema, z.null()]),
        createdAt: timestampSchema,
        updatedAt: timestampSchema,
    })
    .meta({ id: 'Creation' });
export type Creation = z.infer<typeof creationSchema>;

const pageEditSchema = z
    .object({
        id: idSchema,
        text: createTextSchema(limits.pageTextMaxLength),
        sceneDescription: createTextSchema(limits.sceneDescriptionMaxLength),
        outfitOverride: outfitSchema,
        timerSeconds: timerSecondsSchema.nullish(),
    })
    .meta({ id: 'PageEdit' });
export type PageEdit = z.infer<typeof pageEditSchema>;

export const saveCreationInput = {
    params: idParamsSchema,
    body: z
        .object({
            editId: idSchema,
            baseEditId: idSchema,
            version: z.int().min(1).max(MAX_VERSION),
            updatedAt: timestampSchema,
            title: titleSchema,
            voiceId: idSchema.nullable(),
            pages: z
                .array(pageEditSchema)
                .max(limits.routineStepMaxCount)
                .refine(hasUniqueIds, 'Page ids must be unique'),
        })
        .meta({ id: 'SaveCreationRequest' }),
};
export type SaveCreationRequest = z.infer<typeof saveCreationInput.body>;

const saveCreationResponseSchema = z
    .object({ creation: creationSchema, conflictCopy: z.union([creationSchema, z.null()]) })
    .meta({ id: 'SaveCreationResponse' });
export type SaveCreationResponse = z.infer<typeof saveCreationResponseSchema>;

export const approveCreationInput = {
    params: idParamsSchema,
    body: z
        .object({
            editId: idSchema,
            imageKeys: z
                .array(idSchema.nullable())
                .max(limits.routineStepMaxCount)
                .describe('The `imageKey` of each page as the creator saw it, in page order.'),
            videoKeys: z
                .array(idSchema.nullable())
                .max(limits.routineStepMaxCount)
                .optional()
                .describe('The same for `videoKey`.'),
        })
        .meta({ id: 'ApproveCreationRequest' }),
};
export type ApproveCreationRequest = z.infer<typeof approveCreationInput.body>;

export const duplicateCreationInput = {
    params: idParamsSchema,
    body: z.object({ id: idSchema.describe('The id of the copy.') }).meta({ id: 'DuplicateCreationRequest' }),
};

export const creationPaths: RouteConfig[] = [
    {
        method: 'put',
        path: '/creations/{id}',
        summary: 'Save an edit',
        description:
            'An edit whose `baseEditId` is not the stored `editId` is a conflict. The higher `version` wins, ' +
            'then the later `updatedAt`, and the losing edit becomes `conflictCopy`.',
        request: describeRequest(saveCreationInput),
        responses: { 200: describeJsonResponse('The result of the edit.', saveCreationResponseSchema) },
    },
    {
        method: 'delete',
        path: '/creations/{id}',
        summary: 'Delete a creation with its shares',
        request: describeRequest(idInput),
        responses: { 204: { description: 'The creation is deleted.' } },
    },
    {
        method: 'post',
        path: '/creations/{id}/approve',
        summary: 'Approve the current content',
        description: 'Fails with 409 `stale_edit` or 422 `pages_incomplete`.',
        request: describeRequest(approveCreationInput),
        responses: { 200: describeJsonResponse('The approved creation.', creationSchema) },
    },
    {
        method: 'post',
        path: '/creations/{id}/duplicate',
        summary: 'Copy a creation',
        request: describeRequest(duplicateCreationInput),
        responses: { 201: describeJsonResponse('The copy, with new page ids.', creationSchema) },
    },
];
