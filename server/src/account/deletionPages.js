import { CODE_TTL_MINUTES } from '@leeward/domain/signIn';
import escapeHtml from 'escape-html';

const ERROR_TEXTS = {
  invalid_email: 'Enter an email address, like sam@example.com.',
  invalid_code: 'Enter the 6-digit code from the email.',
  code_incorrect: 'That code isn’t right. Check the newest email and try again.',
  code_expired: 'That code no longer works. Please ask for a new one.',
  rate_limited: 'That’s a lot of tries. Please wait a little, then try again.',
  mail_unavailable: 'We couldn’t send the email. Check the address, or try again in a moment.',
  unknown: 'That didn’t work. Please enter your email address and try again.',
};

const SUBSCRIPTION_NOTICE_HTML = `<p class="notice">Deleting an account doesn’t cancel Premium.
  Cancel it in your app store so you aren’t charged again.</p>`;

function renderField({ name, label, value, attributes, errorCode }) {
  const errorText = errorCode ? ERROR_TEXTS[errorCode] : '';
  return `<label for="${name}">${label}</label>
    <input id="${name}" name="${name}" value="${escapeHtml(value)}" ${attributes} required
      aria-invalid="${Boolean(errorCode)}" aria-describedby="error">
    <p id="error" class="error" role="alert" ${errorCode ? '' : 'hidden'}>${errorText}</p>`;
}

export function buildEmailPage({ email = '', errorCode } = {}) {
  const fieldHtml = renderField({
    name: 'email',
    label: 'Email address',
    value: email,
    attributes: 'type="email" autocomplete="email"',
    errorCode,
  });
  return {
    title: 'Delete your account',
    contentHtml: `<p>This removes your history, AI chats and Circle messages. We’ll email you a code
      to check it’s you. For a copy of your data, export it in the app first.</p>
      <form method="post" action="/delete-account" novalidate>
        ${fieldHtml}
        <button class="button">Email me a code</button>
      </form>
      ${SUBSCRIPTION_NOTICE_HTML}`,
  };
}

export function buildCodePage({ email, code = '', errorCode }) {
  const fieldHtml = renderField({
    name: 'code',
    label: '6-digit code',
    value: code,
    attributes: 'inputmode="numeric" autocomplete="one-time-code"',
    errorCode,
  });
  return {
    title: 'Check your email',
    contentHtml: `<p>We sent a code to <strong>${escapeHtml(email)}</strong>. It works for
      ${CODE_TTL_MINUTES} minutes. Deleting can’t be undone.</p>
      <form method="post" action="/delete-account/confirm" novalidate>
        <input type="hidden" name="email" value="${escapeHtml(email)}">
        ${fieldHtml}
        <button class="button danger">Delete for good</button>
      </form>
      <p>No email? <a href="/delete-account">Ask for a new code</a>.</p>`,
  };
}

export const DELETED_PAGE = {
  title: 'Your account has been deleted',
  contentHtml: `<p>Your data leaves our servers within 30 days. A phone that is still signed in erases
    its copy the next time it connects. Panic Flow stays free, with no account.</p>
    ${SUBSCRIPTION_NOTICE_HTML}`,
};

export const NO_ACCOUNT_PAGE = {
  title: 'There’s nothing to delete',
  contentHtml: `<p>No Leeward account uses that address.
    <a href="/delete-account">Try another address</a>.</p>`,
};
