// Provides everything that the shared controls need: theme, insets, gestures and overlay hosts.
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ComponentProps, type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { ColorScheme } from '@/ui/palettes';
import { themes } from '@/ui/theme';

import { ConfirmProvider } from './ConfirmProvider';
import { ErrorBoundary } from './ErrorBoundary';
import { Icon, type IconName } from './Icon';
import { OverlayHost } from './Overlay';
import { SnackbarProvider } from './SnackbarProvider';

interface UiProviderProps {
  colorScheme: ColorScheme;
  children: ReactNode;
}

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, size, color }) => <Icon name={name as IconName} size={size} color={color} />,
};

/** Sheets and dialogs render here, so contexts that their content reads belong above it. */
export function UiProvider({ colorScheme, children }: UiProviderProps): ReactElement {
  const theme = themes[colorScheme];
  const backgroundColor = theme.colors.background;

  useEffect(() => {
    void setBackgroundColorAsync(backgroundColor);
  }, [backgroundColor]);

  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor }]}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
            <StatusBar style={theme.dark ? 'light' : 'dark'} />
            <ErrorBoundary>
              <OverlayHost>
                <ConfirmProvider>
                  <SnackbarProvider>
                    {/* This second host lets sheets use both providers, and draws them beneath. */}
                    <OverlayHost>{children}</OverlayHost>
                  </SnackbarProvider>
                </ConfirmProvider>
              </OverlayHost>
            </ErrorBoundary>
          </PaperProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
