import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';

import {
    createLineSchema,
    createTextSchema,
    idInput,
    idParamsSchema,
    idSchema,
    mapBlankToNull,
    nameSchema,
    outfitSchema,
    timestampSchema,
} from '../../commonSchemas.js';
import { describeJsonResponse, describeRequest } from '../../http/openapi.js';
import { limits } from '../../limits.js';

const playerSettingsSchema = z
    .object({
        textSize: z.enum(['standard', 'large', 'extra_large']),
        narrationSpeed: z.enum(['slow', 'normal', 'fast']),
        narrationMode: z.enum(['automatic', 'tap']),
        dayVisibility: z.enum(['now', 'now_and_next', 'all']),
        canSkipActivities: z.boolean(),
    })
    .meta({ id: 'PlayerSettings' });
export type PlayerSettings = z.infer<typeof playerSettingsSchema>;

export const profileSchema = z
    .object({
        id: idSchema,
        ownerId: idSchema,
        name: z.string(),
        pronouns: z.string().nullable(),
        birthYear: z.int().nullable(),
        photoKey: idSchema,
        defaultOutfit: z.string().nullable(),
        defaultVoiceId: idSchema.nullable(),
        supportNotes: z.string().nullable(),
        namePronunciation: z.string().nullable(),
        playerSettings: playerSettingsSchema,
        createdAt: timestampSchema,
        updatedAt: timestampSchema,
    })
    .meta({ id: 'Profile' });
export type Profile = z.infer<typeof profileSchema>;

const worldItemKindSchema = z.enum(['person', 'pet', 'place', 'thing']).meta({ id: 'WorldItemKind' });

export const worldItemSchema = z
    .object({
        id: idSchema,
        profileId: idSchema,
        kind: worldItemKindSchema,
        label: z.string(),
        relation: z.string().nullable(),
        photoKeys: z.array(idSchema),
        createdAt: timestampSchema,
    })
    .meta({ id: 'WorldItem' });
export type WorldItem = z.infer<typeof worldItemSchema>;

const birthYearSchema = z
    .int()
    .min(limits.birthYearMin)
    .refine((year) => year <= new Date().getUTCFullYear(), 'birthYear must not be in the future');

export const saveProfileInput = {
    params: idParamsSchema,
    body: z
        .object({
            name: nameSchema,
            photoKey: idSchema,
            pronouns: mapBlankToNull(createLineSchema(limits.pronounsMaxLength)).optional(),
            birthYear: birthYearSchema.nullish(),
            defaultOutfit: outfitSchema.optional(),
            defaultVoiceId: idSchema.nullish(),
            supportNotes: mapBlankToNull(createTextSchema(limits.supportNotesMaxLength)).optional(),
            namePronunciation: mapBlankToNull(createLineSchema(limits.namePronunciationMaxLength)).optional(),
            playerSettings: playerSettingsSchema.optional(),
        })
        .meta({ id: 'SaveProfileRequest' }),
};
export type SaveProfileRequest = z.infer<typeof saveProfileInput.body>;

export const saveWorldItemInput = {
    params: idParamsSchema,
    body: z
        .object({
            profileId: idSchema,
            kind: worldItemKindSchema,
            label: createLineSchema(limits.labelMaxLength).min(1),
            photoKeys: z
                .array(idSchema)
                .min(limits.worldItemPhotoMinCount)
                .max(limits.worldItemPhotoMaxCount),
            relation: mapBlankToNull(createLineSchema(limits.relationMaxLength)).optional(),
        })
        .meta({ id: 'SaveWorldItemRequest' }),
};
export type SaveWorldItemRequest = z.infer<typeof saveWorldItemInput.body>;

export const profilePaths: RouteConfig[] = [
    {
        method: 'put',
        path: '/profiles/{id}',
        summary: 'Create or update a profile',
        description:
            'An omitted field keeps its value. Fails with 400 `profile_limit_exceeded` or 410 `record_deleted`.',
        request: describeRequest(saveProfileInput),
        responses: { 200: describeJsonResponse('The saved profile.', profileSchema) },
    },
    {
        method: 'delete',
        path: '/profiles/{id}',
        summary: 'Delete a profile with its world items, creations and plans',
        request: describeRequest(idInput),
        responses: { 204: { description: 'The profile is deleted.' } },
    },
    {
        method: 'put',
        path: '/world-items/{id}',
        summary: 'Create or update a world item',
        description:
            'An omitted field keeps its value. Fails with 400 `world_item_limit_exceeded` or 410 `record_deleted`.',
        request: describeRequest(saveWorldItemInput),
        responses: { 200: describeJsonResponse('The saved world item.', worldItemSchema) },
    },
    {
        method: 'delete',
        path: '/world-items/{id}',
        summary: 'Delete a world item',
        request: describeRequest(idInput),
        responses: { 204: { description: 'The world item is deleted.' } },
    },
];
