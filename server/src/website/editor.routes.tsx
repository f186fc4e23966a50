import { Router } from 'express';

import { idInput } from '../commonSchemas.js';
import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../errors.js';
import { validate } from '../http/validate.js';
import { approveCreation } from '../modules/creations/approval.service.js';
import { approveCreationInput } from '../modules/creations/creations.schemas.js';
import { getLibraryCreation } from '../modules/library/library.service.js';
import { createEditFormValues } from './editForm.js';
import { createFormState, parseForm, readFormValues } from './forms.js';
import { EditCreationPage } from './pages/EditCreationPage.js';
import { sendPage } from './sendPage.js';

function parseKeyList(commaSeparatedKeys: string): (string | null)[] {
    return commaSeparatedKeys.split(',').map((key) => key || null);
}

export function createEditorPageRouter(dependencies: Dependencies): Router {
    const router = Router();

    router.get('/library/:id/edit', validate(idInput), async ({ params }, response) => {
        const creation = await getLibraryCreation(dependencies, response.locals.user, params.id);
        const form = createFormState(createEditFormValues(creation));
        sendPage(response, <EditCreationPage creationId={params.id} base={creation} form={form} />);
    });

    router.post('/library/:id/approve', validate(idInput), async ({ params, body }, response) => {
        const { editId, imageKeys = '', videoKeys = '' } = readFormValues(body);
        const approval = parseForm(approveCreationInput.body, {
            editId,
            imageKeys: parseKeyList(imageKeys),
            videoKeys: parseKeyList(videoKeys),
        });
        try {
            await approveCreation(dependencies, response.locals.actor, params.id, approval);
            response.redirect(303, `/library/${params.id}?result=approved`);
        } catch (error) {
            if (!(error instanceof ApiError && ['stale_edit', 'pages_incomplete'].includes(error.code))) {
                throw error;
            }
            response.redirect(303, `/library/${params.id}?result=${error.code}`);
        }
    });

    return router;
}
