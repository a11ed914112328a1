// Marks a visit or journal entry with a change that the server refused.
import type { ReactElement } from 'react';

import { Pill } from '@/components/Pill';
import { t } from '@/i18n';

export function RejectionPill(): ReactElement {
  return <Pill swatch="red" icon="alert-circle" label={t('sync.rejections.title')} />;
}
