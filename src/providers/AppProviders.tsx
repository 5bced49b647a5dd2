import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';
import { ConfirmProvider } from './ConfirmProvider';
import { LanguageProvider } from './LanguageProvider';
import type { Runtime } from './runtime';
import { RuntimeContext } from './RuntimeContext';
import { ToastProvider } from './ToastProvider';

interface AppProvidersProps {
  runtime: Runtime;
  children: ReactNode;
}

export function AppProviders({ runtime, children }: AppProvidersProps): ReactElement {
  const interfaceLanguage = useStore(runtime.settingsStore, (settings) => settings.interfaceLanguage);
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <LanguageProvider language={interfaceLanguage}>
          <ToastProvider>
            <ConfirmProvider>{children}</ConfirmProvider>
          </ToastProvider>
        </LanguageProvider>
      </QueryClientProvider>
    </RuntimeContext>
  );
}
