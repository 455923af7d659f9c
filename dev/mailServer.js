import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Starts an SMTP server on loopback that passes each email to `onMail({ to, subject, text })`. */
export async function startMailServer(onMail) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject, text }) => {
        onMail({ to: session.envelope.rcptTo[0].address, subject, text });
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    environment: { SMTP_URL: `smtp://127.0.0.1:${listener.address().port}` },
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
