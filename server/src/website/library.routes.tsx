import { Router } from 'express';

import { idInput } from '../commonSchemas.js';
import type { Dependencies } from '../dependencies.js';
import { sendMediaFile } from '../http/sendMediaFile.js';
import { sendPdfFile } from '../http/sendPdfFile.js';
import { validate } from '../http/validate.js';
import { getLibrary, getLibraryCreation } from '../modules/library/library.service.js';
import { getMediaInput } from '../modules/media/media.schemas.js';
import { getMediaFile } from '../modules/media/media.service.js';
import { printCreationInput } from '../modules/print/print.schemas.js';
import { printCreation } from '../modules/print/print.service.js';
import { actionResultSchema } from './components/CreationNotices.js';
import { readFormValues } from './forms.js';
import { CreationPage } from './pages/CreationPage.js';
import { LibraryPage } from './pages/LibraryPage.js';
import { sendPage } from './sendPage.js';

export function createLibraryPageRouter(dependencies: Dependencies): Router {
    const router = Router();

    router.get('/library', async (request, response) => {
        const { search = '', profileId = '' } = readFormValues(request.query);
        const filter = { search, profileId };
        const library = await getLibrary(dependencies, response.locals.user.id, filter);
        sendPage(response, <LibraryPage library={library} filter={filter} />);
    });

    router.get('/library/media/:key', validate(getMediaInput), async ({ params, query }, response) => {
        const file = await getMediaFile(dependencies, response.locals.user, params.key, query.size);
        // Schools share computers, so no picture stays in the browser's cache after sign-out.
        sendMediaFile(response, file, 'no-store');
    });

    router.get('/library/:id', validate(idInput), async ({ params, query }, response) => {
        const creation = await getLibraryCreation(dependencies, response.locals.user, params.id);
        sendPage(
            response,
            <CreationPage creation={creation} actionResult={actionResultSchema.parse(query)} />,
        );
    });

    router.get('/library/:id/pdf', validate(printCreationInput), async ({ params, query }, response) => {
        const file = await printCreation(dependencies, response.locals.user.id, params.id, query.paperSize);
        sendPdfFile(response, file);
    });

    return router;
}
