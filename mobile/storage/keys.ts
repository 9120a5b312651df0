/** The `1` is the format. A new format takes new keys and carries the outbox and settings over. */
const ROOT = 'driver-health:1:';

export const ACCOUNT_KEY = `${ROOT}account`;
export const ACTIVE_TAB_KEY = `${ROOT}tab`;
export const WEB_TOKEN_KEY = `${ROOT}token`;

export const settingKey = (name: string): string => `${ROOT}setting:${name}`;

export const ALL_PAGES_PREFIX = `${ROOT}page:`;
export const pagePrefix = (uid: string): string => `${ALL_PAGES_PREFIX}${uid}:`;
export const outboxPrefix = (uid: string): string => `${ROOT}outbox:${uid}:`;
export const unsentTextPrefix = (uid: string): string => `${ROOT}unsent:${uid}:`;
