// What the owner can do with one member.
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BottomSheet } from '@/components/BottomSheet';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { t } from '@/i18n';
import type { FamilyMember } from '@/models/records';

interface MemberSheetProps {
  member: FamilyMember;
  onTransfer: () => void;
  onRemove: () => void;
  onClose: () => void;
}

export function MemberSheet({
  member,
  onTransfer,
  onRemove,
  onClose,
}: MemberSheetProps): ReactElement {
  return (
    <BottomSheet title={member.displayName} onClose={onClose}>
      <View>
        <ListRow
          leading={<IconTile icon="swap-horizontal" />}
          title={t('family.transfer.action')}
          titleVariant="bodyStrong"
          subtitle={t('family.transfer.memberHint')}
          hasChevron
          onPress={onTransfer}
        />
        <ListRow
          leading={<IconTile icon="person-remove-outline" swatch="red" />}
          title={t('family.remove.action')}
          titleVariant="bodyStrong"
          subtitle={t('family.remove.hint')}
          hasChevron
          isDestructive
          onPress={onRemove}
        />
      </View>
    </BottomSheet>
  );
}
