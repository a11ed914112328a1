// The family's invite code, with Share and Copy.
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { Share, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { GradientCard } from '@/components/GradientCard';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSnackbar } from '@/hooks/useSnackbar';
import { t } from '@/i18n';
import type { Family } from '@/models/records';
import { spacing } from '@/ui/tokens';

// The widest code still fits a 320-point screen. adjustsFontSizeToFit is no alternative: with a
// line height, a rounding error makes iOS shrink the text to 4 points.
const MAX_CODE_SCALE = 1.1;

export function InviteCodeCard({ family }: { family: Family }): ReactElement {
  const { name, inviteCode } = family;
  const showSnackbar = useSnackbar();
  const shareAction = useAsyncAction();
  const copyAction = useAsyncAction();

  async function shareCode(): Promise<void> {
    await Share.share({ message: t('family.invite.message', { name, code: inviteCode }) });
  }

  async function copyCode(): Promise<void> {
    await setStringAsync(inviteCode);
    showSnackbar(t('family.invite.copied'));
  }

  return (
    <GradientCard contentStyle={styles.content}>
      <AppText variant="label" color="onGradient">
        {t('family.invite.title')}
      </AppText>
      {/* The spaces make a screen reader spell the code. */}
      <AppText
        aria-label={[...inviteCode].join(' ')}
        variant="title"
        color="onGradient"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CODE_SCALE}
        style={styles.code}
      >
        {inviteCode}
      </AppText>
      <ButtonRow>
        <Button
          variant="onGradient"
          icon="share-outline"
          label={t('common.share')}
          onPress={() => shareAction.run(shareCode)}
        />
        <Button
          variant="onGradient"
          icon="copy-outline"
          label={t('common.copy')}
          onPress={() => copyAction.run(copyCode)}
        />
      </ButtonRow>
    </GradientCard>
  );
}

const LETTER_SPACING = 7;

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: 6, paddingTop: 20, paddingBottom: spacing.lg },
  // The padding balances the spacing that follows the last character.
  code: {
    fontSize: 36,
    lineHeight: 46,
    letterSpacing: LETTER_SPACING,
    paddingLeft: LETTER_SPACING,
  },
});
