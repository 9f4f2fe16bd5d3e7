// Solves every play item in the catalog and rewrites analysis.json, one item a line.
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { QUIZZES } from "../src/catalog";
import { analyzeItem } from "./analyzeItem";

const lines = QUIZZES.flatMap((quiz) => quiz.loadPack().items)
  .filter((item) => item.kind === "play")
  .map((item) => {
    try {
      return `  "${item.id}": ${JSON.stringify(analyzeItem(item))}`;
    } catch (cause) {
      throw new Error(`Cannot solve item "${item.id}"`, { cause });
    }
  });

writeFileSync(join(__dirname, "../analysis.json"), `{\n${lines.join(",\n")}\n}\n`);
console.log(`Solved ${lines.length} play items.`);
