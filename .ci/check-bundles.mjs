// Usage: node check-bundles.mjs <export directory>
// Checks, by their source maps, that the iOS and Android bundles contain nothing from dev/.
import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";

// Metro writes source paths from the workspace root.
const PRODUCTION_ENTRY = "/apps/mobile/index.tsx";
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev\/|(apps|packages)\/(?!.*node_modules).*\/test\/)/;

const [exportDirectory] = process.argv.slice(2);

/** @param {string} relativePath A path inside the export directory. */
function readExportedJson(relativePath) {
  return JSON.parse(readFileSync(path.join(exportDirectory, relativePath), "utf8"));
}

const { fileMetadata } = readExportedJson("metadata.json");
for (const platform of ["ios", "android"]) {
  const { sources } = readExportedJson(`${fileMetadata[platform].bundle}.map`);
  // Without this, a change in the path format would let every bundle pass.
  assert.ok(
    sources.includes(PRODUCTION_ENTRY),
    `The ${platform} source map lacks ${PRODUCTION_ENTRY}`,
  );
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  assert.ok(
    forbiddenSources.length === 0,
    `The ${platform} bundle contains dev or test code: ${forbiddenSources.join(", ")}`,
  );
  console.log(`Bundle sources: OK (${platform}, ${sources.length} files)`);
}
