import type { Response } from 'express';
import type { ReactElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';

import { PageContext } from './pageContext.js';

export function sendPage(response: Response, page: ReactElement, status = 200): void {
    const context = {
        isSignedIn: response.locals.websiteUser !== undefined,
        // Undefined on share pages, which set no cookie.
        csrfToken: response.req.csrfToken?.() ?? '',
    };
    const markup = renderToStaticMarkup(<PageContext value={context}>{page}</PageContext>);
    response.status(status).set('Cache-Control', 'no-store').type('html').send(`<!doctype html>${markup}`);
}
