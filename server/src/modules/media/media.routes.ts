import { Router } from 'express';

import type { Dependencies } from '../../dependencies.js';
import { createAuthMiddleware } from '../../http/authenticate.js';
import { sendMediaFile } from '../../http/sendMediaFile.js';
import { getUploadedBytes, parseUpload } from '../../http/upload.js';
import { validate } from '../../http/validate.js';
import { getMediaInput, uploadMediaInput } from './media.schemas.js';
import { getMediaFile, storeMedia } from './media.service.js';
import { processMedia } from './processMedia.js';

export function createMediaRouter(dependencies: Dependencies): Router {
    const router = Router();
    const authenticate = createAuthMiddleware(dependencies);

    router.post(
        '/media',
        authenticate,
        parseUpload,
        validate(uploadMediaInput),
        async (request, response) => {
            const file = await processMedia(getUploadedBytes(request));
            const key = await storeMedia(dependencies, response.locals.user.id, file, {
                key: request.body.key,
            });
            response.status(201).json({ key });
        },
    );

    router.get('/media/:key', authenticate, validate(getMediaInput), async ({ params, query }, response) => {
        const file = await getMediaFile(dependencies, response.locals.user, params.key, query.size);
        sendMediaFile(response, file, 'private, max-age=31536000, immutable');
    });

    return router;
}
