import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';

import { idParamsSchema } from '../../commonSchemas.js';
import { describeBinaryResponse, describeRequest } from '../../http/openapi.js';
import { planDayParamsSchema } from '../plans/plans.schemas.js';
import { shareTokenParamsSchema } from '../shares/shares.schemas.js';

const paperSizeSchema = z.enum(['a4', 'letter']).meta({ id: 'PaperSize' });
export type PaperSize = z.infer<typeof paperSizeSchema>;

const printQuerySchema = z.object({ paperSize: paperSizeSchema.default('a4') });

export const printCreationInput = { params: idParamsSchema, query: printQuerySchema };
export const printPlanDayInput = { params: planDayParamsSchema, query: printQuerySchema };
export const printSharedContentInput = { params: shareTokenParamsSchema, query: printQuerySchema };

const pdfResponses = { 200: describeBinaryResponse('The PDF.', 'application/pdf') };

export const printPaths: RouteConfig[] = [
    {
        method: 'get',
        path: '/creations/{id}/pdf',
        summary: 'Render approved content as a PDF',
        description: 'Fails with 409 `not_approved`.',
        request: describeRequest(printCreationInput),
        responses: pdfResponses,
    },
    {
        method: 'get',
        path: '/profiles/{id}/plan-days/{date}/pdf',
        summary: 'Render a plan day as a PDF',
        request: describeRequest(printPlanDayInput),
        responses: pdfResponses,
    },
    {
        method: 'get',
        path: '/shared/{token}/pdf',
        summary: 'Render shared content as a PDF',
        description: 'Fails with 410 `share_revoked`.',
        security: [],
        request: describeRequest(printSharedContentInput),
        responses: pdfResponses,
    },
];
