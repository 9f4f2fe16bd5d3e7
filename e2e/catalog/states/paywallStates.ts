import { SLOW_DELAY_MS } from "@tenace/dev/fakeBilling";
import { advanceClock, type ScreenState, tapInDevMenu, waitForText } from "../screenState";

const SLOW_PRICE_STEPS = [waitForText("Loading prices…"), advanceClock(SLOW_DELAY_MS)];

export const PAYWALL_STATES: readonly ScreenState[] = [
  {
    name: "paywall-plans",
    url: "/paywall",
    steps: [waitForText(/^Free for 7 days/)],
    expectedText: "Tenace Plus",
  },
  {
    name: "paywall-lifetime-selected",
    url: "/paywall",
    steps: [/^Lifetime/],
    expectedText: /^One payment/,
  },
  {
    name: "paywall-trial-used",
    url: "/paywall?scenario=trial-used",
    expectedText: "Billed yearly",
  },
  { name: "paywall-loading", url: "/paywall?store=slow", expectedText: "Loading prices…" },
  {
    name: "paywall-prices-unavailable",
    url: "/paywall?store=unreachable",
    expectedText: "Prices are unavailable",
  },
  {
    name: "paywall-purchase-busy",
    url: "/paywall?store=slow",
    steps: [...SLOW_PRICE_STEPS, waitForText(/^Free for 7 days/), "Subscribe"],
    expectedText: "Please wait",
  },
  {
    name: "paywall-restore-busy",
    url: "/paywall?store=slow",
    steps: [...SLOW_PRICE_STEPS, "Restore"],
    expectedText: "Please wait",
  },
  {
    name: "paywall-cancelled",
    url: "/paywall?store=cancel",
    steps: ["Subscribe"],
    expectedText: "Tenace Plus",
  },
  {
    name: "paywall-declined",
    url: "/paywall?store=decline",
    steps: ["Subscribe"],
    expectedText: /^The store declined/,
  },
  {
    name: "paywall-pending",
    url: "/paywall?store=pending",
    steps: ["Subscribe"],
    expectedText: /waiting for approval/,
  },
  {
    name: "paywall-unreachable",
    url: "/paywall",
    steps: [/^Monthly/, tapInDevMenu("Unreachable"), "Subscribe"],
    expectedText: "Store unreachable, try again",
  },
  {
    name: "paywall-nothing-to-restore",
    url: "/paywall",
    steps: ["Restore"],
    expectedText: /no purchase to restore/,
  },
  {
    name: "paywall-success",
    url: "/timed",
    steps: [/^Yearly/, "Subscribe"],
    expectedText: "Plus is unlocked",
  },
  {
    name: "paywall-change-plan",
    url: "/paywall?scenario=subscriber",
    expectedText: "Current plan",
  },
  {
    name: "paywall-lifetime-while-subscribed",
    url: "/paywall?scenario=subscriber",
    steps: [/^Lifetime/, "Buy"],
    expectedText: "Plus is yours for life",
  },
];
