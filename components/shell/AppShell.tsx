import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { PALETTES } from '@/constants/palettes';
import { size } from '@/constants/scales';
import { PaletteContext } from '@/hooks/common/usePalette';
import { TranslationContext } from '@/hooks/common/useTranslation';
import { queryClient } from '@/lib/common/queries';
import { createTranslator } from '@/locales/translator';
import { gainColourOf, languageOf, useSettings } from '@/stores/user/settings';
import { TapShield } from '../ui/TapShield';

/** Gives every screen its language, its theme, the query cache and a phone-width column. */
export function AppShell({ children }: { children: ReactNode }): ReactElement {
  const palette = useSettings((settings) => PALETTES[settings.theme][gainColourOf(settings)]);
  const { theme, page } = palette;
  const language = useSettings(languageOf);
  const translation = useMemo(() => ({ t: createTranslator(language).t, language }), [language]);
  const navigationTheme = useMemo(() => {
    const base = theme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: page } };
  }, [theme, page]);

  useEffect(() => void hideAsync(), []);
  useEffect(() => void setBackgroundColorAsync(page), [page]);
  useEffect(() => {
    // A browser picks its Chinese glyphs and its speaking voice by this.
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);

  return (
    <QueryClientProvider client={queryClient}>
      <TranslationContext value={translation}>
        <ThemeProvider value={navigationTheme}>
          <StatusBar style={theme === 'dark' ? 'light' : 'dark'} />
          <PaletteContext value={palette}>
            <View style={styles.column}>{children}</View>
          </PaletteContext>
          <TapShield />
        </ThemeProvider>
      </TranslationContext>
    </QueryClientProvider>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: size.column, overflow: 'hidden' },
});
