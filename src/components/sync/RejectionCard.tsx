// One refused change: what it was, why it failed, its text and what can be done with it.
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { NoticeBanner } from '@/components/NoticeBanner';
import { useNow } from '@/hooks/useNow';
import { useSessionState } from '@/hooks/useSession';
import { formatDateTime } from '@/i18n/dates';
import type { Rejection } from '@/models/mutations';

import { describeRejection } from './describeRejection';
import { RejectionActions } from './RejectionActions';

export function RejectionCard({ rejection }: { rejection: Rejection }): ReactElement {
  const labels = useSessionState((state) => state.records.labels);
  const now = useNow();
  const description = describeRejection(rejection, labels, now);

  return (
    <Card>
      <View>
        <AppText role="heading" variant="heading">
          {rejection.subjectName}
        </AppText>
        <AppText variant="bodySmall" color="textSecondary">
          {description.change} • {formatDateTime(rejection.savedAt, now)}
        </AppText>
      </View>
      <NoticeBanner tone="warning" message={description.reason} />
      {description.fields.map(({ label, text }) => (
        <View key={label}>
          <AppText variant="label" color="textSecondary">
            {label}
          </AppText>
          <AppText selectable>{text}</AppText>
        </View>
      ))}
      <RejectionActions rejection={rejection} fields={description.fields} />
    </Card>
  );
}
