// Checks that Expo autolinking registers the store-billing module on both platforms.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";

/**
 * @param {"apple" | "android"} platform
 * @returns {Record<string, any>} The module's entry in the autolinking result.
 */
function resolveBillingModule(platform) {
  const output = execFileSync(
    "npx",
    ["--no", "--", "expo-modules-autolinking", "resolve", "--platform", platform, "--json"],
    { cwd: new URL("../apps/mobile", import.meta.url), encoding: "utf8" },
  );
  const { modules } = JSON.parse(output);
  const billingModule = modules.find(({ packageName }) => packageName === "store-billing");
  assert.ok(billingModule, `store-billing is not autolinked for platform ${platform}`);
  return billingModule;
}

const appleModule = resolveBillingModule("apple");
assert.equal(appleModule.pods[0]?.podName, "StoreBilling");
assert.equal(appleModule.modules[0]?.class, "StoreBillingModule");

const [androidProject] = resolveBillingModule("android").projects;
assert.equal(
  androidProject?.modules[0]?.classifier,
  "expo.modules.storebilling.StoreBillingModule",
);

console.log("Autolinking: OK (apple, android)");
