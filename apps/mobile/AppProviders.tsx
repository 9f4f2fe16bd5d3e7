import { QueryClientProvider } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { EntitlementSync } from "@/billing/EntitlementSync";
import { createQueryClient } from "@/billing/queryClient";
import { EntitlementContext } from "@/billing/useEntitlement";
import { LaunchGate } from "@/components/features/launch/LaunchGate";
import { ToastProvider } from "@/components/ui/Toast";
import { ProgressContext } from "@/progress/useProgress";
import { type Services, ServicesContext } from "@/services/services";
import { SettingsTheme } from "@/settings/SettingsTheme";
import { SettingsContext } from "@/settings/useSettings";
import { type AppStores, createAppStores } from "./appStores";

export interface AppProps {
  readonly services: Services;
  /** By default each mount creates its own stores and reads storage again, as a restart does. */
  readonly stores?: AppStores;
}

/** Renders `children` once `stores` have loaded. */
function StoreProviders({
  stores,
  children,
}: {
  stores?: AppStores;
  children: ReactNode;
}): ReactNode {
  const [{ progress, entitlement, settings }] = useState(() => stores ?? createAppStores());
  const [namedStores] = useState([
    { name: "progress", store: progress },
    { name: "plan status", store: entitlement },
    { name: "settings", store: settings },
  ]);
  return (
    <ProgressContext value={progress.state}>
      <EntitlementContext value={entitlement.state}>
        <SettingsContext value={settings.state}>
          <SettingsTheme>
            <LaunchGate stores={namedStores}>{children}</LaunchGate>
          </SettingsTheme>
        </SettingsContext>
      </EntitlementContext>
    </ProgressContext>
  );
}

export function AppProviders({
  services,
  stores,
  children,
}: AppProps & { children: ReactNode }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <QueryClientProvider client={queryClient}>
            <StoreProviders stores={stores}>
              <EntitlementSync />
              <ToastProvider>{children}</ToastProvider>
            </StoreProviders>
          </QueryClientProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
