import escapeHtml from 'escape-html';

/** The @fastify/helmet options of a public page, which runs no script and cannot be framed. */
export const PAGE_HELMET_OPTIONS = {
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      scriptSrc: ["'none'"],
      formAction: ["'self'"],
      frameAncestors: ["'none'"],
      baseUri: ["'none'"],
    },
  },
};

/** Returns the HTML document of a public page. `contentHtml` must already be escaped. */
export function renderPage({ title, contentHtml, supportEmail }) {
  const supportAddress = escapeHtml(supportEmail);
  return `<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${escapeHtml(title)} · Leeward</title>
    <link rel="stylesheet" href="/pages/page.css">
  </head>
  <body>
    <header>Leeward</header>
    <main>
      <h1>${escapeHtml(title)}</h1>
      ${contentHtml}
    </main>
    <footer>Need a hand? Write to <a href="mailto:${supportAddress}">${supportAddress}</a>.</footer>
  </body>
</html>`;
}
