// The offer of a reminder for a next-visit date.
import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/SwitchRow';
import { useNow } from '@/hooks/useNow';
import { useReminderPermissions } from '@/hooks/useReminderPermissions';
import { t } from '@/i18n';

interface RemindMeRowProps {
  nextVisitAt: Date;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function RemindMeRow({ nextVisitAt, value, onChange }: RemindMeRowProps): ReactElement {
  const now = useNow();
  const { permission } = useReminderPermissions();

  function getWarning(): string | undefined {
    if (nextVisitAt <= now) {
      return t('reminders.timePassed');
    }
    return permission === 'denied' ? t('reminders.notificationsOff') : undefined;
  }

  return (
    <SwitchRow
      title={t('reminders.remindMe')}
      subtitle={value ? getWarning() : undefined}
      value={value}
      onChange={onChange}
    />
  );
}
