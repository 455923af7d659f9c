import helmet from '@fastify/helmet';
import { LEGAL_DOCUMENTS } from '@leeward/domain/legal/documents';
import escapeHtml from 'escape-html';
import { PAGE_HELMET_OPTIONS, renderPage } from '../pages/layout.js';

const dateFormat = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' });

function renderElements(tagName, texts) {
  return texts.map((text) => `<${tagName}>${escapeHtml(text)}</${tagName}>`).join('\n');
}

function renderSection({ heading, paragraphs }) {
  return `<h2>${escapeHtml(heading)}</h2>\n${renderElements('p', paragraphs)}`;
}

function renderDocument({ title, revisionDate, keyPoints, sections }, supportEmail) {
  const supportAddress = escapeHtml(supportEmail);
  const contentHtml = `<p>Updated ${dateFormat.format(new Date(revisionDate))}</p>
    <ul>${renderElements('li', keyPoints)}</ul>
    ${sections.map(renderSection).join('\n')}
    <h2 id="contact">How to contact us</h2>
    <p>Write to <a href="mailto:${supportAddress}">${supportAddress}</a> with any question or
      request. You can also <a href="/delete-account">delete your account</a> without the app.</p>`;
  return renderPage({ title, contentHtml, supportEmail });
}

/** Publishes the documents that the app shows, for the store listings to link to. */
export async function registerLegalRoutes(app, { services }) {
  await app.register(helmet, PAGE_HELMET_OPTIONS);

  for (const [name, legalDocument] of Object.entries(LEGAL_DOCUMENTS)) {
    const html = renderDocument(legalDocument, services.config.SUPPORT_EMAIL);
    app.get(`/${name}`, { config: { isPublic: true }, schema: { hide: true } }, (request, reply) =>
      reply.type('text/html; charset=utf-8').send(html),
    );
  }
}
