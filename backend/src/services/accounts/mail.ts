import { isIPv4 } from 'node:net';

import { Refusal } from '@field-guide/core';
import { CODE_MINUTES } from '@field-guide/core/schemas/signInCodes';

import type { SendCode } from '../../context';
import type { Settings } from '../../settings';

/** Longer than the hour over which an address's e-mails are counted. */
export const LONG_CODE_HOURS = 2;
const SMTP_TIMEOUT_MS = 10_000;

/** Any other refusal, such as "Relaying denied", is the operator's to mend. */
const NO_SUCH_ADDRESS = /\b5\.1\.[1-3]\b|no such (user|mailbox)|user unknown|unknown user/i;

const isLoopback = (host: string) =>
  ['localhost', '[::1]'].includes(host) || (isIPv4(host) && host.startsWith('127.'));

/** It is set in the URL, as nodemailer prefers the options that it finds there. */
function withTlsRequired(smtpUrl: string): string {
  const url = new URL(smtpUrl);
  if (isLoopback(url.hostname)) return smtpUrl;
  url.searchParams.set('requireTLS', 'true');
  url.searchParams.delete('ignoreTLS');
  url.searchParams.delete('opportunisticTLS');
  return url.href;
}

export async function openTransport(mail: NonNullable<Settings['mail']>) {
  const { createTransport } = await import('nodemailer');
  return createTransport({
    url: withTlsRequired(mail.smtpUrl),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
}

/** Sends codes by mail or, on a server with no mail set up, prints them for the operator. */
export async function createCodeSender(
  mail: Settings['mail'],
  print: (line: string) => void,
): Promise<SendCode> {
  if (!mail) {
    return async (email, code, longCode) => {
      print(`Long code for ${email}: ${longCode}`);
      print(`Sign-in code for ${email}: ${code}`);
    };
  }

  const transport = await openTransport(mail);
  return async (email, code, longCode) => {
    try {
      await transport.sendMail({
        from: mail.from,
        to: email,
        subject: 'Your field guide sign-in code',
        text: [
          `Your sign-in code is ${code}`,
          `It works once, for ${CODE_MINUTES} minutes.`,
          `If the app does not take it, use this long code:\n${longCode}`,
          `The long code works once, for ${LONG_CODE_HOURS} hours.`,
          'If you did not ask for it, you can ignore this message.',
        ].join('\n\n'),
      });
    } catch (error) {
      const failure = error as Error & { command?: string; response?: string };
      const cause = failure.message.replaceAll(code, '******').replaceAll(longCode, '******');
      print(`Mail could not be sent: ${cause}`);
      if (failure.command === 'RCPT TO' && NO_SUCH_ADDRESS.test(failure.response ?? '')) {
        const message = 'The mail server does not accept that address. Check its spelling.';
        throw new Refusal(400, 'address_refused', message);
      }
      const message = 'The e-mail could not be sent. Try again, or tell whoever runs this server.';
      throw new Refusal(503, 'mail_failed', message);
    }
  };
}
