import { QueryClientProvider } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { EntitlementSync } from "@/billing/EntitlementSync";
import { ENTITLEMENT_FORMAT } from "@/billing/entitlementFormat";
import { createQueryClient } from "@/billing/queryClient";
import { EntitlementContext } from "@/billing/useEntitlement";
import { LaunchGate } from "@/components/features/launch/LaunchGate";
import { ToastProvider } from "@/components/ui/Toast";
import { PROGRESS_FORMAT } from "@/progress/progressFormat";
import { ProgressContext } from "@/progress/useProgress";
import { type Services, ServicesContext } from "@/services/services";
import { SettingsTheme } from "@/settings/SettingsTheme";
import { SETTINGS_FORMAT } from "@/settings/settingsFormat";
import { SettingsContext } from "@/settings/useSettings";
import { createPersistedStore } from "@/storage/persistedStore";

/** Creates the three persisted stores, and renders `children` once they have loaded. */
function StoreProviders({ children }: { children: ReactNode }): ReactNode {
  const [progress] = useState(() => createPersistedStore(PROGRESS_FORMAT));
  const [entitlement] = useState(() => createPersistedStore(ENTITLEMENT_FORMAT));
  const [settings] = useState(() => createPersistedStore(SETTINGS_FORMAT));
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
  children,
}: {
  services: Services;
  children: ReactNode;
}): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <QueryClientProvider client={queryClient}>
            <StoreProviders>
              <EntitlementSync />
              <ToastProvider>{children}</ToastProvider>
            </StoreProviders>
          </QueryClientProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
