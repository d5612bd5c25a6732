import { MailDev } from 'maildev';
import path from 'node:path';
import { dataDirectory } from '../paths.ts';
import { loopbackAddress, type Ports } from './network.ts';

interface Inbox {
  getLatestEmailText(address: string): Promise<string | undefined>;
  stop(): Promise<void>;
}

/** Starts the SMTP listener and its web page. Both stay on loopback: the email holds sign-in codes. */
export async function startInbox(ports: Ports): Promise<Inbox> {
  const mailDev = new MailDev({
    smtp: ports.smtp,
    ip: loopbackAddress,
    web: ports.inbox,
    webIp: loopbackAddress,
    mailDirectory: path.join(dataDirectory, 'mail'),
    silent: true,
  });
  const { storage } = await mailDev.start();

  return {
    async getLatestEmailText(address) {
      const { items } = await storage.list({ search: address, sort: 'desc' });
      return items.find(({ to }) => to.some((recipient) => recipient.address === address))?.text;
    },
    stop: () => mailDev.stop(),
  };
}
