// The text for a failed location lookup, with the action that fixes it if there is one.
import { openSettings } from 'expo-linking';

import type { LookupErrorCode } from '@/hooks/useLocationLookup';
import { t } from '@/i18n';

interface LookupNotice {
  message: string;
  action?: { label: string; onPress: () => Promise<void> };
}

export function getLookupNotice(errorCode: LookupErrorCode): LookupNotice {
  const message = t(`map.lookupErrors.${errorCode}`);
  return errorCode === 'denied'
    ? { message, action: { label: t('common.openSettings'), onPress: openSettings } }
    : { message };
}
