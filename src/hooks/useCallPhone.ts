// Starts a phone call, or says that the device cannot, as on most tablets.
import { openURL } from 'expo-linking';

import { t } from '@/i18n';
import { getPhoneUrl } from '@/models/phoneUrl';

import { useSnackbar } from './useSnackbar';

export function useCallPhone(): (phone: string) => void {
  const showSnackbar = useSnackbar();
  return (phone) => {
    openURL(getPhoneUrl(phone)).catch(() => showSnackbar(t('journal.detail.callFailed')));
  };
}
