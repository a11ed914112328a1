// A tinted strip that reports a status or a problem, optionally with an action.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useSwatch } from '@/ui/theme';
import { radii, sizes, spacing } from '@/ui/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const TONES = {
  warning: { swatch: 'amber', icon: 'warning-outline' },
  error: { swatch: 'red', icon: 'alert-circle-outline' },
  neutral: { swatch: 'slate', icon: 'information-circle-outline' },
} as const;

interface NoticeBannerProps {
  message: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  /** Short text at the end, such as a count. */
  detail?: string;
  action?: { label: string; onPress: () => void };
}

export function NoticeBanner({
  message,
  tone = 'neutral',
  icon,
  detail,
  action,
}: NoticeBannerProps): ReactElement {
  const { color, tint } = useSwatch(TONES[tone].swatch);
  const isError = tone === 'error';
  useAnnouncement(isError ? message : null);

  return (
    <View style={[styles.banner, { backgroundColor: tint }]}>
      <Icon name={icon ?? TONES[tone].icon} size={18} color={color} />
      <View style={styles.texts}>
        <AppText
          role={isError ? 'alert' : undefined}
          variant="control"
          style={[styles.message, { color }]}
        >
          {message}
        </AppText>
        {detail ? (
          <AppText variant="control" style={{ color }}>
            {detail}
          </AppText>
        ) : null}
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText variant="control" style={[styles.actionLabel, { color }]}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // An action that would squeeze the text moves beneath it.
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.input,
  },
  texts: {
    flexGrow: 1,
    flexBasis: '55%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingVertical: spacing.sm,
  },
  message: { maxWidth: '100%' },
  action: {
    maxWidth: '100%',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  actionLabel: { textAlign: 'right', textDecorationLine: 'underline' },
});
