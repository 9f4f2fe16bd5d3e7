import type { Item } from "@tenace/content";
import { findItemByKey } from "@tenace/learning-engine";
import { getInitialURL } from "expo-linking";
import { hideAsync } from "expo-splash-screen";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { Text } from "react-native";
import { App } from "@/App";
import { AppProviders } from "@/AppProviders";
import { DevMenu } from "./DevMenu";
import { DevMenuTrigger } from "./DevMenuTrigger";
import type { DevServices } from "./devServices";
import { ItemPreview } from "./ItemPreview";
import { type LaunchOptions, parseLaunchOptions, prepareLaunch } from "./prepareLaunch";

/** The app with stand-in services, and the dev menu around it. */
export function DevApp(): ReactNode {
  const [services, setServices] = useState<DevServices | null>(null);
  const [launchError, setLaunchError] = useState<Error | null>(null);
  const [previewItem, setPreviewItem] = useState<Item | undefined>(undefined);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function showItem(item: Item | undefined): void {
    setPreviewItem(item);
    setIsMenuOpen(false);
  }

  /** Unmounts the app first, so that it reads storage again as after a restart. */
  async function launchApp(options: LaunchOptions): Promise<void> {
    const item = options.item === undefined ? undefined : findItemByKey(options.item);
    if (options.item !== undefined && !item) throw new Error(`Unknown item "${options.item}"`);
    setServices(null);
    showItem(item);
    setServices(await prepareLaunch(options));
  }

  const launchFromUrl = useEffectEvent(async () => {
    try {
      await launchApp(parseLaunchOptions(await getInitialURL()));
    } catch (error) {
      setLaunchError(error as Error);
      await hideAsync();
    }
  });
  useEffect(() => {
    void launchFromUrl();
  }, []);

  if (launchError)
    return <Text style={{ padding: 64, backgroundColor: "white" }}>{launchError.message}</Text>;
  if (!services) return null;
  return (
    <DevMenuTrigger onTrigger={() => setIsMenuOpen(true)}>
      {previewItem ? (
        <AppProviders services={services}>
          <ItemPreview
            key={previewItem.id}
            item={previewItem}
            onClose={() => showItem(undefined)}
          />
        </AppProviders>
      ) : (
        <App services={services} />
      )}
      {isMenuOpen && (
        <DevMenu
          services={services}
          onLoadScenario={(scenario) => launchApp({ scenario })}
          onOpenItem={showItem}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </DevMenuTrigger>
  );
}
