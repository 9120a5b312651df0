/** The `1` is the format. A new format takes new keys and carries the outbox and settings over. */
const ROOT = 'driver-health:1:';

export const ACCOUNT_KEY = `${ROOT}account`;
export const ACTIVE_TAB_KEY = `${ROOT}tab`;
export const WEB_TOKEN_KEY = `${ROOT}token`;

export const settingKey = (name: string): string => `${ROOT}setting:${name}`;

export const EARLIER_ACCOUNT_PREFIX = `${ROOT}earlier-account:`;
export const pagePrefix = (uid: string): string => `${ROOT}page:${uid}:`;
export const outboxPrefix = (uid: string): string => `${ROOT}outbox:${uid}:`;
export const unfinishedKey = (uid: string, changeId: string): string =>
  `${ROOT}unfinished:${uid}:${changeId}`;
export const unsentTextPrefix = (uid: string): string => `${ROOT}unsent:${uid}:`;
