import { PROGRESS_FORMAT } from "@/progress/progressFormat";
import { parseDocument, serializeDocument } from "@/storage/storedDocument";
import { getStates, launchStores } from "./appStores";
import { installDocuments, VERSION_1_DOCUMENTS } from "./storedDocuments";

const PROGRESS_TEXT = VERSION_1_DOCUMENTS["tenace.progress"];

beforeEach(() => installDocuments());

test("the progress fixture opens with every record", async () => {
  expect(getStates(await launchStores()).progress).toStrictEqual({
    attempts: [
      {
        id: "0b1c6f52-3f0e-4a57-9d41-6c2a8e5b7f01",
        itemId: "auction-notrump-01",
        generatedHand: null,
        chosen: "1D",
        correct: false,
        at: "2027-01-10T12:00:00.000Z",
        mode: "lesson",
      },
      {
        id: "5e7d2a90-81c4-4b6f-a3d8-19f0c4e6b202",
        itemId: "auction-notrump-01",
        generatedHand: null,
        chosen: "1C",
        correct: false,
        at: "2027-01-11T12:01:00.000Z",
        mode: "daily",
      },
      {
        id: "9a43c8e1-57b2-4d09-8e6a-f2d71b30c503",
        itemId: "card-rank-01",
        generatedHand: null,
        chosen: "♠A",
        correct: true,
        at: "2027-01-11T12:02:00.000Z",
        mode: "timed",
      },
      {
        id: "c2f81d37-0a69-4e15-b7c4-3d58e9a1f604",
        itemId: "auction-notrump-01",
        generatedHand: null,
        chosen: "1NT",
        correct: true,
        at: "2027-01-12T12:03:00.000Z",
        mode: "review",
      },
      {
        id: "e6b05f74-c9d3-4278-91ae-7a4c20d8b905",
        itemId: null,
        generatedHand: "S:AKJ52 H:KT43 D:- C:Q962",
        chosen: "1H",
        correct: false,
        at: "2027-01-13T11:04:00.000Z",
        mode: "endless",
      },
    ],
    reviewEntries: [
      {
        itemKey: "auction-notrump-01",
        stage: 1,
        dueAt: "2027-01-13",
        lastResult: true,
        createdAt: "2027-01-10T12:00:00.000Z",
        lastMissedAt: "2027-01-11T12:01:00.000Z",
      },
      {
        itemKey: "S:AKJ52 H:KT43 D:- C:Q962",
        stage: 0,
        dueAt: "2027-01-14",
        lastResult: false,
        createdAt: "2027-01-13T11:04:00.000Z",
        lastMissedAt: "2027-01-13T11:04:00.000Z",
      },
    ],
    lessons: [
      {
        lessonId: "auction-notrump-quiz",
        bestScore: 9,
        completed: true,
        updatedAt: "2027-01-10T12:05:00.000Z",
      },
      {
        lessonId: "card-rank-cards",
        bestScore: 0,
        completed: true,
        updatedAt: "2027-01-12T12:06:00.000Z",
      },
    ],
    itemTotals: [
      {
        itemId: "auction-notrump-01",
        answerCount: 3,
        correctCount: 1,
        lastAnsweredAt: "2027-01-12T12:03:00.000Z",
      },
      {
        itemId: "card-rank-01",
        answerCount: 5,
        correctCount: 4,
        lastAnsweredAt: "2027-01-11T12:02:00.000Z",
      },
    ],
    ruleTotals: [
      { ruleId: "too-few-points", answerCount: 8, correctCount: 7 },
      { ruleId: "balanced-notrump", answerCount: 7, correctCount: 5 },
      { ruleId: "five-card-major", answerCount: 6, correctCount: 4 },
      { ruleId: "two-long-majors", answerCount: 2, correctCount: 1 },
      { ruleId: "longer-minor", answerCount: 4, correctCount: 3 },
      { ruleId: "three-card-minors", answerCount: 3, correctCount: 2 },
      { ruleId: "equal-long-minors", answerCount: 1, correctCount: 0 },
    ],
    dayTotals: [
      { day: "2027-01-10", answerCount: 10, correctCount: 9, isMarked: true },
      { day: "2027-01-11", answerCount: 26, correctCount: 19, isMarked: true },
      { day: "2027-01-12", answerCount: 3, correctCount: 2, isMarked: true },
      { day: "2027-01-13", answerCount: 1, correctCount: 0, isMarked: false },
    ],
    streak: { current: 3, longest: 8, lastDay: "2027-01-12" },
    timedBest: { score: 12, accuracy: 0.75, at: "2027-01-11T12:02:30.000Z" },
  });
});

test("the entitlement fixture opens with every field", async () => {
  expect(getStates(await launchStores()).entitlement).toStrictEqual({
    active: true,
    product: "yearly",
    inTrial: true,
    expiresAt: "2027-01-18T09:00:00.000Z",
    checkedAt: "2027-01-13T11:00:00.000Z",
  });
});

test("the settings fixture opens with every field", async () => {
  expect(getStates(await launchStores()).settings).toStrictEqual({
    appearance: "light",
    hasFourColorSuits: true,
    hasHaptics: false,
    endlessFilter: "close-calls",
  });
});

test("progress is written in the format of the fixture", () => {
  const progress = parseDocument(PROGRESS_FORMAT, PROGRESS_TEXT);
  expect(serializeDocument(PROGRESS_FORMAT, progress)).toBe(PROGRESS_TEXT);
});

test("the progress fixture is reported as damaged when truncated to any length", () => {
  for (let length = 0; length < PROGRESS_TEXT.length; length += 1) {
    expect(() => parseDocument(PROGRESS_FORMAT, PROGRESS_TEXT.slice(0, length))).toThrow("damaged");
  }
});
