// A form's main button, with the failure of its last attempt above it.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '@/components/Button';
import { NoticeBanner } from '@/components/NoticeBanner';
import type { AsyncAction } from '@/hooks/useAsyncAction';
import { spacing } from '@/ui/tokens';

interface SubmitButtonProps extends Pick<ButtonProps, 'label' | 'variant' | 'icon'> {
  action: AsyncAction;
  onSubmit: () => Promise<void>;
}

export function SubmitButton({
  action,
  onSubmit,
  ...buttonProps
}: SubmitButtonProps): ReactElement {
  return (
    <View style={styles.container}>
      {action.errorMessage !== null && <NoticeBanner tone="error" message={action.errorMessage} />}
      <Button {...buttonProps} isLoading={action.isPending} onPress={() => action.run(onSubmit)} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, marginTop: spacing.sm },
});
