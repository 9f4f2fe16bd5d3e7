import { existsSync } from "node:fs";
import path from "node:path";
import type { LaunchOptions } from "@playwright/test";

/** In order of preference. The headless shell has no browser interface, so it is the fastest. */
const EXECUTABLE_NAMES = [
  "chromium-headless-shell",
  "chromium",
  "chromium-browser",
  "google-chrome",
];

function findChromiumOnPath(): string {
  const directories = (process.env.PATH ?? "").split(path.delimiter);
  const executablePath = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  ).find(existsSync);
  if (!executablePath)
    throw new Error(`None of ${EXECUTABLE_NAMES.join(", ")} is on PATH; set CHROMIUM_PATH`);
  return executablePath;
}

export function getChromiumLaunchOptions(): LaunchOptions {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? findChromiumOnPath(),
    args: [
      "--disable-background-networking",
      "--disable-component-update",
      "--disable-gpu",
      "--disable-quic",
      "--disable-sync",
    ],
  };
}
