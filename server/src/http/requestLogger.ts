import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

import { serializeError } from '../logger.js';

/** Logs the route pattern and no URL, header or body, because those hold tokens and personal data. */
export function createRequestLogger(logger: Logger): RequestHandler {
    return pinoHttp<Request, Response>({
        logger,
        wrapSerializers: false,
        serializers: {
            req: (request: Request) => ({ id: request.id, method: request.method }),
            res: (response: Response) => ({
                statusCode: response.statusCode,
                route: (response.req.route as { path: string } | undefined)?.path,
            }),
            err: serializeError,
        },
        customLogLevel: (_request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
    });
}
