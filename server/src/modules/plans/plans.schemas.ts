import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';

import {
    dateSchema,
    hasUniqueIds,
    idInput,
    idParamsSchema,
    idSchema,
    timerSecondsSchema,
    timestampSchema,
    titleSchema,
} from '../../commonSchemas.js';
import { describeJsonResponse, describeRequest } from '../../http/openapi.js';
import { limits } from '../../limits.js';

const timeSchema = z.iso.time({ precision: -1 }).describe('Local wall-clock time, HH:mm.');

const choiceOptionSchema = z
    .object({ id: idSchema, title: titleSchema, imageKey: idSchema.nullable() })
    .meta({ id: 'ChoiceOption' });
export type ChoiceOption = z.infer<typeof choiceOptionSchema>;

const replacedActivitySchema = z
    .object({ title: titleSchema, imageKey: idSchema.nullable() })
    .meta({ id: 'ReplacedActivity' });
export type ReplacedActivity = z.infer<typeof replacedActivitySchema>;

const activitySchema = z
    .object({
        id: idSchema,
        order: z.int(),
        title: z.string(),
        creationId: idSchema.nullable(),
        imageKey: idSchema.nullable(),
        time: timeSchema.nullable(),
        timerSeconds: z.int().nullable(),
        state: z.enum(['locked', 'current', 'done']),
        completedAt: timestampSchema.nullable(),
        isSkipped: z.boolean().describe('Answered with "Not now"; `completedAt` is set too.'),
        isCanceled: z.boolean(),
        replacedActivity: z.union([replacedActivitySchema, z.null()]),
        choiceOptions: z.array(choiceOptionSchema),
        chosenOptionId: idSchema.nullable(),
    })
    .meta({ id: 'Activity' });
export type Activity = z.infer<typeof activitySchema>;

export const planDaySchema = z
    .object({ id: idSchema, profileId: idSchema, date: dateSchema, activities: z.array(activitySchema) })
    .meta({ id: 'PlanDay' });
export type PlanDay = z.infer<typeof planDaySchema>;

const choiceOptionsSchema = z
    .array(choiceOptionSchema)
    .max(limits.choiceOptionMaxCount)
    .refine(hasUniqueIds, 'Option ids must be unique')
    .refine(
        (options) => options.length === 0 || options.length >= limits.choiceOptionMinCount,
        `A choice must have at least ${limits.choiceOptionMinCount} options`,
    );

const activityContentSchema = z.object({
    title: titleSchema,
    creationId: idSchema.nullish(),
    imageKey: idSchema.nullish(),
    time: timeSchema.nullish(),
    timerSeconds: timerSecondsSchema.nullish(),
    isCanceled: z.boolean().optional(),
    replacedActivity: z.union([replacedActivitySchema, z.null()]).optional(),
    choiceOptions: choiceOptionsSchema.optional(),
});
export type ActivityContent = z.infer<typeof activityContentSchema>;

export const planDayParamsSchema = z.object({ id: idSchema, date: dateSchema });

export const saveActivityInput = {
    params: idParamsSchema,
    body: activityContentSchema
        .extend({ profileId: idSchema, date: dateSchema })
        .meta({ id: 'SaveActivityRequest' }),
};
export type SaveActivityRequest = z.infer<typeof saveActivityInput.body>;

export const setActivityCompletionInput = {
    params: idParamsSchema,
    body: z
        .object({ completedAt: timestampSchema.nullable(), isSkipped: z.boolean().optional() })
        .meta({ id: 'SetActivityCompletionRequest' }),
};
export type SetActivityCompletionRequest = z.infer<typeof setActivityCompletionInput.body>;

export const setActivityChoiceInput = {
    params: idParamsSchema,
    body: z.object({ chosenOptionId: idSchema.nullable() }).meta({ id: 'SetActivityChoiceRequest' }),
};

const activityIdsSchema = z.array(idSchema).max(limits.activityMaxCount);

export const reorderActivitiesInput = {
    params: planDayParamsSchema,
    body: z.object({ activityIds: activityIdsSchema }).meta({ id: 'ReorderActivitiesRequest' }),
};

export const resetPlanDayInput = { params: planDayParamsSchema };

export const addActivitiesInput = {
    params: planDayParamsSchema,
    body: z
        .object({
            activities: z
                .array(activityContentSchema.extend({ id: idSchema }).meta({ id: 'NewActivity' }))
                .max(limits.activityMaxCount)
                .refine(hasUniqueIds, 'Activity ids must be unique'),
            replacedActivityIds: activityIdsSchema,
        })
        .meta({ id: 'AddActivitiesRequest' }),
};
export type AddActivitiesRequest = z.infer<typeof addActivitiesInput.body>;

const planDayResponses = { 200: describeJsonResponse('The updated plan day.', planDaySchema) };

export const planPaths: RouteConfig[] = [
    {
        method: 'put',
        path: '/activities/{id}',
        summary: 'Append or update an activity',
        description:
            'An omitted field keeps its value, and progress is never written. ' +
            'Fails with 400 `activity_limit_exceeded` or 410 `record_deleted`.',
        request: describeRequest(saveActivityInput),
        responses: planDayResponses,
    },
    {
        method: 'delete',
        path: '/activities/{id}',
        summary: 'Delete an activity',
        request: describeRequest(idInput),
        responses: planDayResponses,
    },
    {
        method: 'put',
        path: '/activities/{id}/completion',
        summary: 'Mark an activity done, skipped or not done',
        request: describeRequest(setActivityCompletionInput),
        responses: planDayResponses,
    },
    {
        method: 'put',
        path: '/activities/{id}/choice',
        summary: 'Record or clear the chosen option',
        request: describeRequest(setActivityChoiceInput),
        responses: planDayResponses,
    },
    {
        method: 'put',
        path: '/profiles/{id}/plan-days/{date}/order',
        summary: 'Reorder the activities of a day',
        description: 'Activities missing from `activityIds` are kept at the end.',
        request: describeRequest(reorderActivitiesInput),
        responses: planDayResponses,
    },
    {
        method: 'post',
        path: '/profiles/{id}/plan-days/{date}/reset',
        summary: 'Clear the progress of a day',
        request: describeRequest(resetPlanDayInput),
        responses: planDayResponses,
    },
    {
        method: 'post',
        path: '/profiles/{id}/plan-days/{date}/activities',
        summary: 'Append several activities',
        description: 'Deletes only the activities listed in `replacedActivityIds`.',
        request: describeRequest(addActivitiesInput),
        responses: planDayResponses,
    },
];
