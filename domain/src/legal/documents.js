import { PRIVACY_POLICY } from './privacyPolicy.js';
import { TERMS_OF_USE } from './termsOfUse.js';

/**
 * The plain-text documents that the app shows and the server publishes at `/<key>`. Each is
 * `{ title, revisionDate, keyPoints, sections: [{ heading, paragraphs }] }`.
 */
export const LEGAL_DOCUMENTS = { privacy: PRIVACY_POLICY, terms: TERMS_OF_USE };
