import { Refusal } from '@field-guide/core';

import type { Ports } from '../ports';

export interface Pin {
  salt: string;
  hash: string;
  wrongTries: number;
  lastWrongAt: number;
}

const FREE_TRIES = 3;
const FIRST_WAIT_MS = 30_000;
const LONGEST_WAIT_MS = 15 * 60_000;

const hashOf = ({ sha256 }: Ports, salt: string, digits: string) =>
  sha256(new TextEncoder().encode(`${salt}:${digits}`));

export async function makePin(ports: Ports, digits: string): Promise<Pin> {
  if (!/^\d{4}$/.test(digits)) throw new Refusal(400, 'invalid', 'A PIN has four digits.');
  const salt = ports.newId();
  return { salt, hash: await hashOf(ports, salt, digits), wrongTries: 0, lastWrongAt: 0 };
}

export async function pinMatches(ports: Ports, pin: Pin, digits: string): Promise<boolean> {
  return (await hashOf(ports, pin.salt, digits)) === pin.hash;
}

/** The wait doubles with each wrong try, so that a classmate cannot count up from 0000. */
export function checkPinWait({ wrongTries, lastWrongAt }: Pin, now: number): void {
  if (wrongTries < FREE_TRIES) return;
  const wait = Math.min(FIRST_WAIT_MS * 2 ** (wrongTries - FREE_TRIES), LONGEST_WAIT_MS);
  // The distance, so that a clock set back does not lock the student out until it catches up.
  const seconds = Math.ceil((wait - Math.abs(now - lastWrongAt)) / 1000);
  if (seconds <= 0) return;
  const span = seconds > 90 ? `${Math.ceil(seconds / 60)} minutes` : `${seconds} seconds`;
  throw new Refusal(429, 'pin_wait', `Too many wrong tries. Try again in ${span}.`);
}
