import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import type { RateLimit } from '../../platform/rate-limits';

export const MAX_ATTEMPTS_PER_CODE = 5;

export const FAILURES_PER_EMAIL: RateLimit = {
  name: 'sign-in-failures-per-email',
  maxHitCount: 20,
  windowMs: millisecondsInDay,
  message: 'Too many wrong codes for this address. Please try again tomorrow.',
};

export const MAILS_PER_EMAIL: RateLimit = {
  name: 'sign-in-mails-per-email',
  maxHitCount: 10,
  windowMs: millisecondsInHour,
  message:
    "We've sent several codes to this address. Please try again in an hour.",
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
