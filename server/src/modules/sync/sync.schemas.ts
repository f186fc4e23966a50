import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';

import { idSchema } from '../../commonSchemas.js';
import { describeJsonResponse, describeRequest } from '../../http/openapi.js';
import { userSchema } from '../account/account.schemas.js';
import { creationSchema } from '../creations/creations.schemas.js';
import { planDaySchema } from '../plans/plans.schemas.js';
import { profileSchema, worldItemSchema } from '../profiles/profiles.schemas.js';
import { shareSchema } from '../shares/shares.schemas.js';
import { voiceSchema } from '../voices/voices.schemas.js';

const deletionSchema = z
    .object({
        recordType: z.enum(['profile', 'worldItem', 'creation', 'planDay', 'voice', 'share']),
        id: idSchema,
    })
    .meta({ id: 'Deletion' });
export type Deletion = z.infer<typeof deletionSchema>;

export const syncResponseSchema = z
    .object({
        cursor: z.string().describe('Opaque. Send it as `since` in the next request.'),
        hasMore: z.boolean(),
        isFullSync: z
            .boolean()
            .describe('True on the first page of a full sync, whose pages replace the replica.'),
        user: userSchema,
        profiles: z.array(profileSchema),
        worldItems: z.array(worldItemSchema),
        creations: z.array(creationSchema),
        planDays: z.array(planDaySchema),
        voices: z.array(voiceSchema),
        shares: z.array(shareSchema),
        deletions: z.array(deletionSchema),
    })
    .meta({ id: 'SyncResponse' });
export type SyncResponse = z.infer<typeof syncResponseSchema>;

export const syncInput = { query: z.object({ since: z.string().optional() }) };

export const syncPaths: RouteConfig[] = [
    {
        method: 'get',
        path: '/sync',
        summary: 'Read the records that changed after a cursor',
        description: 'An absent or unrecognized `since` starts a full sync.',
        request: describeRequest(syncInput),
        responses: { 200: describeJsonResponse('One page of changes.', syncResponseSchema) },
    },
    {
        method: 'get',
        path: '/events',
        summary: 'Subscribe to change events',
        description:
            'Sends `creation.updated` with `{ creationId }`, `voice.ready` with `{ voiceId }`, `account.updated` ' +
            'for other changes, and `heartbeat` on connect and every 20 seconds. Ends when the access token expires.',
        responses: {
            200: {
                description: 'Server-sent events.',
                content: { 'text/event-stream': { schema: z.string() } },
            },
        },
    },
];
