// Runs the content checks on the pack files named on the command line, solving play items afresh.
import { checkPack } from "../src/checks/checkPack";
import { checkPredictability, checkRepetition } from "../src/checks/checkVariety";
import { packSchema } from "../src/schema";
import { analyzeItem } from "./analyzeItem";
import { readPackArguments } from "./readPackArguments";

const packArguments = readPackArguments(process.argv.slice(2));
const packFiles = packArguments.flatMap(({ fileName, json }) => {
  const { data: pack } = packSchema.safeParse(json);
  return pack ? [{ fileName, pack }] : [];
});
const failures = [
  ...packArguments.flatMap(({ fileName, json }) => checkPack(fileName, json, analyzeItem)),
  ...packFiles.flatMap(({ fileName, pack }) => checkPredictability(fileName, pack.items)),
  ...checkPredictability(
    "All files",
    packFiles.flatMap(({ pack }) => pack.items),
  ),
  ...checkRepetition(packFiles),
];

for (const failure of failures) console.error(failure);
console.log(`Files: ${packArguments.length}. Failures: ${failures.length}.`);
process.exitCode = failures.length > 0 ? 1 : 0;
