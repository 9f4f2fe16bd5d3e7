import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactNode } from "react";
import { type AppProps, AppProviders } from "./AppProviders";

void preventAutoHideAsync();

const routes = require.context("./app");

export function App(props: AppProps): ReactNode {
  return (
    <AppProviders {...props}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
