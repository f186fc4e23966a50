import type { NextFunction, Request, Response } from 'express';

/** A share URL is a credential, so caches, search engines and other sites must not learn it. */
export function setShareHeaders(_request: Request, response: Response, next: NextFunction): void {
    response.set({
        'Cache-Control': 'no-store',
        'X-Robots-Tag': 'noindex',
        'Referrer-Policy': 'no-referrer',
    });
    next();
}
