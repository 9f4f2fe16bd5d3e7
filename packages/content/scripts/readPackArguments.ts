import { readFileSync } from "node:fs";

interface PackArgument {
  readonly fileName: string;
  readonly json: unknown;
}

/** Reads the pack files named on the command line. Exits with a message when one is unreadable. */
export function readPackArguments(fileNames: readonly string[]): PackArgument[] {
  if (fileNames.length === 0) {
    console.error(
      "Expected one or more pack files, such as packages/content/packs/card/trump.json",
    );
    process.exit(2);
  }
  return fileNames.map((fileName) => {
    try {
      return { fileName, json: JSON.parse(readFileSync(fileName, "utf8")) };
    } catch (error) {
      console.error(`${fileName}: ${(error as Error).message}`);
      return process.exit(2);
    }
  });
}
