import { generateKeyPairSync, sign, X509Certificate } from 'node:crypto';
import { KJUR } from 'jsrsasign';

const CA_EXTENSION = { extname: 'basicConstraints', critical: true, cA: true };

// Apple's verifier requires these marker extensions. Their value is an ASN.1 NULL.
const INTERMEDIATE_EXTENSION = { extname: '1.2.840.113635.100.6.2.1', extn: '0500' };
const LEAF_EXTENSION = { extname: '1.2.840.113635.100.6.11.1', extn: '0500' };

function issueCertificate(name, extensions, issuer?) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  const certificate = new KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    subject: { str: `/CN=${name}` },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: publicKey,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: issuer?.privateKey ?? privateKey,
  });
  return { name, privateKey, der: new X509Certificate(certificate.getPEM()).raw };
}

export function encodeSegment(value) {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

/** Signs payloads in the App Store's format, with a new three-certificate chain. */
export function createAppleSigner() {
  const root = issueCertificate('Test Root', [CA_EXTENSION]);
  const intermediate = issueCertificate(
    'Test Intermediate',
    [CA_EXTENSION, INTERMEDIATE_EXTENSION],
    root,
  );
  const leaf = issueCertificate('Test Leaf', [LEAF_EXTENSION], intermediate);
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));

  return {
    rootCertificate: root.der,
    signPayload(payload) {
      const content = `${encodeSegment({ alg: 'ES256', x5c })}.${encodeSegment(payload)}`;
      const signature = sign('sha256', Buffer.from(content), {
        key: leaf.privateKey,
        dsaEncoding: 'ieee-p1363',
      });
      return `${content}.${signature.toString('base64url')}`;
    },
  };
}
