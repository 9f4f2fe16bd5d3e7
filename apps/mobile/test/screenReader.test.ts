import { describeCard } from "@tenace/bridge-engine";
import { getElement } from "@tenace/content/test/catalogItems";
import { createHandItem } from "@tenace/learning-engine";
import { fireEventAsync, screen } from "@testing-library/react-native";
import type { Component } from "react";
import { AccessibilityInfo, Platform, type ViewProps } from "react-native";
import { toSpokenText } from "@/text/spokenText";
import { advanceTime } from "./device";
import {
  FIRST_ITEM,
  FIRST_QUIZ_PATH,
  FOLLOW_SUIT_ITEM,
  ILLEGAL_CARD_LABEL,
  listTimedItems,
  renderDueItem,
  SECOND_ITEM,
} from "./fixtures";
import { renderApp } from "./renderApp";
import {
  answerItems,
  getAnswerLabel,
  getControl,
  tapControl,
  tapCorrectAnswer,
  tapWrongAnswer,
} from "./taps";

const SPADE_OPENING = createHandItem("S:AKJ52 H:K4 D:Q73 C:T62");

function getLatestAnnouncement(): string | undefined {
  const method =
    Platform.OS === "ios" ? "announceForAccessibilityWithOptions" : "announceForAccessibility";
  return jest.mocked(AccessibilityInfo[method]).mock.lastCall?.[0];
}

function getFocusedLabel(): string | undefined {
  const view = jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock.lastCall?.[0];
  return (view as Component<ViewProps> | undefined)?.props["aria-label"];
}

test("a hand is read suit by suit", async () => {
  await renderDueItem(SPADE_OPENING);

  expect(screen.getByLabelText(/^Your hand/)).toHaveAccessibleName(
    "Your hand: ace, king, jack, 5, 2 of spades. king, 4 of hearts. queen, 7, 3 of diamonds. 10, 6, 2 of clubs",
  );
});

describe("focus", () => {
  test.each([
    ["1 spade", "Correct. You chose 1 spade"],
    ["1 notrump", "Incorrect. You chose 1 notrump"],
  ])("moves to the verdict on %s", async (label, verdictLabel) => {
    await renderDueItem(SPADE_OPENING);

    await tapControl(label);

    expect(getFocusedLabel()).toBe(verdictLabel);
  });

  test("moves to the next question", async () => {
    await renderApp({ url: FIRST_QUIZ_PATH });

    await answerItems([FIRST_ITEM]);

    expect(getFocusedLabel()).toBe(toSpokenText(SECOND_ITEM.prompt));
  });
});

test("VoiceOver's escape gesture collapses the feedback sheet", async () => {
  await renderDueItem(SPADE_OPENING);
  await tapControl("Pass");

  await fireEventAsync(screen.getByText("Incorrect"), "accessibilityEscape");

  expect(getControl("Explanation")).toBeOnTheScreen();
});

describe("in card play", () => {
  beforeEach(() => renderDueItem(FOLLOW_SUIT_ITEM));

  test("the reason for rejecting a card is announced", async () => {
    await tapControl(ILLEGAL_CARD_LABEL);

    expect(getLatestAnnouncement()).toBe("You have a club, so you must play one.");
  });

  test("a step of the replay is announced", async () => {
    await tapWrongAnswer(FOLLOW_SUIT_ITEM);

    await tapControl("Next card");

    expect(getLatestAnnouncement()).toContain(
      `played the ${describeCard(FOLLOW_SUIT_ITEM.answer)}`,
    );
  });
});

describe("in a timed run", () => {
  const item = getElement(listTimedItems(1), 0);

  beforeEach(async () => {
    await renderApp({ url: "/timed", plan: "yearly" });
    await tapControl("Start");
  });

  test("the verdict waits for a tap", async () => {
    jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);
    await tapCorrectAnswer(item);

    await advanceTime(10_000);

    expect(screen.getByText("Correct")).toBeOnTheScreen();
  });

  test("the answers under the verdict are hidden", async () => {
    await tapWrongAnswer(item);

    expect(screen.queryByRole("button", { name: getAnswerLabel(item, true) })).toBeNull();
  });

  test("the last ten seconds are announced", async () => {
    await advanceTime(83_000);

    expect(getLatestAnnouncement()).toBe("10 seconds left");
  });

  test("focus moves to the score at the end", async () => {
    await tapCorrectAnswer(item);

    await tapControl("Close");

    expect(getFocusedLabel()).toBe("Run finished. 1 of 1 correct. New best");
  });
});
