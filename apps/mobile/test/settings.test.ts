import { buildReturningProgress } from "@tenace/dev/sampleProgress";
import { createHandItem, EMPTY_PROGRESS } from "@tenace/learning-engine";
import { GENERATED_HAND } from "@tenace/learning-engine/test/builders";
import { screen, within } from "@testing-library/react-native";
import { impactAsync, NotificationFeedbackType, notificationAsync } from "expo-haptics";
import { StatusBar, StyleSheet, useColorScheme } from "react-native";
import { FOLLOW_SUIT_ITEM, ILLEGAL_CARD_LABEL, renderDueItem } from "./fixtures";
import { LAUNCH_TIME, readStoredProgress, renderApp } from "./renderApp";
import { getAnswerLabel, getControl, tapControl } from "./taps";

jest.mock("expo-constants", () => {
  const actualModule = jest.requireActual("expo-constants");
  const expoConfig = { version: "3.1.4" };
  return { ...actualModule, __esModule: true, default: { ...actualModule.default, expoConfig } };
});

const DARK_THEME = { textColor: "#f2f0ee", barStyle: "light-content" };
const LIGHT_THEME = { textColor: "#242220", barStyle: "dark-content" };

function getDisplayedTheme(): { textColor: unknown; barStyle: unknown } {
  return {
    textColor: StyleSheet.flatten(screen.getByText("Settings").props.style).color,
    barStyle: screen.UNSAFE_getByType(StatusBar).props.barStyle,
  };
}

function countSuitColorsInHand(): number {
  const ranks = within(screen.getByLabelText(/^Your hand/)).getAllByText(/^[AKQJ2-9]$/, {
    includeHiddenElements: true,
  });
  return new Set(ranks.map((rank) => StyleSheet.flatten(rank.props.style).color)).size;
}

describe("appearance", () => {
  test("is dark by default, even on a light system", async () => {
    jest.mocked(useColorScheme).mockReturnValue("light");
    await renderApp({ url: "/settings" });

    expect(getDisplayedTheme()).toEqual(DARK_THEME);
  });

  test.each([
    { choice: "Light", systemScheme: "dark", theme: LIGHT_THEME },
    { choice: "System", systemScheme: "light", theme: LIGHT_THEME },
    { choice: "System", systemScheme: "dark", theme: DARK_THEME },
  ] as const)(
    "$choice on a $systemScheme system sets the text and the status bar",
    async ({ choice, systemScheme, theme }) => {
      jest.mocked(useColorScheme).mockReturnValue(systemScheme);
      await renderApp({ url: "/settings" });

      await tapControl(choice);

      expect(getDisplayedTheme()).toEqual(theme);
    },
  );
});

describe("suits", () => {
  test("have two colors by default", async () => {
    await renderDueItem(createHandItem(GENERATED_HAND));

    expect(countSuitColorsInHand()).toBe(2);
  });

  test("have four colors when that setting is on", async () => {
    await renderDueItem(createHandItem(GENERATED_HAND), { url: "/settings" });

    await tapControl("Four-color suits");
    await tapControl("Back");
    await tapControl(/Daily session/);

    expect(countSuitColorsInHand()).toBe(4);
  });
});

describe("haptics", () => {
  const { Success, Error: Failure } = NotificationFeedbackType;

  test.each([
    { card: "a correct card", label: getAnswerLabel(FOLLOW_SUIT_ITEM, true), type: Success },
    { card: "a wrong card", label: getAnswerLabel(FOLLOW_SUIT_ITEM, false), type: Failure },
  ])("mark $card as $type", async ({ label, type }) => {
    await renderDueItem(FOLLOW_SUIT_ITEM);

    await tapControl(label);

    expect(jest.mocked(notificationAsync).mock.calls).toEqual([[type]]);
  });

  test("mark an illegal card with one impact", async () => {
    await renderDueItem(FOLLOW_SUIT_ITEM);

    await tapControl(ILLEGAL_CARD_LABEL);

    expect(impactAsync).toHaveBeenCalledTimes(1);
  });

  test("stop when that setting is off", async () => {
    await renderDueItem(FOLLOW_SUIT_ITEM, { url: "/settings" });
    await tapControl("Haptics");
    await tapControl("Back");
    await tapControl(/Daily session/);

    await tapControl(ILLEGAL_CARD_LABEL);
    await tapControl(getAnswerLabel(FOLLOW_SUIT_ITEM, true));

    expect(screen.getByText("Correct")).toBeOnTheScreen();
    expect(notificationAsync).not.toHaveBeenCalled();
    expect(impactAsync).not.toHaveBeenCalled();
  });
});

describe("a reset", () => {
  const progress = buildReturningProgress(LAUNCH_TIME);

  test("changes nothing when it is cancelled", async () => {
    await renderApp({ url: "/settings", progress });

    await tapControl("Reset progress");
    await tapControl("Cancel");

    expect(await readStoredProgress()).toEqual(progress);
  });

  test("deletes every progress record", async () => {
    await renderApp({ url: "/settings", progress });

    await tapControl("Reset progress");
    await tapControl("Reset");

    expect(await readStoredProgress()).toEqual(EMPTY_PROGRESS);
  });

  test("keeps the entitlement and the display settings across a restart", async () => {
    const app = await renderApp({
      url: "/settings",
      progress,
      plan: "yearly",
      storeBehavior: "unreachable",
    });
    await tapControl("Light");

    await tapControl("Reset progress");
    await tapControl("Reset");
    await app.restart("/settings");

    expect(screen.getByText("Yearly plan")).toBeOnTheScreen();
    expect(getControl("Light")).toBeChecked();
  });
});

test("Restore purchases shows the plan that the account owns", async () => {
  const { billing } = await renderApp({ url: "/settings" });
  expect(screen.getByText("Free plan")).toBeOnTheScreen();
  billing.setOwnedProduct("lifetime");

  await tapControl("Restore purchases");

  expect(screen.getByText("Lifetime plan")).toBeOnTheScreen();
});

test("Manage subscription opens the store's page", async () => {
  const { billing } = await renderApp({ url: "/settings", plan: "monthly" });
  const openManagement = jest.spyOn(billing, "openManagement");

  await tapControl("Manage subscription");

  expect(openManagement).toHaveBeenCalledTimes(1);
});

test("Settings shows the app version", async () => {
  await renderApp({ url: "/settings" });

  expect(screen.getByText("3.1.4")).toBeOnTheScreen();
});

test("Settings shows the conventions disclaimer", async () => {
  await renderApp({ url: "/settings" });

  expect(screen.getByText(/confirm conventions with your partner/)).toBeOnTheScreen();
});
