import { getExtraSet } from "@tenace/content/test/catalogItems";
import { SLOW_DELAY_MS } from "@tenace/dev/fakeBilling";
import { act, screen } from "@testing-library/react-native";
import { openBrowserAsync } from "expo-web-browser";
import { Platform } from "react-native";
import { advanceTime, waitUntilInteractive } from "./device";
import { getLessonLabel } from "./fixtures";
import { type AppOptions, readStoredEntitlement, renderApp, type TestApp } from "./renderApp";
import { getControl, tapControl } from "./taps";

/** Opens the Paywall on the way to the Timed challenge. */
function renderPaywall(options: AppOptions = {}): Promise<TestApp> {
  return renderApp({ url: "/paywall?next=%2Ftimed", ...options });
}

async function waitForSlowStore(): Promise<void> {
  await advanceTime(SLOW_DELAY_MS);
  await waitUntilInteractive();
}

describe("prices", () => {
  test("come from the store, with the renewal terms", async () => {
    await renderPaywall({
      beforeLaunch: ({ billing }) =>
        jest.spyOn(billing, "getProducts").mockResolvedValue([
          { id: "monthly", displayPrice: "4,49 €", isTrialEligible: true },
          { id: "yearly", displayPrice: "27,99 €", isTrialEligible: true },
          { id: "lifetime", displayPrice: "64,99 €", isTrialEligible: false },
        ]),
    });

    expect(getControl(/^Monthly/)).toHaveTextContent(/4,49 €/);
    expect(getControl(/^Yearly/)).toHaveTextContent(/27,99 €/);
    expect(getControl(/^Lifetime/)).toHaveTextContent(/64,99 €/);
    expect(
      screen.getByText(/7 days, then 27,99 € a year\. Renews automatically/),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/\$/)).not.toBeOnTheScreen();
  });

  test("mention no trial to a learner who is not eligible", async () => {
    await renderPaywall({ beforeLaunch: ({ billing }) => billing.setTrialEligibility(false) });

    expect(screen.getAllByRole("radio")).toHaveLength(3);
    expect(screen.queryByText(/trial|7 days/i)).not.toBeOnTheScreen();
  });

  test("must load before a purchase can start", async () => {
    await renderPaywall({ storeBehavior: "slow" });
    expect(screen.getByText("Loading prices…")).toBeOnTheScreen();
    expect(getControl("Subscribe")).toBeDisabled();

    await waitForSlowStore();

    expect(getControl("Subscribe")).toBeEnabled();
  });

  test("that cannot load leave the feature list and Restore", async () => {
    await renderPaywall({ storeBehavior: "unreachable" });

    expect(screen.getByText("Prices are unavailable")).toBeOnTheScreen();
    expect(screen.getByText("The 90-second challenge")).toBeOnTheScreen();
    expect(getControl("Restore")).toBeEnabled();
  });

  test("load on a retry", async () => {
    const { billing } = await renderPaywall({ storeBehavior: "unreachable" });
    billing.setBehavior("succeed");

    await tapControl("Try again");

    expect(screen.getAllByRole("radio")).toHaveLength(3);
  });
});

describe("a purchase", () => {
  test.each([
    { planLabel: /^Monthly/, buttonLabel: "Subscribe", product: "monthly", inTrial: true },
    { planLabel: /^Yearly/, buttonLabel: "Subscribe", product: "yearly", inTrial: true },
    { planLabel: /^Lifetime/, buttonLabel: "Buy", product: "lifetime", inTrial: false },
  ])("of $product is stored", async ({ planLabel, buttonLabel, product, inTrial }) => {
    await renderPaywall();

    await tapControl(planLabel);
    await tapControl(buttonLabel);

    expect(screen.getByText("Plus is unlocked")).toBeOnTheScreen();
    expect(await readStoredEntitlement()).toMatchObject({ active: true, product, inTrial });
  });

  test("replaces the Paywall with the lesson that the learner asked for", async () => {
    const extraSet = getExtraSet("card");
    const app = await renderApp({ url: "/room/card" });
    await tapControl(getLessonLabel(extraSet, "locked, needs Plus"));

    await tapControl("Subscribe");
    expect(app.getPathname()).toBe(`/lesson/${extraSet.id}`);

    await tapControl("Close");
    expect(app.getPathname()).toBe("/room/card");
  });

  test("returns to Settings when it started there", async () => {
    await renderApp({ url: "/settings" });
    await tapControl("See Tenace Plus");

    await tapControl("Subscribe");

    expect(screen.getByText("Yearly plan")).toBeOnTheScreen();
    expect(screen.getByText("Free trial ends January 20, 2027")).toBeOnTheScreen();
  });

  test("shows a spinner and disables the controls until it settles", async () => {
    const app = await renderPaywall();
    app.billing.setBehavior("slow");

    await tapControl("Subscribe");
    expect(getControl("Subscribe")).toContainElement(screen.getByLabelText("Please wait"));
    for (const label of ["Subscribe", "Restore", /^Monthly/])
      expect(getControl(label)).toBeDisabled();

    await waitForSlowStore();
    expect(app.getPathname()).toBe("/timed");
  });

  test("that settles after the Paywall was closed unlocks Plus without navigating", async () => {
    const app = await renderPaywall();
    app.billing.setBehavior("slow");
    await tapControl("Subscribe");

    await tapControl("Close");
    await waitForSlowStore();

    expect(app.getPathname()).toBe("/");
    expect(screen.queryByLabelText(/locked/)).not.toBeOnTheScreen();
  });

  test("in progress still shows as busy when the Paywall is reopened", async () => {
    const { billing } = await renderPaywall();
    billing.setBehavior("slow");
    await tapControl("Subscribe");
    billing.setBehavior("succeed");

    await tapControl("Close");
    await tapControl(/^Timed challenge/);

    expect(getControl("Subscribe")).toBeBusy();
  });

  test.each([
    { storeBehavior: "cancel", message: "Tenace Plus" },
    { storeBehavior: "decline", message: /declined/ },

    { storeBehavior: "unreachable", message: "Store unreachable, try again" },
  ] as const)(
    "with the outcome $storeBehavior stays on the Paywall and changes nothing",
    async ({ storeBehavior, message }) => {
      const { billing } = await renderPaywall();
      const cachedEntitlement = await readStoredEntitlement();
      const purchase = jest.spyOn(billing, "purchase");
      billing.setBehavior(storeBehavior);

      await tapControl("Subscribe");
      expect(screen.getByText(message)).toBeOnTheScreen();

      await advanceTime(60_000);
      expect(getControl("Subscribe")).toBeEnabled();
      expect(purchase).toHaveBeenCalledTimes(1);
      expect(await readStoredEntitlement()).toEqual(cachedEntitlement);
    },
  );

  test("that was declined can be tried again", async () => {
    const app = await renderPaywall({ storeBehavior: "decline" });
    await tapControl("Subscribe");
    app.billing.setBehavior("succeed");

    await tapControl("OK");
    expect(screen.queryByText(/declined/)).not.toBeOnTheScreen();

    await tapControl("Subscribe");
    expect(app.getPathname()).toBe("/timed");
  });

  test("that is pending awaits approval instead of offering the plans again", async () => {
    await renderPaywall({ storeBehavior: "pending" });

    await tapControl("Subscribe");

    expect(screen.getByText(/waiting for approval/)).toBeOnTheScreen();
    expect(screen.queryByLabelText("Subscribe")).not.toBeOnTheScreen();
    expect(await readStoredEntitlement()).toMatchObject({ active: false });
  });

  test("that is pending unlocks when the approval arrives", async () => {
    const app = await renderPaywall({ storeBehavior: "pending" });
    await tapControl("Subscribe");

    await act(async () => app.billing.approvePendingPurchase());

    expect(app.getPathname()).toBe("/timed");
  });
});

describe("Restore", () => {
  test("unlocks a plan that the account owns", async () => {
    const app = await renderPaywall();
    app.billing.setOwnedProduct("lifetime");

    await tapControl("Restore");

    expect(app.getPathname()).toBe("/timed");
    expect(screen.getByText("Purchase restored")).toBeOnTheScreen();
  });

  test.each([
    { situation: "nothing is owned", storeBehavior: "succeed", message: /no purchase to restore/ },
    { situation: "offline", storeBehavior: "unreachable", message: "Store unreachable, try again" },
  ] as const)(
    "stays on the Paywall and says why when $situation",
    async ({ storeBehavior, message }) => {
      const app = await renderPaywall();
      app.billing.setBehavior(storeBehavior);

      await tapControl("Restore");

      expect(app.getPathname()).toBe("/paywall");
      expect(screen.getByText(message)).toBeOnTheScreen();
    },
  );
});

describe("a subscriber", () => {
  test("can change to the other subscription", async () => {
    await renderApp({ url: "/settings", plan: "monthly" });
    await tapControl("Change plan");
    expect(getControl(/^Monthly.*Current plan$/)).toBeDisabled();

    await tapControl("Subscribe");

    expect(screen.getByText("Yearly plan")).toBeOnTheScreen();
  });

  test("is warned that Lifetime does not end the subscription", async () => {
    await renderApp({ url: "/paywall", plan: "monthly" });

    await tapControl(/^Lifetime/);

    expect(screen.getByText(/renews until you cancel it/)).toBeOnTheScreen();
  });

  test("is offered the management page after buying Lifetime", async () => {
    const { billing } = await renderApp({ url: "/paywall", plan: "monthly" });
    const openManagement = jest.spyOn(billing, "openManagement");
    await tapControl(/^Lifetime/);
    await tapControl("Buy");

    await tapControl("Manage subscription");

    expect(screen.getByText("Plus is yours for life")).toBeOnTheScreen();
    expect(openManagement).toHaveBeenCalledTimes(1);
  });
});

test("Terms opens the store's standard terms in the in-app browser", async () => {
  await renderPaywall();

  await tapControl("Terms");

  expect(openBrowserAsync).toHaveBeenCalledWith(
    expect.stringContaining(Platform.OS === "ios" ? "/stdeula/" : "/play-terms/"),
  );
});

test("Privacy is a bundled screen", async () => {
  await renderPaywall();

  await tapControl("Privacy");

  expect(screen.getByText("Tenace collects no data")).toBeOnTheScreen();
  expect(openBrowserAsync).not.toHaveBeenCalled();
});
