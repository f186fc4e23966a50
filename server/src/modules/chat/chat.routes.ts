import { Router } from 'express';

import { idInput } from '../../commonSchemas.js';
import type { Dependencies } from '../../dependencies.js';
import { createAuthMiddleware } from '../../http/authenticate.js';
import { getUploadedBytes, parseUpload } from '../../http/upload.js';
import { validate } from '../../http/validate.js';
import { sendChatMessageInput } from './chat.schemas.js';
import { retryReply, sendChatMessage } from './chat.service.js';
import { transcribeRecording } from './transcription.service.js';

export function createChatRouter(dependencies: Dependencies): Router {
    const router = Router();
    const authenticate = createAuthMiddleware(dependencies);

    router.post('/chat', authenticate, validate(sendChatMessageInput), async ({ body }, response) => {
        await sendChatMessage(dependencies, response.locals.actor, body);
        response.status(202).end();
    });

    router.post('/creations/:id/reply', authenticate, validate(idInput), async ({ params }, response) => {
        await retryReply(dependencies, response.locals.actor, params.id);
        response.status(202).end();
    });

    router.post('/transcriptions', authenticate, parseUpload, async (request, response) => {
        const text = await transcribeRecording(dependencies, response.locals.user, getUploadedBytes(request));
        response.json({ text });
    });

    return router;
}
