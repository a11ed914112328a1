// Creates a family that the user owns.
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { MembershipEditor } from '@/components/family/MembershipEditor';
import { useSession } from '@/hooks/useSession';
import { t } from '@/i18n';
import { createFamilyFormSchema } from '@/models/familyForms';
import { createFamily } from '@/store/familyActions';

export function CreateFamilyScreen(): ReactElement {
  const session = useSession();
  const form = useForm({
    resolver: zodResolver(createFamilyFormSchema),
    defaultValues: { name: '' },
  });

  return (
    <MembershipEditor
      title={t('family.create.title')}
      submitLabel={t('family.create.action')}
      successMessage={t('family.create.confirmation')}
      form={form}
      field={{
        name: 'name',
        label: t('family.create.name'),
        placeholder: t('family.create.placeholder'),
        hint: t('family.create.hint'),
        autoComplete: 'off',
      }}
      onSubmit={(values) => createFamily(session, values)}
    />
  );
}
