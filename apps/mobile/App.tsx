import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactNode } from "react";
import type { Services } from "@/services/services";
import { AppProviders } from "./AppProviders";

void preventAutoHideAsync();

const routes = require.context("./app");

export function App({ services }: { services: Services }): ReactNode {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
