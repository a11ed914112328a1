// Asks whether the user's personal visits move to the family that they create or join.
import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { SectionHeading } from '@/components/SectionHeading';
import { t } from '@/i18n';

import { RadioRow } from './RadioRow';

interface MoveChoiceProps {
  visitCount: number;
  shouldMoveVisits: boolean;
  onChange: (shouldMoveVisits: boolean) => void;
}

export function MoveChoice({
  visitCount,
  shouldMoveVisits,
  onChange,
}: MoveChoiceProps): ReactElement {
  const title = t('family.move.title', { count: visitCount });
  return (
    <>
      <SectionHeading title={title} />
      <Card isList role="radiogroup" aria-label={title}>
        <RadioRow
          leading={<IconTile icon="people" swatch="pink" />}
          title={t('family.move.share')}
          subtitle={t('family.move.shareHint', { count: visitCount })}
          isSelected={shouldMoveVisits}
          onSelect={() => onChange(true)}
        />
        <RadioRow
          leading={<IconTile icon="lock-closed" swatch="slate" />}
          title={t('family.move.keep')}
          subtitle={t('family.move.keepHint', { count: visitCount })}
          isSelected={!shouldMoveVisits}
          onSelect={() => onChange(false)}
        />
      </Card>
    </>
  );
}
