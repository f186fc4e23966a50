import cors from 'cors';
import { json, Router } from 'express';

import { ApiError } from '../src/errors.js';
import { validate } from '../src/http/validate.js';
import type { FakeAiService } from './fake-ai/fakeAiService.js';
import { faultSchema } from './fake-ai/faults.js';
import type { FakeMailer } from './fakeMailer.js';

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];
const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(?:localhost|127\.0\.0\.1)(?::\d+)?$/;

/** `fakeAi` is null when `AI_BASE_URL` names another service. */
export function createDevRouter(mailer: FakeMailer, fakeAi: FakeAiService | null): Router {
    const router = Router();

    // Sent mail contains reset codes, and the server also listens on the LAN.
    router.use('/dev', cors({ origin: LOOPBACK_ORIGIN_PATTERN }), json(), (request, _response, next) => {
        if (!LOOPBACK_ADDRESSES.includes(request.socket.remoteAddress ?? '')) {
            throw new ApiError('not_found', 'The /dev routes accept loopback clients only.');
        }
        next();
    });

    router.get('/dev/mail', (_request, response) => {
        response.json(mailer.sentMail);
    });

    if (!fakeAi) {
        return router;
    }

    router.get('/dev/image-requests', (_request, response) => {
        response.json(
            fakeAi.requests
                .filter(({ capability }) => capability === 'image')
                .map(({ text, referenceImageCount }) => ({ prompt: text, referenceImageCount })),
        );
    });

    router.post('/dev/ai-faults', validate({ body: faultSchema }), (request, response) => {
        fakeAi.addFault(request.body);
        response.sendStatus(204);
    });

    router.delete('/dev/ai-faults', (_request, response) => {
        fakeAi.clearFaults();
        response.sendStatus(204);
    });

    return router;
}
