import type { Problem } from "../src/checks/problem";

/** Matches a problem with `field` whose message contains `text`. */
export function matchProblem(field: string, text: string): Problem {
  return { field, message: expect.stringContaining(text) };
}
