import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';

import { createTextSchema, idSchema, mapBlankToNull } from '../../commonSchemas.js';
import { describeRequest } from '../../http/openapi.js';
import { limits } from '../../limits.js';

const reportReasonSchema = z.enum(['inappropriate', 'inaccurate', 'other']).meta({ id: 'ReportReason' });
export type ReportReason = z.infer<typeof reportReasonSchema>;

export const createReportInput = {
    body: z
        .object({
            id: idSchema,
            creationId: idSchema,
            messageId: idSchema.nullish(),
            pageId: idSchema.nullish(),
            reason: reportReasonSchema,
            comment: mapBlankToNull(createTextSchema(limits.reportCommentMaxLength)).optional(),
        })
        .refine((report) => Boolean(report.messageId) !== Boolean(report.pageId), {
            path: ['messageId'],
            error: 'Exactly one of messageId and pageId is required',
        })
        .meta({ id: 'CreateReportRequest' }),
};
export type CreateReportRequest = z.infer<typeof createReportInput.body>;

export const reportPaths: RouteConfig[] = [
    {
        method: 'post',
        path: '/reports',
        summary: 'Report an assistant message or a picture to the operator',
        description: 'Takes exactly one of `messageId` and `pageId`.',
        request: describeRequest(createReportInput),
        responses: { 202: { description: 'The report is stored.' } },
    },
];
