import { describe, expect, it } from 'vitest';
import { setUpTestServer } from '../support/testServer.js';

const FINGERPRINT = Array(32).fill('AB').join(':');

const server = await setUpTestServer({
    env: { APPLE_TEAM_ID: 'ABCDE12345', ANDROID_CERTIFICATE_FINGERPRINTS: ` ${FINGERPRINT.toLowerCase()} ` },
});

describe('association files', () => {
    it('associate share links with the iOS app', async () => {
        const response = await server.api.get('/.well-known/apple-app-site-association');

        expect(response.body.applinks.details).toEqual([
            { appIDs: ['ABCDE12345.app.dayleaf.mobile'], components: [{ '/': '/s/*' }] },
        ]);
    });

    it('name the signing certificates of the Android app', async () => {
        const response = await server.api.get('/.well-known/assetlinks.json');

        expect(response.body[0].target).toEqual({
            namespace: 'android_app',
            package_name: 'app.dayleaf.mobile',
            sha256_cert_fingerprints: [FINGERPRINT],
        });
    });
});
