import { z } from 'zod';

import {
    DEFAULT_PLAYER_SETTINGS,
    type ApprovedContent,
    type Creation,
    type PlanDay,
    type Profile,
    type Share,
    type User,
    type Voice,
    type WorldItem,
} from '@/domain/records';

// These schemas validate records that are read from the phone's storage. The fields of optional features
// have defaults, so a record that was stored without them opens offline.

const nullableString = z.string().nullable();
const defaultedString = nullableString.default(null);
const timerSecondsSchema = z.number().nullable().default(null);

export const worldItemKindSchema = z.enum(['person', 'pet', 'place', 'thing']);
export const requestedTypeSchema = z.enum(['story', 'routine', 'auto']);
export const replacedActivitySchema = z.object({ title: z.string(), imageKey: nullableString });
export const choiceOptionSchema = z.object({ id: z.string(), title: z.string(), imageKey: nullableString });

export const playerSettingsSchema = z.object({
    textSize: z.enum(['standard', 'large', 'extra_large']),
    narrationSpeed: z.enum(['slow', 'normal', 'fast']),
    narrationMode: z.enum(['automatic', 'tap']),
    dayVisibility: z.enum(['now', 'now_and_next', 'all']),
    canSkipActivities: z.boolean(),
});

export const userSchema: z.ZodType<User> = z.object({
    id: z.string(),
    email: z.string(),
    displayName: z.string(),
    tier: z.enum(['free', 'standard', 'voice']),
    freeCreationsUsed: z.number(),
    defaultVoiceId: z.string(),
    hasAcceptedDisclaimer: z.boolean(),
    hasAiConsent: z.boolean(),
    aiProviderName: z.string(),
    subscription: z
        .object({
            billingStore: z.enum(['app_store', 'google_play']),
            expiresAt: z.string(),
            isInGracePeriod: z.boolean(),
        })
        .nullable(),
    createdAt: z.string(),
});

export const profileSchema: z.ZodType<Profile> = z.object({
    id: z.string(),
    ownerId: z.string(),
    name: z.string(),
    pronouns: nullableString,
    birthYear: z.number().nullable(),
    photoKey: z.string(),
    defaultOutfit: nullableString,
    defaultVoiceId: nullableString,
    supportNotes: nullableString,
    namePronunciation: defaultedString,
    playerSettings: playerSettingsSchema.default(DEFAULT_PLAYER_SETTINGS),
    createdAt: z.string(),
    updatedAt: z.string(),
});

export const worldItemSchema: z.ZodType<WorldItem> = z.object({
    id: z.string(),
    profileId: z.string(),
    kind: worldItemKindSchema,
    label: z.string(),
    relation: nullableString,
    photoKeys: z.array(z.string()),
    createdAt: z.string(),
});

const writingHintSchema = z.object({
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
});

const pageSchema = z.object({
    id: z.string(),
    creationId: z.string(),
    order: z.number(),
    text: z.string(),
    sceneDescription: z.string(),
    outfitOverride: nullableString,
    inferredOutfit: z.string(),
    isInferredOutfitRequired: z.boolean(),
    isPersonalCare: z.boolean(),
    imageKey: nullableString,
    previousImageKey: defaultedString,
    imageState: z.enum(['pending', 'done', 'failed']),
    imageError: z.enum(['safety', 'unavailable']).nullable(),
    imageSource: z.enum(['generated', 'photo']).default('generated'),
    isImageQueued: z.boolean(),
    audioKey: nullableString,
    videoKey: defaultedString,
    timerSeconds: timerSecondsSchema,
    mentionedWorldItemIds: z.array(z.string()),
    hints: z.array(writingHintSchema).default([]),
});

const chatMessageSchema = z.object({
    id: z.string(),
    creationId: z.string(),
    role: z.enum(['user', 'assistant']),
    kind: z.enum(['text', 'question', 'outline']),
    text: z.string(),
    suggestedAnswers: z.array(z.string()),
    createdAt: z.string(),
});

export const approvedContentSchema: z.ZodType<ApprovedContent> = z.object({
    title: z.string(),
    pages: z.array(
        z.object({
            id: z.string(),
            text: z.string(),
            imageKey: z.string(),
            audioKey: nullableString,
            videoKey: defaultedString,
            timerSeconds: timerSecondsSchema,
        }),
    ),
});

export const creationSchema: z.ZodType<Creation> = z.object({
    id: z.string(),
    profileId: z.string(),
    type: z.enum(['story', 'routine']),
    requestedType: requestedTypeSchema,
    title: z.string(),
    status: z.enum(['drafting', 'generating', 'ready_for_review', 'approved', 'failed']),
    voiceId: nullableString,
    countsAgainstQuota: z.boolean(),
    version: z.number(),
    editId: z.string(),
    conflictSourceId: nullableString,
    replyState: z.enum(['idle', 'pending', 'failed']),
    pages: z.array(pageSchema),
    messages: z.array(chatMessageSchema),
    approvedContent: approvedContentSchema.nullable(),
    createdAt: z.string(),
    updatedAt: z.string(),
});

const activitySchema = z.object({
    id: z.string(),
    order: z.number(),
    title: z.string(),
    creationId: nullableString,
    imageKey: nullableString,
    time: nullableString,
    timerSeconds: timerSecondsSchema,
    state: z.enum(['locked', 'current', 'done']),
    completedAt: nullableString,
    isSkipped: z.boolean().default(false),
    isCanceled: z.boolean().default(false),
    replacedActivity: replacedActivitySchema.nullable().default(null),
    choiceOptions: z.array(choiceOptionSchema).default([]),
    chosenOptionId: defaultedString,
});

export const planDaySchema: z.ZodType<PlanDay> = z.object({
    id: z.string(),
    profileId: z.string(),
    date: z.string(),
    activities: z.array(activitySchema),
});

export const voiceSchema: z.ZodType<Voice> = z.object({
    id: z.string(),
    kind: z.enum(['stock', 'cloned']),
    name: z.string(),
    ownerId: nullableString,
    state: z.enum(['recording', 'processing', 'ready', 'failed']),
});

export const shareSchema: z.ZodType<Share> = z.object({
    id: z.string(),
    creationId: z.string(),
    token: z.string(),
    url: z.string(),
    revoked: z.boolean(),
    createdAt: z.string(),
});
