// Joins a family by its invite code.
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { MembershipEditor } from '@/components/family/MembershipEditor';
import { useSession } from '@/hooks/useSession';
import { t } from '@/i18n';
import { joinFamilyFormSchema } from '@/models/familyForms';
import { joinFamily } from '@/store/familyActions';
import { fontFamilies } from '@/ui/typography';

// Above this scale, a whole code does not fit the field on a 320-point screen.
const MAX_CODE_SCALE = 1.4;

export function JoinFamilyScreen(): ReactElement {
  const session = useSession();
  const form = useForm({
    resolver: zodResolver(joinFamilyFormSchema),
    defaultValues: { inviteCode: '' },
  });

  return (
    <MembershipEditor
      title={t('family.join.title')}
      submitLabel={t('family.join.action')}
      successMessage={t('family.join.confirmation')}
      form={form}
      field={{
        name: 'inviteCode',
        label: t('family.invite.title'),
        hint: t('family.join.hint'),
        autoCapitalize: 'characters',
        autoComplete: 'off',
        autoCorrect: false,
        maxFontSizeMultiplier: MAX_CODE_SCALE,
        style: styles.code,
      }}
      fieldErrorCodes={['code_not_found', 'family_full']}
      onSubmit={(values) => joinFamily(session, values)}
    />
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: fontFamilies.bold, fontSize: 24, letterSpacing: 5, textAlign: 'center' },
});
