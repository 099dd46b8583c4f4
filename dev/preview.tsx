import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { AccessibilityInfo, TextInput } from 'react-native';
import { SafeAreaInsetsContext, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/application/app';
import { parseApiUrl } from '@/lib/env';

import { browserAdapters } from './adapters';

const PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

// Native builds embed these fonts through app.config.ts.
const FONTS = {
  'Inter-Medium': Inter_500Medium,
  'Inter-SemiBold': Inter_600SemiBold,
  'Inter-Bold': Inter_700Bold,
};

// The end-to-end tests share one export, and pass their server in the `apiUrl` query parameter.
const apiUrlParameter = new URLSearchParams(window.location.search).get('apiUrl');
const apiUrl = new URL(parseApiUrl(apiUrlParameter ?? process.env.EXPO_PUBLIC_API_URL, true));
// The configured hostname is the LAN address for phones, which a browser may be unable to reach.
apiUrl.hostname = window.location.hostname;

// react-native-web implements neither of these methods.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
Object.assign(AccessibilityInfo, {
  announceForAccessibilityWithOptions: AccessibilityInfo.announceForAccessibility,
});

export function Preview() {
  const [areFontsLoaded] = useFonts(FONTS);

  return (
    <SafeAreaProvider>
      <SafeAreaInsetsContext value={PHONE_INSETS}>
        {/* Linking would rewrite the page's URL and drop the `apiUrl` parameter. */}
        {areFontsLoaded && (
          <App adapters={browserAdapters} apiUrl={apiUrl.origin} isLinkingEnabled={false} />
        )}
      </SafeAreaInsetsContext>
    </SafeAreaProvider>
  );
}
