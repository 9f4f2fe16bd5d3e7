import type { Item, Lesson } from "@tenace/content";
import { chooseAnswer } from "@tenace/dev/sampleProgress";
import { formatAnswer } from "@tenace/learning-engine";
import { fireEventAsync, screen } from "@testing-library/react-native";
import type { ReactTestInstance } from "react-test-renderer";
import { BRIEF_FEEDBACK_MS } from "@/components/features/drill/BriefFeedback";
import { toSpokenText } from "@/text/spokenText";
import { advanceTime, waitUntilInteractive } from "./device";

/** A control's spoken label, such as "1 notrump". */
export type Label = string | RegExp;

const CONTROL_ROLES = ["button", "radio", "switch", "tab"];

/** Throws unless exactly one control with `label` is on the visible screen. */
export function getControl(label: Label): ReactTestInstance {
  const controls = screen
    .getAllByLabelText(label)
    .filter(({ props }) => CONTROL_ROLES.includes(props.role));
  const [control] = controls;
  if (!control || controls.length > 1)
    throw new Error(`Expected 1 control with the label ${label}; found ${controls.length}`);
  return control;
}

export async function tapElement(element: ReactTestInstance): Promise<void> {
  await fireEventAsync.press(element);
  await waitUntilInteractive();
}

export async function tapControl(label: Label): Promise<void> {
  await tapElement(getControl(label));
}

export function getAnswerLabel(item: Item, isCorrect: boolean): string {
  return toSpokenText(formatAnswer(item, chooseAnswer(item, isCorrect)));
}

export async function tapCorrectAnswer(item: Item): Promise<void> {
  await tapControl(getAnswerLabel(item, true));
}

export async function tapWrongAnswer(item: Item): Promise<void> {
  await tapControl(getAnswerLabel(item, false));
}

/** Answers each of `items` and taps Next. The first `missCount` answers are wrong. */
export async function answerItems(items: readonly Item[], { missCount = 0 } = {}): Promise<void> {
  for (const [index, item] of items.entries()) {
    await tapControl(getAnswerLabel(item, index >= missCount));
    await tapControl("Next");
  }
}

/** Like `answerItems` for a timed run, which moves on from a correct answer by itself. */
export async function answerTimedItems(
  items: readonly Item[],
  { missCount = 0 } = {},
): Promise<void> {
  await answerItems(items.slice(0, missCount), { missCount });
  for (const item of items.slice(missCount)) {
    await tapCorrectAnswer(item);
    await advanceTime(BRIEF_FEEDBACK_MS);
    await waitUntilInteractive();
  }
}

export async function tapToLastCoachingCard(deck: Lesson): Promise<void> {
  const { coachingCards = [] } = deck.loadPack();
  for (let cardNumber = 1; cardNumber < coachingCards.length; cardNumber++)
    await tapControl("Next");
}
