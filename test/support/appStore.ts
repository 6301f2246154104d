import { webcrypto } from 'node:crypto';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';

export const BUNDLE_ID = 'app.ringwood';
export const BOUGHT_AT_MS = Date.UTC(2024, 5, 1);

const ES256 = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ES384 = { name: 'ECDSA', namedCurve: 'P-384', hash: 'SHA-384' };
const AUTHORITY = new BasicConstraintsExtension(true, undefined, true);
const mark = (oid) => new Extension(oid, false, new Uint8Array([5, 0]));

export const encoded = (json) => Buffer.from(JSON.stringify(json)).toString('base64url');

async function certify(subject, algorithm, extensions, issuer) {
  const keys = await webcrypto.subtle.generateKey(algorithm, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    // Long expired, as the certificate of an old purchase is.
    notBefore: new Date('2024-01-01'),
    notAfter: new Date('2025-01-01'),
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    signingAlgorithm: ES384,
    extensions,
  });
  return { keys, certificate };
}

/** A chain shaped like the App Store's, and what it would sign. `without` is an extension to leave out. */
export async function newAppStore({ without } = {}) {
  const kept = (extensions) => extensions.filter(({ type }) => type !== without);
  const root = await certify('CN=Root', ES384, [AUTHORITY]);
  const intermediate = await certify(
    'CN=Intermediate',
    ES384,
    kept([AUTHORITY, mark('1.2.840.113635.100.6.2.1')]),
    root,
  );
  const leaf = await certify('CN=Leaf', ES256, kept([mark('1.2.840.113635.100.6.11.1')]), intermediate);
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));

  async function sign(payload, header = {}) {
    const signed = `${encoded({ alg: 'ES256', x5c, ...header })}.${encoded(payload)}`;
    const signature = await webcrypto.subtle.sign(ES256, leaf.keys.privateKey, Buffer.from(signed));
    return `${signed}.${Buffer.from(signature).toString('base64url')}`;
  }
  const usual = {
    bundleId: BUNDLE_ID,
    productId: 'course.one',
    originalTransactionId: '1000',
    environment: 'Production',
    purchaseDate: BOUGHT_AT_MS,
    signedDate: BOUGHT_AT_MS,
  };
  const transaction = (fields, header) => sign({ ...usual, ...fields }, header);
  async function notification(notificationType, signedDate, fields) {
    const data = { signedTransactionInfo: await transaction({ signedDate, ...fields }) };
    return { body: { signedPayload: await sign({ notificationType, signedDate, data }) } };
  }
  return { x5c, settings: { bundleId: BUNDLE_ID, rootCertificate: x5c[2] }, usual, transaction, notification };
}
