// A sheet of actions, each with an explanation, that lead to their own confirmation.
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BottomSheet } from '@/components/BottomSheet';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow, type ListRowProps } from '@/components/ListRow';

interface ActionSheetProps {
  title: string;
  subtitle?: string;
  /** An element that is `false` is omitted. */
  actions: ((ListRowProps & { icon: IconName }) | false)[];
  onClose: () => void;
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <BottomSheet {...sheetProps}>
      <View>
        {actions
          .filter((action) => action !== false)
          .map(({ icon, ...rowProps }) => (
            <ListRow
              key={rowProps.title}
              {...rowProps}
              leading={<IconTile icon={icon} swatch={rowProps.isDestructive ? 'red' : 'teal'} />}
              titleVariant="bodyStrong"
              hasChevron
            />
          ))}
      </View>
    </BottomSheet>
  );
}
