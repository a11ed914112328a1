// A row of the Settings tab, marked by a coloured tile.
import type { ReactElement } from 'react';

import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow, type ListRowProps } from '@/components/ListRow';
import type { SwatchName } from '@/ui/swatches';

interface SettingsRowProps extends Omit<ListRowProps, 'leading' | 'hasChevron'> {
  icon: IconName;
  swatch: SwatchName;
}

export function SettingsRow({ icon, swatch, ...rowProps }: SettingsRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      leading={<IconTile icon={icon} swatch={swatch} size={34} />}
      hasChevron={rowProps.onPress !== undefined}
    />
  );
}
