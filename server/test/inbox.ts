import { simpleParser, type ParsedMail } from 'mailparser';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';

/** Starts a real SMTP listener on a free loopback port that keeps what it receives. */
export async function startInbox() {
  const received: { recipients: string[]; email: ParsedMail }[] = [];
  let isRefusing = false;
  const smtpServer = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    onRcptTo: (_address, _session, callback) =>
      callback(isRefusing ? new Error('The test inbox refuses all mail.') : null),
    onData(stream, session, callback) {
      simpleParser(stream).then((email) => {
        received.push({ recipients: session.envelope.rcptTo.map((to) => to.address), email });
        callback();
      }, callback);
    },
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${(smtpServer.server.address() as AddressInfo).port}`,
    getEmails: (address: string) =>
      received.filter(({ recipients }) => recipients.includes(address)).map(({ email }) => email),
    setRefusing(value: boolean) {
      isRefusing = value;
    },
    close: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
}
