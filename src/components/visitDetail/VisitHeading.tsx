// Who the visit is: name, address, type, first contact, phone and labels.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { VisitPills } from '@/components/visits/VisitPills';
import { useCallPhone } from '@/hooks/useCallPhone';
import { useNow } from '@/hooks/useNow';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import type { VisitSummary } from '@/models/visitSummary';
import { useAppTheme } from '@/ui/theme';
import { sizes, spacing } from '@/ui/tokens';

// A longer description is set smaller, so that the actions and the plan stay in view.
const MAX_FULL_SIZE_NAME_LENGTH = 36;

function PhoneLink({ phone }: { phone: string }): ReactElement {
  const { colors } = useAppTheme();
  const callPhone = useCallPhone();
  return (
    <Touchable
      role="link"
      aria-label={t('journal.detail.callNumber', { phone })}
      onPress={() => callPhone(phone)}
      style={styles.phone}
    >
      <Icon name="call-outline" size={15} color={colors.primary} />
      <AppText variant="control" color="primary" style={styles.phoneText}>
        {phone}
      </AppText>
    </Touchable>
  );
}

export function VisitHeading({ summary }: { summary: VisitSummary }): ReactElement {
  const { name, address, type, firstContactAt, phone } = summary.visit;
  const now = useNow();

  return (
    <View style={styles.heading}>
      <View>
        <AppText
          role="heading"
          variant="title"
          style={[styles.name, name.length > MAX_FULL_SIZE_NAME_LENGTH && styles.longName]}
        >
          {name}
        </AppText>
        {address ? (
          <AppText selectable variant="bodySmall" color="textSecondary">
            {address}
          </AppText>
        ) : null}
        <AppText variant="bodySmall" color="textSecondary">
          {t('journal.detail.firstContact', {
            type: t(`visits.types.${type}`),
            date: formatDate(firstContactAt, now),
          })}
        </AppText>
      </View>
      {phone ? <PhoneLink phone={phone} /> : null}
      <VisitPills summary={summary} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm },
  name: { marginBottom: spacing.xs },
  longName: { fontSize: 22, lineHeight: 28 },
  // The negative margin lets the touch target use the gaps around it.
  phone: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    marginVertical: -spacing.md,
    paddingVertical: spacing.md,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  phoneText: { flexShrink: 1 },
});
