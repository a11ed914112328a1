// Surrounds any form control with its static label above, and its error or hint beneath.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { FormError } from './FormError';

interface FieldProps {
  label?: string;
  hint?: string;
  errorMessage?: string | null;
  children: ReactNode;
}

export function Field({ label, hint, errorMessage, children }: FieldProps): ReactElement {
  return (
    <View style={styles.field}>
      {label ? (
        <AppText variant="label" color="textSecondary">
          {label}
        </AppText>
      ) : null}
      {children}
      <FormError message={errorMessage} />
      {hint && !errorMessage ? (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
