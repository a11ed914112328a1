// A label as a checkbox chip in its own colour.
import type { ReactElement } from 'react';

import { Chip } from '@/components/Chip';
import type { Label } from '@/models/records';
import { getSwatchName } from '@/ui/swatches';

interface LabelChipProps {
  label: Label;
  isSelected: boolean;
  onPress: () => void;
}

export function LabelChip({ label, ...chipProps }: LabelChipProps): ReactElement {
  return <Chip hasDot label={label.name} swatch={getSwatchName(label.color)} {...chipProps} />;
}
