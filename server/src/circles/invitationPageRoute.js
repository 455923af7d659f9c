import helmet from '@fastify/helmet';
import {
  formatInviteCode,
  INVITE_CODE_TTL_DAYS,
  parseInviteCode,
} from '@leeward/domain/inviteCode';
import { PAGE_HELMET_OPTIONS, renderPage } from '../pages/layout.js';

const INCOMPLETE_LINK_PAGE = {
  title: 'This link isn’t complete',
  contentHtml: '<p>Ask the person who invited you to send the link or the code again.</p>',
};

function buildInvitationPage(inviteCode) {
  return {
    title: 'You’re invited to a Circle',
    contentHtml: `<p>Someone would like you in their private Circle on Leeward. Joining is free.</p>
      <p class="invite-code">${formatInviteCode(inviteCode)}</p>
      <a class="button" href="leeward://join/${inviteCode}">Open in Leeward</a>
      <p>No Leeward yet? Install it from your phone’s app store, then open this link again or enter
        the code. A code lasts ${INVITE_CODE_TTL_DAYS} days.</p>`,
  };
}

/** The page behind an invitation link. It reads no Circle, so it cannot confirm a guessed code. */
export async function registerInvitationPageRoute(app, { services }) {
  await app.register(helmet, PAGE_HELMET_OPTIONS);

  app.get(
    '/invite/:inviteCode',
    { config: { isPublic: true }, schema: { hide: true } },
    ({ params }, reply) => {
      const inviteCode = parseInviteCode(params.inviteCode);
      const page = inviteCode ? buildInvitationPage(inviteCode) : INCOMPLETE_LINK_PAGE;
      return reply
        .code(inviteCode ? 200 : 404)
        .header('x-robots-tag', 'noindex')
        .type('text/html; charset=utf-8')
        .send(renderPage({ ...page, supportEmail: services.config.SUPPORT_EMAIL }));
    },
  );
}
