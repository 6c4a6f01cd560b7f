import { isIP } from 'node:net';
import { join, resolve } from 'node:path';

import { DEFAULT_SETTINGS, type Box } from '@field-guide/core';
import * as z from 'zod';

import { PACKAGE_ROOT } from './installation';

/** A fault in how the server was set up. Its message is the one line that the operator sees. */
export class SetupError extends Error {
  override name = 'SetupError';
}

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  /** The built web app. */
  webDir: string;
  /** Expo's dev server, whose pages may call the API. */
  devOrigin: string | null;
  mail: { smtpUrl: string; from: string } | null;
  serviceBox: Box;
  timeZone: string;
  /** The addresses of the proxies whose `X-Forwarded-For` is believed. */
  trustProxy: string[];
}

const commaList = (text: string) => text.split(',').map((part) => part.trim());

function isBox(numbers: number[]): boolean {
  const [west = NaN, south = NaN, east = NaN, north = NaN] = numbers;
  const onEarth = west >= -180 && east <= 180 && south >= -90 && north <= 90;
  return numbers.length === 4 && onEarth && west < east && south < north;
}

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const isProxyAddress = (text: string) =>
  text === 'loopback' ||
  isIP(text) !== 0 ||
  z.union([z.cidrv4(), z.cidrv6()]).safeParse(text).success;

const PORT_RULE = 'must be a whole number from 0 to 65535';

const environmentSchema = z.object({
  PORT: z.coerce
    .number(PORT_RULE)
    .int(PORT_RULE)
    .min(0, PORT_RULE)
    .max(65_535, PORT_RULE)
    .default(8470),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('./data'),
  WEB_DIR: z.string().default(join(PACKAGE_ROOT, 'dist', 'web')),
  DEV_ORIGIN: z.url('must be an address such as http://localhost:8081').optional(),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'must look like smtps://user:password@mail.example.org' })
    .optional(),
  MAIL_FROM: z.string().includes('@', 'must hold an e-mail address').optional(),
  SERVICE_BOX: z
    .string()
    .transform((text) => commaList(text).map(parseFloat))
    .refine(isBox, 'must be west,south,east,north in degrees, such as -115.0,46.9,-113.5,48.1')
    .default(DEFAULT_SETTINGS.serviceBox),
  TIME_ZONE: z
    .string()
    .refine(isTimeZone, 'must be a time zone name, such as America/Denver')
    .default(DEFAULT_SETTINGS.timeZone),
  TRUST_PROXY: z
    .string()
    .transform(commaList)
    .refine((list) => list.every(isProxyAddress), "must be your proxy's address, such as 127.0.0.1")
    .default([]),
});

export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.entries(env).filter(([, value]) => value?.trim());
  const parsed = environmentSchema.safeParse(Object.fromEntries(given));
  if (!parsed.success) {
    const { path, message } = parsed.error.issues[0]!;
    throw new SetupError(`${String(path[0])} ${message}.`);
  }
  const { SMTP_URL, MAIL_FROM, ...values } = parsed.data;
  if (SMTP_URL && !MAIL_FROM) {
    throw new SetupError(
      'MAIL_FROM is needed with SMTP_URL: the address that codes are sent from.',
    );
  }
  return {
    port: values.PORT,
    host: values.HOST,
    dataDir: resolve(values.DATA_DIR),
    webDir: resolve(values.WEB_DIR),
    devOrigin: values.DEV_ORIGIN ?? null,
    mail: SMTP_URL && MAIL_FROM ? { smtpUrl: SMTP_URL, from: MAIL_FROM } : null,
    serviceBox: values.SERVICE_BOX as Box,
    timeZone: values.TIME_ZONE,
    trustProxy: values.TRUST_PROXY,
  };
}
