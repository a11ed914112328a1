// An excerpt on a visit's card, such as the follow-up plan.
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import type { IconName } from '@/components/Icon';
import { IconLine } from '@/components/journal/IconLine';

export function VisitCardLine({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <IconLine icon={icon}>
      <AppText variant="bodySmall" numberOfLines={2}>
        {text}
      </AppText>
    </IconLine>
  );
}
