import type { MailInbox } from '../../dev/mail/startMailInbox';

/** Waits for the next email to `address` and returns its link's token and its code. */
export async function readEmailSecrets(inbox: MailInbox, address: string) {
  const { links, text } = await inbox.waitForMessage(address);
  return {
    token: new URL(links[0]).searchParams.get('token')!,
    code: text.match(/: (\d{8})\b/)![1],
  };
}

/** Returns `secret` with a different first character. */
export const alterSecret = (secret: string) => (secret[0] === '0' ? '1' : '0') + secret.slice(1);
