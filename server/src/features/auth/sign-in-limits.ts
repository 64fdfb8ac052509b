import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import type { RateLimit } from '../../platform/rate-limits';

export const MAX_FAILURES_PER_CODE = 5;

const FAILURES_PER_EMAIL_AND_IP: RateLimit = {
  name: 'sign-in-failures-per-email-and-ip',
  maxHitCount: 20,
  windowMs: millisecondsInDay,
  message: 'Too many wrong codes for this address. Please try again tomorrow.',
};

const FAILURES_PER_EMAIL: RateLimit = {
  ...FAILURES_PER_EMAIL_AND_IP,
  name: 'sign-in-failures-per-email',
  maxHitCount: 200,
};

const MAILS_PER_EMAIL_AND_IP: RateLimit = {
  name: 'sign-in-mails-per-email-and-ip',
  maxHitCount: 10,
  windowMs: millisecondsInHour,
  message:
    "We've sent several codes to this address. Please try again in an hour.",
};

const MAILS_PER_EMAIL: RateLimit = {
  ...MAILS_PER_EMAIL_AND_IP,
  name: 'sign-in-mails-per-email',
  maxHitCount: 50,
};

/** High enough for a book club that signs up on one Wi-Fi network. */
export const MAILS_PER_IP: RateLimit = {
  name: 'sign-in-mails-per-ip',
  maxHitCount: 100,
  windowMs: millisecondsInHour,
  message:
    'Too many codes were requested from your network. Please try again in an hour.',
};

export const INVITE_CHECKS_PER_IP: RateLimit = {
  name: 'invite-checks-per-ip',
  maxHitCount: 200,
  windowMs: millisecondsInHour,
  message:
    'Too many invites were tried from your network. Please try again in an hour.',
};

type Counter = [limit: RateLimit, subject: string];

// One network reaches its own limit long before it can lock the address.

export function listFailureCounters(
  email: string,
  clientIp: string,
): Counter[] {
  return [
    [FAILURES_PER_EMAIL_AND_IP, `${email} ${clientIp}`],
    [FAILURES_PER_EMAIL, email],
  ];
}

export function listMailCounters(email: string, clientIp: string): Counter[] {
  return [
    [MAILS_PER_EMAIL_AND_IP, `${email} ${clientIp}`],
    [MAILS_PER_EMAIL, email],
  ];
}
