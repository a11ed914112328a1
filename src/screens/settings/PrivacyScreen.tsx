// What is stored where, and who can read it. docs/privacy.md has the details.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { GradientCard } from '@/components/GradientCard';
import { Icon } from '@/components/Icon';
import { IconParagraph } from '@/components/IconParagraph';
import { ExportRow } from '@/components/settings/ExportRow';
import { StackScreen } from '@/components/StackScreen';
import { t } from '@/i18n';
import { useAppTheme } from '@/ui/theme';
import { spacing } from '@/ui/tokens';

const SECTIONS = [
  { topic: 'phone', icon: 'phone-portrait', swatch: 'teal' },
  { topic: 'family', icon: 'people', swatch: 'pink' },
  { topic: 'server', icon: 'cloud', swatch: 'indigo' },
  { topic: 'location', icon: 'location', swatch: 'blue' },
  { topic: 'control', icon: 'hand-left', swatch: 'amber' },
] as const;

export function PrivacyScreen(): ReactElement {
  const { colors } = useAppTheme();

  return (
    <StackScreen title={t('settings.privacy.title')}>
      <GradientCard contentStyle={styles.summary}>
        <Icon name="shield-checkmark" size={36} color={colors.gradientAccent} />
        <AppText role="heading" variant="subtitle" color="onGradient" style={styles.text}>
          {t('settings.privacy.heading')}
        </AppText>
        <AppText variant="bodySmall" color="onGradient" style={styles.text}>
          {t('settings.privacy.summary')}
        </AppText>
      </GradientCard>
      {SECTIONS.map(({ topic, ...appearance }) => (
        <Card key={topic}>
          <IconParagraph
            {...appearance}
            title={t(`settings.privacy.${topic}.title`)}
            message={t(`settings.privacy.${topic}.message`)}
          />
        </Card>
      ))}
      <Card isList>
        <ExportRow />
      </Card>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', paddingVertical: spacing.lg },
  text: { textAlign: 'center' },
});
