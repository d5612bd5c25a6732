import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { createFormatter, type FormatSettings } from '@/i18n/formatter';
import { i18n } from '@/i18n/i18n';
import { FormatContext } from '@/i18n/useFormat';
import { THEMES, type ThemePreference } from '@/theme/theme';
import { ThemeContext } from '@/theme/useTheme';
import { ConfirmProvider } from './common/ConfirmProvider';
import { ScreensBehindSheets } from './common/SheetContainer';
import { ToastHost } from './common/ToastHost';

interface UiProviderProps {
  themePreference: ThemePreference;
  formatSettings: FormatSettings;
  children: ReactNode;
}

/** Sheets render here, so their content sees only the contexts that are above this provider. */
export function UiProvider({
  themePreference,
  formatSettings,
  children,
}: UiProviderProps): ReactElement {
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[themePreference === 'system' ? systemColorScheme : themePreference];
  const { locale, currency, unitSystem, timeZone, uses24HourClock } = formatSettings;
  const formatter = useMemo(
    () => createFormatter({ locale, currency, unitSystem, timeZone, uses24HourClock }),
    [locale, currency, unitSystem, timeZone, uses24HourClock],
  );

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <ThemeContext value={theme}>
              <FormatContext value={formatter}>
                <StatusBar style={theme.colorScheme === 'dark' ? 'light' : 'dark'} />
                <ConfirmProvider>
                  <BottomSheetModalProvider>
                    <ScreensBehindSheets>{children}</ScreensBehindSheets>
                  </BottomSheetModalProvider>
                </ConfirmProvider>
                <ToastHost />
              </FormatContext>
            </ThemeContext>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
