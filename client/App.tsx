import "@/locales/setUp";

import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { t } from "i18next";
import { useState, type PropsWithChildren, type ReactElement } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { FaultPage } from "@/components/basics/FaultPage";
import { ToastHost } from "@/components/basics/ToastHost";
import { NowContext, ServicesContext } from "@/context/contexts";
import { useClock } from "@/hooks/useClock";
import { Navigation } from "@/navigation/Navigation";
import type { Services } from "@/services/Services";
import { Startup } from "@/Startup";

function createQueryClient(): QueryClient {
  // Everything is local: no query waits for a network, and only a write makes one stale.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", staleTime: Infinity, retry: false },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}

function Clock({ children }: PropsWithChildren): ReactElement {
  return <NowContext value={useClock()}>{children}</NowContext>;
}

function RenderFault({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <FaultPage
      title={t("startup.crashed.title")}
      text={t("startup.crashed.body")}
      action={{ label: t("startup.crashed.back"), onPress: () => resetErrorBoundary() }}
    />
  );
}

export function App({ services }: { services: Services }): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <QueryClientProvider client={queryClient}>
              <Startup>
                <Clock>
                  <ErrorBoundary FallbackComponent={RenderFault}>
                    <ToastHost>
                      <Navigation />
                    </ToastHost>
                  </ErrorBoundary>
                </Clock>
              </Startup>
            </QueryClientProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
