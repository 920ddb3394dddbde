import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { Provider as StoreProvider, useSelector } from 'react-redux';
import { CrashBoundary } from './src/components/common/CrashBoundary';
import { Glyph } from './src/components/common/Glyph';
import { SnackbarProvider } from './src/components/common/SnackbarProvider';
import { darkTheme, lightTheme } from './src/config/theme';
import { RuntimeContext, useRuntime } from './src/hooks/useRuntime';
import { StackNavigator } from './src/navigation/StackNavigator';
import { selectAppearance } from './src/store/settingsSlice';

const PAPER_SETTINGS = { icon: props => <Glyph {...props} /> };

// PaperProvider also provides the safe-area insets.
function ThemeProvider({ children }) {
  const { adapters } = useRuntime();
  const systemScheme = useColorScheme();
  const appearance = useSelector(selectAppearance);
  const scheme = appearance === 'system' ? systemScheme : appearance;
  useEffect(() => {
    adapters.appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [adapters, appearance]);
  return (
    <PaperProvider theme={scheme === 'dark' ? darkTheme : lightTheme} settings={PAPER_SETTINGS}>
      {children}
    </PaperProvider>
  );
}

/** `runtime` comes from `createRuntime(adapters)`. */
export function App({ runtime }) {
  function discardCachedResponses() {
    runtime.responseCache.clear();
    runtime.queryClient.clear();
  }

  return (
    <GestureHandlerRootView>
      <RuntimeContext value={runtime}>
        <StoreProvider store={runtime.store}>
          <QueryClientProvider client={runtime.queryClient}>
            <ThemeProvider>
              <CrashBoundary
                onCrash={runtime.adapters.splashScreen.hide}
                onRestart={discardCachedResponses}
              >
                <SnackbarProvider>
                  <BottomSheetModalProvider>
                    <StackNavigator />
                  </BottomSheetModalProvider>
                </SnackbarProvider>
              </CrashBoundary>
            </ThemeProvider>
          </QueryClientProvider>
        </StoreProvider>
      </RuntimeContext>
    </GestureHandlerRootView>
  );
}
