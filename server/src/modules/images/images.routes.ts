import { Router } from 'express';

import { idInput } from '../../commonSchemas.js';
import type { Dependencies } from '../../dependencies.js';
import { createAuthMiddleware } from '../../http/authenticate.js';
import { validate } from '../../http/validate.js';
import { generateCreation, regeneratePageImage } from './generation.service.js';
import { setPagePhotoInput, setPageVideoInput } from './images.schemas.js';
import { setPagePhoto, setPageVideo, undoPageImage } from './pageMedia.service.js';

export function createImageRouter(dependencies: Dependencies): Router {
    const router = Router();
    const authenticate = createAuthMiddleware(dependencies);

    router.post('/creations/:id/generate', authenticate, validate(idInput), async ({ params }, response) => {
        await generateCreation(dependencies, response.locals.actor, params.id);
        response.status(202).end();
    });

    router.post('/pages/:id/image', authenticate, validate(idInput), async ({ params }, response) => {
        await regeneratePageImage(dependencies, response.locals.actor, params.id);
        response.status(202).end();
    });

    router.post('/pages/:id/image/undo', authenticate, validate(idInput), async ({ params }, response) => {
        response.json(await undoPageImage(dependencies, response.locals.actor, params.id));
    });

    router.put(
        '/pages/:id/photo',
        authenticate,
        validate(setPagePhotoInput),
        async ({ params, body }, response) => {
            response.json(await setPagePhoto(dependencies, response.locals.actor, params.id, body.imageKey));
        },
    );

    router.put(
        '/pages/:id/video',
        authenticate,
        validate(setPageVideoInput),
        async ({ params, body }, response) => {
            response.json(await setPageVideo(dependencies, response.locals.actor, params.id, body.videoKey));
        },
    );

    return router;
}
