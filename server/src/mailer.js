import nodemailer from 'nodemailer';

const SMTP_TIMEOUT_MS = 8000;

export function createMailer({ smtpUrl, from, timeoutMs = SMTP_TIMEOUT_MS }) {
  // nodemailer reads transport options from the query string of a connection URL.
  const url = new URL(smtpUrl);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    url.searchParams.set(option, timeoutMs);
  }
  const transport = nodemailer.createTransport(url.href);

  return {
    sendMail: ({ to, subject, text }) =>
      transport.sendMail({ from: { name: 'Leeward', address: from }, to, subject, text }),
  };
}
