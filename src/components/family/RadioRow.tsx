// One option of a single choice, with room for an explanation.
import type { ReactElement } from 'react';

import { Icon } from '@/components/Icon';
import { ListRow, type ListRowProps } from '@/components/ListRow';
import { useAppTheme } from '@/ui/theme';

interface RadioRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  isSelected: boolean;
  onSelect: () => void;
}

export function RadioRow({ isSelected, onSelect, ...rowProps }: RadioRowProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <ListRow
      {...rowProps}
      titleVariant="bodyStrong"
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      trailing={
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={isSelected ? colors.primary : colors.outline}
        />
      }
    />
  );
}
