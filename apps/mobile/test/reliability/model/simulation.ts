import { createSeededRandom } from "@tenace/bridge-engine/test/seededRandom";
import { findLesson } from "@tenace/content";
import { listItemIds } from "@tenace/content/test/catalogItems";
import {
  createHandDealer,
  type DrillMode,
  shuffleTimedItems,
  type Tally,
} from "@tenace/learning-engine";
import type { Action, Results } from "./actions";
import { createAppDriver } from "./appDriver";
import { Device } from "./device";
import { createReferenceModel } from "./referenceModel";
import type { System } from "./system";

/** Gives every answer a distinct time, so that "most recent" has no ties. */
const ANSWER_DURATION_MS = 1000;

export interface Simulation {
  readonly app: System;
  readonly model: System;
  /** Applies `action` to both systems. A locked drill is skipped. */
  performAction(action: Action): Promise<void>;
}

export async function createSimulation(timeZone: string): Promise<Simulation> {
  const device = new Device(timeZone);
  const app = await createAppDriver(device);
  const model = createReferenceModel(device);
  const systems = [app, model];

  function answerItems(mode: DrillMode, itemKeys: readonly string[], results: Results): Tally {
    const tally = { answerCount: 0, correctCount: 0 };
    for (const [index, itemKey] of itemKeys.entries()) {
      const isCorrect = results[index];
      if (isCorrect === undefined) break;
      device.nowMs += ANSWER_DURATION_MS;
      for (const system of systems) system.answerItem(itemKey, isCorrect, mode);
      tally.answerCount += 1;
      if (isCorrect) tally.correctCount += 1;
    }
    return tally;
  }

  function playLesson(lessonId: string, results: Results): void {
    const lesson = findLesson(lessonId);
    if (!lesson || (lesson.tier === "plus" && !app.hasPlus())) return;
    const itemIds = lesson.kind === "quiz" ? listItemIds(lesson) : [];
    const { answerCount, correctCount } = answerItems("lesson", itemIds, results);
    if (answerCount < itemIds.length) return;
    for (const system of systems) system.completeLesson(lessonId, correctCount);
  }

  function playDaily(results: Results): void {
    const itemKeys = app.listDailyItemKeys();
    if (answerItems("daily", itemKeys, results).answerCount < itemKeys.length) return;
    for (const system of systems) system.completeDaily();
  }

  function playReview(results: Results): void {
    if (app.hasPlus()) answerItems("review", app.listDueItemKeys(), results);
  }

  function playEndless(seed: number, results: Results): void {
    if (!app.hasPlus()) return;
    const dealHand = createHandDealer(createSeededRandom(seed));
    const hands = results.map(() => dealHand("all", []).id);
    answerItems("endless", hands, results);
  }

  function playTimed(seed: number, results: Results): void {
    if (!app.hasPlus()) return;
    const itemIds = shuffleTimedItems(createSeededRandom(seed)).map(({ id }) => id);
    const tally = answerItems("timed", itemIds, results);
    for (const system of systems) system.completeTimedRun(tally);
  }

  async function performAction(action: Action): Promise<void> {
    switch (action.kind) {
      case "playLesson":
        return playLesson(action.lessonId, action.results);
      case "playDaily":
        return playDaily(action.results);
      case "playReview":
        return playReview(action.results);
      case "playEndless":
        return playEndless(action.seed, action.results);
      case "playTimed":
        return playTimed(action.seed, action.results);
      case "shiftClock":
        device.nowMs += action.hourCount * 60 * 60 * 1000;
        return;
      case "changeTimeZone":
        return device.changeTimeZone(action.timeZone);
      case "updatePacks":
        device.updatePacks();
        return performAction({ kind: "restartApp" });
      case "setStoreBehavior":
        for (const system of systems) system.setStoreBehavior(action.behavior);
        return;
      case "purchaseProduct":
        for (const system of systems) await system.purchaseProduct(action.productId);
        return;
      default:
        for (const system of systems) await system[action.kind]();
    }
  }

  return { app, model, performAction };
}
