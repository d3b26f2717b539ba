import { readdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';

import PostalMime from 'postal-mime';

import { retryUntilSuccess } from './retryUntilSuccess';

interface ReceivedMail {
  link: string | undefined;
  code: string | undefined;
}

export interface Mailbox {
  /** Waits for a mail to `recipient` and removes it from the mailbox. */
  takeMail: (recipient: string) => Promise<ReceivedMail>;
}

/** Reads the Maildir that the local SMTP server writes. */
export function createMailbox(mailDirectory: string): Mailbox {
  const inboxDirectory = path.join(mailDirectory, 'new');

  async function takeDeliveredMail(recipient: string): Promise<ReceivedMail> {
    for (const fileName of await readdir(inboxDirectory)) {
      const filePath = path.join(inboxDirectory, fileName);
      const { to, text = '' } = await PostalMime.parse(await readFile(filePath));
      if (to?.[0]?.address !== recipient) continue;
      await rm(filePath);
      return { link: /http\S+/.exec(text)?.[0], code: /app: (\d{6})/.exec(text)?.[1] };
    }
    throw new Error(`No mail to ${recipient} was delivered.`);
  }

  return { takeMail: (recipient) => retryUntilSuccess(() => takeDeliveredMail(recipient)) };
}
