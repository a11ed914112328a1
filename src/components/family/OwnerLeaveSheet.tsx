// Leads an owner who wants to leave to a transfer or a dissolution.
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { t } from '@/i18n';

interface OwnerLeaveSheetProps {
  canTransfer: boolean;
  onTransfer: () => void;
  onDissolve: () => void;
  onClose: () => void;
}

export function OwnerLeaveSheet({
  canTransfer,
  onTransfer,
  onDissolve,
  onClose,
}: OwnerLeaveSheetProps): ReactElement {
  return (
    <BottomSheet title={t('family.leave.ownerTitle')} onClose={onClose}>
      <AppText color="textSecondary">{t('family.leave.ownerMessage')}</AppText>
      <View>
        <ListRow
          leading={<IconTile icon="swap-horizontal" />}
          title={t('family.transfer.action')}
          titleVariant="bodyStrong"
          subtitle={t(canTransfer ? 'family.transfer.hint' : 'family.transfer.unavailable')}
          hasChevron
          disabled={!canTransfer}
          onPress={onTransfer}
        />
        <ListRow
          leading={<IconTile icon="trash-outline" swatch="red" />}
          title={t('family.dissolve.action')}
          titleVariant="bodyStrong"
          subtitle={t('family.dissolve.hint')}
          hasChevron
          isDestructive
          onPress={onDissolve}
        />
      </View>
    </BottomSheet>
  );
}
