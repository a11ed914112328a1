// Toggles the user's private star on a visit.
import type { ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSession } from '@/hooks/useSession';
import { t } from '@/i18n';
import type { VisitSummary } from '@/models/visitSummary';
import { setFavourite } from '@/store/visitActions';
import { playSaveHaptic } from '@/ui/haptics';
import { useAppTheme } from '@/ui/theme';

interface StarButtonProps {
  summary: VisitSummary;
  variant: 'plain' | 'surface';
}

export function StarButton({ summary, variant }: StarButtonProps): ReactElement {
  const { visit, isFavourite } = summary;
  const { colors } = useAppTheme();
  const session = useSession();
  const { run } = useAsyncAction();
  const outlineColor = variant === 'plain' ? colors.outline : colors.text;

  async function toggleFavourite(): Promise<void> {
    await setFavourite(session, visit.id, !isFavourite);
    playSaveHaptic();
  }

  return (
    <IconButton
      role="checkbox"
      aria-checked={isFavourite}
      label={t('visits.favourite', { name: visit.name })}
      variant={variant}
      icon={isFavourite ? 'star' : 'star-outline'}
      iconColor={isFavourite ? colors.star : outlineColor}
      onPress={() => void run(toggleFavourite)}
    />
  );
}
