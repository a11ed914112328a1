// "Tomorrow", "1 week" and "2 weeks", for a ChipGroup.
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';

import { Chip } from '@/components/Chip';
import { useNow } from '@/hooks/useNow';
import { t } from '@/i18n';
import { getQuickDate, QUICK_DATES } from '@/models/nextVisit';

interface QuickDateChipsProps {
  value: Date | null;
  /** Supplies the clock time while `value` is null. */
  defaultTime: Date;
  onChange: (value: Date) => void;
}

export function QuickDateChips({
  value,
  defaultTime,
  onChange,
}: QuickDateChipsProps): ReactElement[] {
  const now = useNow();
  return QUICK_DATES.map(({ name, dayCount }) => {
    const date = getQuickDate(dayCount, value ?? defaultTime, now);
    return (
      <Chip
        key={name}
        role="radio"
        label={t(`journal.quickDates.${name}`)}
        isSelected={value !== null && isSameDay(value, date)}
        onPress={() => onChange(date)}
      />
    );
  });
}
