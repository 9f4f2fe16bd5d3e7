import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const ROOT_DIRECTORY = path.join(__dirname, "../../../..");
const BILLING_DIRECTORIES = ["apps/mobile/billing", "apps/mobile/modules/store-billing"];
/** The artwork scripts and the output of `expo prebuild`. */
const BUILD_DIRECTORIES = ["apps/mobile/assets/source", "apps/mobile/android", "apps/mobile/ios"];
const IGNORED_NAME_PATTERN = /^(node_modules|dist|test|\..+)$|\.test\./;
const SOURCE_NAME_PATTERN = /\.([cm]?js|jsx|tsx?|kt|swift)$/;

const NETWORK_PATTERNS = [
  /\b(fetch|XMLHttpRequest|WebSocket|EventSource|sendBeacon|RTCPeerConnection|WebView)\b/,
  /\b(prefetch|downloadAsync|downloadFileAsync|uploadAsync|axios)\b/,
  /\b(URLSession|HttpURLConnection|OkHttpClient)\b/,
  /\b(https?|wss?):\/\/[^\s"'`]*/,
];
const NETWORK_PATTERN = new RegExp(NETWORK_PATTERNS.map(({ source }) => source).join("|"), "g");

/** Paths are relative to the repository root. */
function listSourcePaths(directory: string): string[] {
  if ([...BILLING_DIRECTORIES, ...BUILD_DIRECTORIES].includes(directory)) return [];
  return readdirSync(path.join(ROOT_DIRECTORY, directory), { withFileTypes: true })
    .filter(({ name }) => !IGNORED_NAME_PATTERN.test(name))
    .flatMap((entry) => {
      const entryPath = `${directory}/${entry.name}`;
      if (entry.isDirectory()) return listSourcePaths(entryPath);
      return SOURCE_NAME_PATTERN.test(entry.name) ? [entryPath] : [];
    });
}

function findNetworkReferences(source: string): string[] {
  return source.match(NETWORK_PATTERN) ?? [];
}

const SOURCE_PATHS = ["apps", "packages"].flatMap(listSourcePaths);

test("outside billing, the source has no network call and no address but the stores' terms", () => {
  const references = SOURCE_PATHS.flatMap((sourcePath) =>
    findNetworkReferences(readFileSync(path.join(ROOT_DIRECTORY, sourcePath), "utf8")).map(
      (reference) => `${path.basename(sourcePath)}: ${reference}`,
    ),
  );
  expect(references).toEqual([
    "useOpenTerms.ts: https://play.google.com/about/play-terms/",
    "useOpenTerms.ts: https://www.apple.com/legal/internet-services/itunes/dev/stdeula/",
  ]);
});

test.each([
  "apps/mobile/index.tsx",
  "apps/mobile/app/(tabs)/index.tsx",
  "packages/bridge-engine/src/index.ts",
  "packages/content/src/index.ts",
  "packages/learning-engine/src/index.ts",
])("the scan includes %s", (sourcePath) => {
  expect(SOURCE_PATHS).toContain(sourcePath);
});

test.each([
  ["await fetch(url)", "fetch"],
  ['globalThis["fetch"]', "fetch"],
  ["new XMLHttpRequest()", "XMLHttpRequest"],
  ["new WebSocket(url)", "WebSocket"],
  ["navigator.sendBeacon(url)", "sendBeacon"],
  ["URLSession.shared", "URLSession"],
  ['<Image source={{ uri: "https://example.invalid/a.png" }} />', "https://example.invalid/a.png"],
])("the scan detects %s", (source, expectedReference) => {
  expect(findNetworkReferences(source)).toEqual([expectedReference]);
});
