import { generateKeyPairSync, X509Certificate } from 'node:crypto';
import jsonwebtoken from 'jsonwebtoken';
import jsrsasign from 'jsrsasign';

// Apple marks its intermediate and its receipt-signing certificate with these extensions.
const INTERMEDIATE_EXTENSION = { extname: '1.2.840.113635.100.6.2.1', extn: '0500' };
const LEAF_EXTENSION = { extname: '1.2.840.113635.100.6.11.1', extn: '0500' };
const AUTHORITY_EXTENSION = { extname: 'basicConstraints', cA: true };

export function generatePemKeyPair(type, options) {
  return generateKeyPairSync(type, {
    ...options,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
}

function issueCertificate({ name, extensions, issuer }) {
  const { publicKey, privateKey } = generatePemKeyPair('ec', { namedCurve: 'P-256' });
  const signer = issuer ?? { name, privateKey };
  const certificate = new jsrsasign.KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    subject: { str: `/CN=${name}` },
    issuer: { str: `/CN=${signer.name}` },
    notbefore: '200101000000Z',
    notafter: '490101000000Z',
    sbjpubkey: publicKey,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: signer.privateKey,
  });
  return { name, privateKey, der: new X509Certificate(certificate.getPEM()).raw };
}

/** Creates a chain shaped like Apple's. `signPayload` returns a JWS that carries the chain. */
export function createCertificateAuthority() {
  const root = issueCertificate({ name: 'Test root', extensions: [AUTHORITY_EXTENSION] });
  const intermediate = issueCertificate({
    name: 'Test intermediate',
    extensions: [AUTHORITY_EXTENSION, INTERMEDIATE_EXTENSION],
    issuer: root,
  });
  const leaf = issueCertificate({
    name: 'Test leaf',
    extensions: [LEAF_EXTENSION],
    issuer: intermediate,
  });
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));
  return {
    rootCertificate: root.der,
    signPayload: (payload) =>
      jsonwebtoken.sign(payload, leaf.privateKey, { algorithm: 'ES256', header: { x5c } }),
  };
}
