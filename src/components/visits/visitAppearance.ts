// The icon and colour that stand for a visit on its card, pin and callout.
import type { IconName } from '@/components/Icon';
import type { Label, VisitType } from '@/models/records';
import { getSwatchName, type SwatchName } from '@/ui/swatches';

const TYPE_ICONS: Record<VisitType, IconName> = {
  initial: 'chatbubble',
  followup: 'repeat',
  study: 'book',
};

export interface VisitAppearance {
  icon: IconName;
  swatch: SwatchName;
}

/** The icon follows the type, and the colour the first label. */
export function getVisitAppearance(type: VisitType, labels: readonly Label[]): VisitAppearance {
  return { icon: TYPE_ICONS[type], swatch: getSwatchName(labels[0]?.color) };
}
