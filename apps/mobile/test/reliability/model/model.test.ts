/** @jest-environment ./packages/learning-engine/test/timeZoneEnvironment.js */
import AsyncStorage from "@react-native-async-storage/async-storage";
import fc from "fast-check";
import { flushStorageCalls } from "../appStores";
import { type Action, actionsArbitrary, timeZoneArbitrary } from "./actions";
import { createSimulation } from "./simulation";

const SEQUENCE_COUNT = Number(process.env.MODEL_SEQUENCE_COUNT ?? 100);
const SEED = Number(process.env.MODEL_SEED ?? 1);
const TIMEOUT_MS = 60 * 60 * 1000;

async function checkSequence(timeZone: string, actions: Action[]): Promise<void> {
  await AsyncStorage.clear();
  // The AsyncStorage mock retains the arguments of every call.
  jest.clearAllMocks();

  const { app, model, performAction } = await createSimulation(timeZone);
  for (const action of actions.concat({ kind: "restartApp" })) {
    await performAction(action);
    expect(app.getObservation()).toEqual(model.getObservation());
  }
}

test(
  `the app agrees with the reference model after each action of ${SEQUENCE_COUNT} sequences`,
  () =>
    fc.assert(
      fc
        .asyncProperty(timeZoneArbitrary, actionsArbitrary, checkSequence)
        .afterEach(flushStorageCalls),
      {
        numRuns: SEQUENCE_COUNT,
        seed: SEED,
      },
    ),
  TIMEOUT_MS,
);
