import 'reflect-metadata';

import { createHash, randomUUID, webcrypto } from 'node:crypto';

import {
    BasicConstraintsExtension,
    Extension,
    X509CertificateGenerator,
    type X509Certificate,
} from '@peculiar/x509';
import { addDays, subDays } from 'date-fns';
import { SignJWT } from 'jose';

const ASN1_NULL = new Uint8Array([5, 0]);

interface CertifiedKey {
    certificate: X509Certificate;
    privateKey: webcrypto.CryptoKey;
}

interface ChainOptions {
    intermediateOid?: string;
    leafOid?: string;
    isIntermediateCa?: boolean;
}

interface AppStoreSigner {
    rootFingerprint: string;
    x5c: string[];
    sign(payload: object, x5c?: string[]): Promise<string>;
}

async function createCertifiedKey(
    name: string,
    extensions: Extension[],
    issuer?: CertifiedKey,
): Promise<CertifiedKey> {
    const algorithm = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
    const keys = await webcrypto.subtle.generateKey(algorithm, true, ['sign', 'verify']);
    const certificate = await X509CertificateGenerator.create({
        subject: `CN=${name}`,
        issuer: issuer?.certificate.subject ?? `CN=${name}`,
        notBefore: subDays(new Date(), 365),
        notAfter: addDays(new Date(), 365),
        signingAlgorithm: algorithm,
        publicKey: keys.publicKey,
        signingKey: issuer?.privateKey ?? keys.privateKey,
        extensions,
    });
    return { certificate, privateKey: keys.privateKey };
}

/** Generates a root, an intermediate and a leaf certificate with the structure of the App Store's chain. */
export async function createAppStoreSigner({
    intermediateOid = '1.2.840.113635.100.6.2.1',
    leafOid = '1.2.840.113635.100.6.11.1',
    isIntermediateCa = true,
}: ChainOptions = {}): Promise<AppStoreSigner> {
    const root = await createCertifiedKey('Test Root', [new BasicConstraintsExtension(true)]);
    const intermediate = await createCertifiedKey(
        'Test Intermediate',
        [new BasicConstraintsExtension(isIntermediateCa), new Extension(intermediateOid, false, ASN1_NULL)],
        root,
    );
    const leaf = await createCertifiedKey(
        'Test Leaf',
        [new Extension(leafOid, false, ASN1_NULL)],
        intermediate,
    );
    const chain = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));
    return {
        rootFingerprint: createHash('sha256').update(Buffer.from(root.certificate.rawData)).digest('hex'),
        x5c: chain,
        sign: (payload, x5c = chain) =>
            new SignJWT({ signedDate: Date.now(), ...payload })
                .setProtectedHeader({ alg: 'ES256', x5c })
                .sign(leaf.privateKey),
    };
}

export function buildTransaction(overrides: object = {}): object {
    return {
        bundleId: 'app.dayleaf.mobile',
        environment: 'Production',
        productId: 'dayleaf.standard.monthly',
        originalTransactionId: randomUUID(),
        purchaseDate: subDays(new Date(), 1).getTime(),
        expiresDate: addDays(new Date(), 29).getTime(),
        ...overrides,
    };
}

export async function signNotification(
    signer: AppStoreSigner,
    notificationType: string,
    transaction: object,
    renewalInfo: object = {},
): Promise<string> {
    return signer.sign({
        notificationType,
        notificationUUID: randomUUID(),
        data: {
            signedTransactionInfo: await signer.sign(transaction),
            signedRenewalInfo: await signer.sign(renewalInfo),
        },
    });
}
