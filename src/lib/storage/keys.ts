// Every storage key. A change to a stored format needs a new version here, and a migration.
const PREFIX = 'porchlight:v1';

export const DEVICE_KEYS = {
  deviceId: `${PREFIX}:deviceId`,
  credentials: `${PREFIX}:credentials`,
  expiredEmail: `${PREFIX}:expiredEmail`,
  appearance: `${PREFIX}:appearance`,
  revocationPrefix: `${PREFIX}:revocation:`,
};

export interface UserKeys {
  profile: string;
  scopePrefix: string;
  outboxPrefix: string;
  rejectionPrefix: string;
  draftPrefix: string;
}

export function getUserKeys(userId: string): UserKeys {
  const userPrefix = `${PREFIX}:${userId}`;
  return {
    profile: `${userPrefix}:profile`,
    scopePrefix: `${userPrefix}:scope:`,
    outboxPrefix: `${userPrefix}:outbox:`,
    rejectionPrefix: `${userPrefix}:rejection:`,
    draftPrefix: `${userPrefix}:draft:`,
  };
}

/** The key of a scope's cursor or of one of its shards. */
export function getScopeKey(keys: UserKeys, scopeId: string, suffix: 'cursor' | number): string {
  return `${keys.scopePrefix}${scopeId}:${suffix}`;
}

export function parseScopeId(keys: UserKeys, scopeKey: string): string {
  return scopeKey.slice(keys.scopePrefix.length, scopeKey.lastIndexOf(':'));
}
