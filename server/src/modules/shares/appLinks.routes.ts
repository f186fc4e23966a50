import { Router } from 'express';

import type { Dependencies } from '../../dependencies.js';
import { requireRecord } from '../../errors.js';
import { APPLICATION_ID } from '../../integrations/billing/products.js';

/** Publishes the association files by which iOS and Android open share links in the app. */
export function createAppLinkRouter({ config }: Dependencies): Router {
    const router = Router();

    router.get('/.well-known/apple-app-site-association', (_request, response) => {
        const teamId = requireRecord(config.APPLE_TEAM_ID, 'association file');
        response.json({
            applinks: {
                details: [{ appIDs: [`${teamId}.${APPLICATION_ID}`], components: [{ '/': '/s/*' }] }],
            },
        });
    });

    router.get('/.well-known/assetlinks.json', (_request, response) => {
        const fingerprints = requireRecord(config.ANDROID_CERTIFICATE_FINGERPRINTS, 'association file');
        response.json([
            {
                relation: ['delegate_permission/common.handle_all_urls'],
                target: {
                    namespace: 'android_app',
                    package_name: APPLICATION_ID,
                    sha256_cert_fingerprints: fingerprints,
                },
            },
        ]);
    });

    return router;
}
