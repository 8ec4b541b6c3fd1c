import { APP_LINK_PREFIX, EMAIL_LINK_PATHS } from '../../core/schemas/auth';
import type { EmailPurpose } from '../db/tables';
import type { MailContent } from '../mail/createMailer';

const TEMPLATES = {
  sign_in: { subject: 'Sign in to Ramp Call', action: 'Sign in', path: EMAIL_LINK_PATHS.signIn },
  password_reset: {
    subject: 'Reset your Ramp Call password',
    action: 'Choose a new password',
    path: EMAIL_LINK_PATHS.passwordReset,
  },
};
const APP_LINK_LABEL = 'Open in the phone app';
const CODE_LABEL = 'Or enter this code in the app:';
const FOOTER =
  "The link or the code works once, within 15 minutes. If you didn't ask for this, ignore it.";

interface ProofEmail {
  purpose: EmailPurpose;
  publicUrl: string;
  token: string;
  code: string;
}

/** The HTML needs no escaping, because no value in it comes from a user. */
export function composeProofEmail({ purpose, publicUrl, token, code }: ProofEmail): MailContent {
  const { subject, action, path } = TEMPLATES[purpose];
  const webUrl = `${publicUrl}/${path}?token=${token}`;
  const appUrl = `${APP_LINK_PREFIX}${path}?token=${token}`;
  return {
    subject,
    text: [
      `${action}:\n${webUrl}`,
      `${APP_LINK_LABEL}:\n${appUrl}`,
      `${CODE_LABEL} ${code}`,
      FOOTER,
    ].join('\n\n'),
    html: `<div lang="en" style="font:16px/1.5 system-ui,sans-serif;max-width:480px">
  <h1 style="font-size:22px">${subject}</h1>
  <p><a href="${webUrl}" style="display:inline-block;padding:14px 24px;border-radius:12px;
    background:#0073ad;color:#fff;font-weight:700;text-decoration:none">${action}</a></p>
  <p><a href="${appUrl}">${APP_LINK_LABEL}</a></p>
  <p>${CODE_LABEL}<br><strong style="font-size:28px;letter-spacing:4px">${code}</strong></p>
  <p style="font-size:14px">${FOOTER}</p>
</div>`,
  };
}
