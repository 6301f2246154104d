import { createPublicKey } from 'node:crypto';
import { BasicConstraintsExtension, X509Certificate } from '@peculiar/x509';
import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose';
import { z } from 'zod';

// Apple's root also stands behind every developer's own certificates. These extensions mark the App Store's.
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const LEAF_OID = '1.2.840.113635.100.6.11.1';

const headerSchema = z.object({ x5c: z.array(z.base64()).length(3) });
const datedSchema = z.looseObject({ signedDate: z.int().positive() });

/** The payload of a JWS that the App Store signed. The root that comes with it proves nothing, and is ignored. */
export async function signedPayloadOf(jws: string, rootCertificate: string): Promise<unknown> {
  const { x5c } = headerSchema.parse(decodeProtectedHeader(jws));
  const [leaf, intermediate, root] = x5c.with(2, rootCertificate).map((encoded) => new X509Certificate(encoded));
  const payload = datedSchema.parse(decodeJwt(jws));
  const date = new Date(payload.signedDate);

  for (const [certificate, issuer] of [
    [root, root],
    [intermediate, root],
    [leaf, intermediate],
  ]) {
    if (certificate.issuer !== issuer.subject || !(await certificate.verify({ publicKey: issuer, date })))
      throw new Error(`"${certificate.subject}" was not valid under the configured root when this was signed.`);
  }
  const isAppStore =
    intermediate.getExtension(BasicConstraintsExtension)?.ca &&
    intermediate.getExtension(INTERMEDIATE_OID) &&
    leaf.getExtension(LEAF_OID);
  if (!isAppStore) throw new Error("The certificates are not the App Store's.");

  await compactVerify(jws, createPublicKey(leaf.publicKey.toString('pem')), { algorithms: ['ES256'] });
  return payload;
}
