import { readdirSync, readFileSync } from "node:fs";
import { basename, dirname, join } from "node:path";
import { CATALOG_ITEMS, PLAY_ITEMS } from "../test/catalogItems";
import { findPlayAnalysis } from "./analysis";
import { QUIZZES } from "./catalog";
import { checkPack } from "./checks/checkPack";
import { checkPredictability, checkRepetition, type PackFile } from "./checks/checkVariety";
import { ROOMS } from "./rooms";
import type { CoachingCard } from "./schema";

const PACKS_DIRECTORY = join(__dirname, "../packs");

const PACK_FILES: PackFile[] = readdirSync(PACKS_DIRECTORY, { recursive: true, encoding: "utf8" })
  .filter((fileName) => fileName.endsWith(".json"))
  .map((fileName) => ({
    fileName,
    pack: JSON.parse(readFileSync(join(PACKS_DIRECTORY, fileName), "utf8")),
  }));

const TOPICS = QUIZZES.filter((quiz) => !quiz.isExtra);
const EXTRA_SETS = QUIZZES.filter((quiz) => quiz.isExtra);

function isIllustrated(card: CoachingCard): boolean {
  return Object.keys(card).some((field) => field !== "markdown" && field !== "captions");
}

describe.each(PACK_FILES)("$fileName", ({ fileName, pack }) => {
  test("passes every content check", () => {
    expect(checkPack(fileName, pack, findPlayAnalysis)).toEqual([]);
  });

  test("has keys that position and length do not predict", () => {
    expect(checkPredictability(fileName, pack.items)).toEqual([]);
  });

  test("has an id made of its room and file name", () => {
    expect(pack.id).toBe(`${dirname(fileName)}-${basename(fileName, ".json")}`);
  });

  test("is indexed once, under its own id, in its own room", () => {
    expect(QUIZZES.filter((quiz) => quiz.loadPack().id === pack.id)).toMatchObject([
      { packId: pack.id, roomId: dirname(fileName) },
    ]);
  });
});

test.each(ROOMS)("the keys of the room $id are not predictable", (room) => {
  const items = QUIZZES.filter((quiz) => quiz.roomId === room.id).flatMap(
    (quiz) => quiz.loadPack().items,
  );
  expect(checkPredictability(room.id, items)).toEqual([]);
});

test("no hand, position or explanation is repeated in the catalog", () => {
  expect(checkRepetition(PACK_FILES)).toEqual([]);
});

test.each(TOPICS)("the topic $packId has coaching cards, most of them illustrated", (quiz) => {
  const { coachingCards = [] } = quiz.loadPack();
  expect(coachingCards.filter(isIllustrated).length).toBeGreaterThan(coachingCards.length / 2);
});

test.each(EXTRA_SETS)("the extra set $packId has no coaching cards", (quiz) => {
  expect(quiz.loadPack().coachingCards).toBeUndefined();
});

test.each([
  [54, "topics", TOPICS.length],
  [16, "extra sets", EXTRA_SETS.length],
  [700, "items", CATALOG_ITEMS.length],
  [200, "play items", PLAY_ITEMS.length],
  [
    100,
    "items graded by tricks",
    PLAY_ITEMS.filter((item) => item.gradingBasis === "tricks").length,
  ],
])("the syllabus has at least %i %s", (minCount, _, count) => {
  expect(count).toBeGreaterThanOrEqual(minCount);
});
