import { Router } from 'express';

import { idInput } from '../../commonSchemas.js';
import type { Dependencies } from '../../dependencies.js';
import { createAuthMiddleware } from '../../http/authenticate.js';
import { createContentDisposition } from '../../http/sendMediaFile.js';
import { validate } from '../../http/validate.js';
import { createVoiceInput } from './voices.schemas.js';
import { applyVoice, createVoice, deleteVoice } from './voices.service.js';
import { createVoiceSampleLoader } from './voiceSamples.service.js';

export function createVoiceRouter(dependencies: Dependencies): Router {
    const router = Router();
    const authenticate = createAuthMiddleware(dependencies);
    const loadVoiceSample = createVoiceSampleLoader(dependencies);

    router.post('/voices', authenticate, validate(createVoiceInput), async ({ body }, response) => {
        await createVoice(dependencies, response.locals.actor, body);
        response.status(202).end();
    });

    router.delete('/voices/:id', authenticate, validate(idInput), async ({ params }, response) => {
        await deleteVoice(dependencies, response.locals.actor, params.id);
        response.status(204).end();
    });

    router.post('/voices/:id/apply', authenticate, validate(idInput), async ({ params }, response) => {
        await applyVoice(dependencies, response.locals.actor, params.id);
        response.status(204).end();
    });

    router.get('/voices/:id/sample', authenticate, validate(idInput), async ({ params }, response) => {
        const { bytes, contentType } = await loadVoiceSample(response.locals.user, params.id);
        response
            .type(contentType)
            .set('Content-Disposition', createContentDisposition(contentType))
            .send(bytes);
    });

    return router;
}
