import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { StartupErrorScreen } from './src/features/onboarding/screens/StartupErrorScreen';
import { matchLanguage } from './src/i18n';
import { RootNavigator } from './src/navigation/RootNavigator';
import { AppProviders } from './src/providers/AppProviders';
import { LanguageProvider } from './src/providers/LanguageProvider';
import { EraseDeviceContext } from './src/providers/useEraseDevice';
import { useStartup } from './src/providers/useStartup';
import type { Services } from './src/services/types';

export function App({ services }: { services: Services }): ReactElement {
  const startup = useStartup(services);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        {startup.status === 'ready' && (
          <AppProviders runtime={startup.runtime}>
            <EraseDeviceContext value={startup.eraseDevice}>
              <RootNavigator />
            </EraseDeviceContext>
          </AppProviders>
        )}
        {startup.status === 'failed' && (
          <LanguageProvider language={matchLanguage(services.system.getPreferredLocales())}>
            <StartupErrorScreen error={startup.error} onRetry={startup.retry} />
          </LanguageProvider>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
