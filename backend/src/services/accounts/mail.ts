import { Refusal } from '@field-guide/core';
import { createTransport } from 'nodemailer';

import type { SendCode } from '../../context';
import type { Settings } from '../../settings';

export const CODE_MINUTES = 10;
const SMTP_TIMEOUT_MS = 10_000;

/** Sends codes by mail or, on a server with no mail set up, prints them for the operator. */
export function createCodeSender(mail: Settings['mail'], print: (line: string) => void): SendCode {
  if (!mail) return async (email, code) => print(`Sign-in code for ${email}: ${code}`);

  const transport = createTransport({
    url: mail.smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return async (email, code) => {
    try {
      await transport.sendMail({
        from: mail.from,
        to: email,
        subject: 'Your field guide sign-in code',
        text: [
          `Your sign-in code is ${code}`,
          `It works once, for ${CODE_MINUTES} minutes.`,
          'If you did not ask for it, you can ignore this message.',
        ].join('\n\n'),
      });
    } catch (error) {
      const failure = error as Error & { command?: string; responseCode?: number };
      print(`Mail could not be sent: ${failure.message.replaceAll(code, '******')}`);
      if (failure.command === 'RCPT TO' && (failure.responseCode ?? 0) >= 500) {
        const message = 'The mail server does not accept that address. Check its spelling.';
        throw new Refusal(400, 'address_refused', message);
      }
      const message = 'The e-mail could not be sent. Try again, or tell whoever runs this server.';
      throw new Refusal(503, 'mail_failed', message);
    }
  };
}
