// @peculiar/x509 requires this polyfill to be loaded first.
import 'reflect-metadata';

import { createHash } from 'node:crypto';

import { BasicConstraintsExtension, X509Certificate } from '@peculiar/x509';
import { compactVerify, decodeJwt, decodeProtectedHeader, importX509 } from 'jose';
import { z } from 'zod';

import { PurchaseVerificationError } from './purchaseVerifier.js';

export const APPLE_ROOT_CA_G3_FINGERPRINT =
    '63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179';

// The same root also certifies developers' keys. Only these extensions identify the App Store's signer.
const INTERMEDIATE_EXTENSION_OID = '1.2.840.113635.100.6.2.1';
const LEAF_EXTENSION_OID = '1.2.840.113635.100.6.11.1';

const certificateSchema = z.base64().transform((der) => new X509Certificate(Buffer.from(der, 'base64')));
const headerSchema = z.object({ x5c: z.tuple([certificateSchema, certificateSchema, certificateSchema]) });
const signedDateSchema = z.object({ signedDate: z.number() });

type CertificateChain = z.infer<typeof headerSchema>['x5c'];

async function isTrustedChain(
    [leaf, intermediate, root]: CertificateChain,
    rootFingerprint: string,
    date: Date,
): Promise<boolean> {
    return (
        createHash('sha256').update(Buffer.from(root.rawData)).digest('hex') === rootFingerprint &&
        intermediate.getExtension(BasicConstraintsExtension)?.ca === true &&
        intermediate.getExtension(INTERMEDIATE_EXTENSION_OID) !== null &&
        leaf.getExtension(LEAF_EXTENSION_OID) !== null &&
        (await root.verify({ publicKey: root.publicKey, date })) &&
        (await intermediate.verify({ publicKey: root.publicKey, date })) &&
        (await leaf.verify({ publicKey: intermediate.publicKey, date }))
    );
}

/** Returns the payload of `jws` if its `x5c` chain ends at `rootFingerprint` and was valid at `signedDate`. */
export async function verifySignedData<Payload>(
    jws: string,
    payloadSchema: z.ZodType<Payload>,
    rootFingerprint: string,
): Promise<Payload> {
    try {
        const { x5c: chain } = headerSchema.parse(decodeProtectedHeader(jws));
        const payload = decodeJwt(jws);
        const { signedDate } = signedDateSchema.parse(payload);
        if (!(await isTrustedChain(chain, rootFingerprint, new Date(signedDate)))) {
            throw new Error('The x5c certificate chain is not trusted.');
        }
        const publicKey = await importX509(chain[0].toString('pem'), 'ES256');
        await compactVerify(jws, publicKey, { algorithms: ['ES256'] });
        return payloadSchema.parse(payload);
    } catch (cause) {
        throw new PurchaseVerificationError('invalid', 'The App Store signed data is not valid.', { cause });
    }
}
