import type { ScreenState } from "../screenState";

export const SETTINGS_STATES: readonly ScreenState[] = [
  { name: "settings-free", url: "/settings", expectedText: "Free plan" },
  {
    name: "settings-trial",
    url: "/settings",
    steps: ["See Tenace Plus", /^Monthly/, "Subscribe"],
    expectedText: /^Free trial ends/,
  },
  {
    name: "settings-subscriber",
    url: "/settings?scenario=subscriber",
    expectedText: "Yearly plan",
  },
  { name: "settings-lifetime", url: "/settings?scenario=lifetime", expectedText: "Lifetime plan" },
  {
    name: "settings-plan-unconfirmed",
    url: "/settings?scenario=offline-lapse",
    expectedText: /^Go online/,
  },
  {
    name: "settings-restore-busy",
    url: "/settings?store=slow",
    steps: ["Restore purchases"],
    expectedText: "Please wait",
  },
  {
    name: "settings-restored",
    url: "/settings?scenario=subscriber",
    steps: ["Restore purchases"],
    expectedText: "Purchase restored",
  },
  {
    name: "settings-store-unreachable",
    url: "/settings?store=unreachable",
    steps: ["Restore purchases"],
    expectedText: "Store unreachable, try again",
  },
  {
    name: "settings-reset-confirmation",
    url: "/settings",
    steps: ["Reset progress"],
    expectedText: "Reset your progress?",
  },
  {
    name: "settings-reset-done",
    url: "/settings",
    steps: ["Reset progress", "Reset"],
    expectedText: "Progress is reset",
  },
  { name: "settings-privacy", url: "/privacy", expectedText: "Tenace collects no data" },
];
