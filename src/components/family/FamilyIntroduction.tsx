// The Family tab without a group: what sharing does, and the two ways to start.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { GradientCard } from '@/components/GradientCard';
import { IconParagraph } from '@/components/IconParagraph';
import { t } from '@/i18n';
import { MAX_MEMBER_COUNT } from '@/models/family';
import type { StackNavigation } from '@/navigation/routes';
import { spacing } from '@/ui/tokens';

import { SharedListIllustration } from './SharedListIllustration';

const BENEFITS = [
  { key: 'shared', icon: 'people', swatch: 'pink' },
  { key: 'private', icon: 'lock-closed', swatch: 'amber' },
  { key: 'leave', icon: 'copy', swatch: 'blue' },
] as const;

export function FamilyIntroduction(): ReactElement {
  const navigation = useNavigation<StackNavigation>();

  return (
    <>
      <GradientCard contentStyle={styles.hero}>
        <SharedListIllustration />
        <View style={styles.heroTexts}>
          <AppText role="heading" variant="subtitle" color="onGradient" style={styles.heroText}>
            {t('family.introduction.title')}
          </AppText>
          <AppText variant="bodySmall" color="onGradient" style={styles.heroText}>
            {t('family.introduction.message', { count: MAX_MEMBER_COUNT })}
          </AppText>
        </View>
      </GradientCard>
      <ButtonRow>
        <Button
          icon="add"
          label={t('family.create.action')}
          onPress={() => navigation.navigate('CreateFamily')}
        />
        <Button
          variant="tonal"
          icon="key-outline"
          label={t('family.join.action')}
          onPress={() => navigation.navigate('JoinFamily')}
        />
      </ButtonRow>
      <Card style={styles.benefits}>
        {BENEFITS.map(({ key, ...tileProps }) => (
          <IconParagraph
            key={key}
            {...tileProps}
            title={t(`family.introduction.${key}Title`)}
            message={t(`family.introduction.${key}Message`)}
          />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.lg, paddingVertical: spacing.xl },
  heroTexts: { gap: spacing.xs },
  heroText: { textAlign: 'center' },
  benefits: { gap: spacing.lg, paddingVertical: spacing.lg },
});
