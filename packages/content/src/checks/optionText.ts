import { CALLS, type Call, formatCall } from "@tenace/bridge-engine";

/** The words at index `n` name the number `n`. */
const NUMBER_WORD_PATTERNS = [
  /\bvoid\b/i,
  /\b(one|once|singleton)\b/i,
  /\b(two|twice|doubleton)\b/i,
  /\bthree\b/i,
  /\bfour\b/i,
];

export function findOptionCall(option: string): Call | undefined {
  return CALLS.find((call) => formatCall(call) === option);
}

/** Compares the first number in `option` ("−100", "1,430", "2½") or, without digits, its words. */
function matchesNumber(option: string, expected: number): boolean {
  const text = option.replace("−", "-").replaceAll(",", "").replace("½", ".5");
  const digits = /-?\d*\.?\d+/.exec(text)?.[0];
  if (digits) return Number(digits) === expected;
  return NUMBER_WORD_PATTERNS[expected]?.test(option) ?? false;
}

export function matchesExpectedValue(option: string, expected: number | string): boolean {
  if (typeof expected === "number") return matchesNumber(option, expected);
  const [firstClause = ""] = option.split(/[,:]/);
  return option === expected || firstClause.toLowerCase() === expected.toLowerCase();
}
