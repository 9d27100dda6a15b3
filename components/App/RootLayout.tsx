import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';
import Ionicons from '@expo/vector-icons/Ionicons';
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useFonts } from 'expo-font';
import { useLocales } from 'expo-localization';
import { useMemo, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { RootNavigator } from '@/components/App/RootNavigator';
import { DialogHost } from '@/components/Overlay/DialogHost';
import { ToastHost } from '@/components/Overlay/ToastHost';
import { FONTS } from '@/constants/theme';
import { ColorSchemeContext } from '@/context/ColorSchemeContext';
import { SessionProvider } from '@/context/SessionContext';
import { createI18n, selectLanguage } from '@/locales/i18n';

const FONT_SOURCES = {
  [FONTS.regular]: Inter_400Regular,
  [FONTS.semiBold]: Inter_600SemiBold,
  [FONTS.extraBold]: Inter_800ExtraBold,
  [FONTS.mono]: JetBrainsMono_500Medium,
  ...Ionicons.font,
};

export function RootLayout(): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const language = selectLanguage(useLocales().map(({ languageCode }) => languageCode));
  const i18n = useMemo(() => createI18n(language), [language]);
  return (
    <I18nextProvider i18n={i18n}>
      <ColorSchemeContext value={colorScheme}>
        <GestureHandlerRootView>
          <KeyboardProvider>
            <ToastHost>
              <SessionProvider>
                <BottomSheetModalProvider>
                  {(areFontsLoaded || fontError) && <RootNavigator />}
                </BottomSheetModalProvider>
              </SessionProvider>
              <DialogHost />
            </ToastHost>
          </KeyboardProvider>
        </GestureHandlerRootView>
      </ColorSchemeContext>
    </I18nextProvider>
  );
}
