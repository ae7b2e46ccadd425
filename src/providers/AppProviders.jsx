import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ToastHost } from '@/components/common/ToastHost';
import { colors } from '@/theme';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background },
};

// Retries would stretch the 10-second request timeout to 47 seconds.
const QUERY_CLIENT_CONFIG = {
  defaultOptions: { queries: { retry: false, networkMode: 'always' } },
};

export function AppProviders({ children }) {
  const [queryClient] = useState(() => new QueryClient(QUERY_CLIENT_CONFIG));
  return (
    <GestureHandlerRootView style={styles.root}>
      <QueryClientProvider client={queryClient}>
        <ThemeProvider value={NAVIGATION_THEME}>
          <StatusBar style="light" />
          {/* Android draws edge to edge, so neither platform resizes the window for the keyboard. */}
          <KeyboardAvoidingView behavior="padding" style={styles.root}>
            {children}
          </KeyboardAvoidingView>
          <ToastHost />
        </ThemeProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.background } });
