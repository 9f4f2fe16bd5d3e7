import {
  getHandMetrics,
  getOpeningBid,
  isNotrumpShape,
  OPENING_CALLS,
  OPENING_RULE_IDS,
  type OpeningRuleId,
  parseHand,
} from "@tenace/bridge-engine";
import { createSeededRandom } from "@tenace/bridge-engine/test/seededRandom";
import type { BidItem } from "@tenace/content";
import { createHandDealer, ENDLESS_FILTERS, type EndlessFilter, listWeakRuleIds } from "./endless";
import type { RuleTotal } from "./progress";

function dealItems(
  filter: EndlessFilter,
  itemCount: number,
  ruleTotals: RuleTotal[] = [],
): BidItem[] {
  const dealHand = createHandDealer(createSeededRandom(1));
  return Array.from({ length: itemCount }, () => dealHand(filter, ruleTotals));
}

function getCallFrequency(items: BidItem[], call: string): number {
  return items.filter(({ answer }) => answer === call).length / items.length;
}

function createRuleTotal(ruleId: OpeningRuleId, correctCount: number, answerCount = 10): RuleTotal {
  return { ruleId, correctCount, answerCount };
}

function classifyCloseCall({ hand }: BidItem): string {
  const { points, lengths } = getHandMetrics(parseHand(hand));
  const { S, H, D, C } = lengths;
  if (points === 11 || points === 12) return `${points} HCP`;
  if ([14, 15, 17, 18].includes(points) && isNotrumpShape(lengths)) return `balanced ${points}`;
  if (points > 12 && S >= 5 && S === H) return "equal majors";
  if (points > 12 && S < 5 && H < 5 && D === C) return "equal minors";
  return `not close: ${hand}`;
}

test("All hands passes about 60% of the time", () => {
  expect(getCallFrequency(dealItems("all", 2000), "Pass")).toBeCloseTo(0.6, 1);
});

describe.each([
  ["Even mix", "even-mix"],
  ["Weak spots before any miss", "weak-spots"],
] as const)("%s", (_, filter) => {
  const items = dealItems(filter, 1200);

  test.each(OPENING_CALLS)("deals %s about one time in six", (call) => {
    expect(getCallFrequency(items, call)).toBeCloseTo(1 / 6, 1);
  });
});

test("Close calls deals every kind of close hand, and no other", () => {
  expect(new Set(dealItems("close-calls", 2000).map(classifyCloseCall))).toEqual(
    new Set([
      "11 HCP",
      "12 HCP",
      "balanced 14",
      "balanced 15",
      "balanced 17",
      "balanced 18",
      "equal majors",
      "equal minors",
    ]),
  );
});

describe("Weak spots", () => {
  test.each(OPENING_RULE_IDS)("deals only %s when it is the only missed rule", (ruleId) => {
    const items = dealItems("weak-spots", 20, [createRuleTotal(ruleId, 5)]);
    expect(new Set(items.map(({ hand }) => getOpeningBid(parseHand(hand)).ruleId))).toEqual(
      new Set([ruleId]),
    );
  });

  test("selects the three rules with the lowest accuracy", () => {
    const totals = [
      createRuleTotal("too-few-points", 80, 100),
      createRuleTotal("longer-minor", 5),
      createRuleTotal("five-card-major", 7),
      createRuleTotal("balanced-notrump", 2),
    ];
    expect(listWeakRuleIds(totals)).toEqual([
      "balanced-notrump",
      "longer-minor",
      "five-card-major",
    ]);
  });

  test("ignores a rule that was never missed", () => {
    expect(listWeakRuleIds([createRuleTotal("longer-minor", 10)])).toEqual([]);
  });
});

test.each(ENDLESS_FILTERS)(
  "the filter %s repeats no hand, even when the random numbers repeat",
  (filter) => {
    let getRandomNumber = createSeededRandom(1);
    const dealHand = createHandDealer(() => getRandomNumber());
    const firstItem = dealHand(filter, []);
    getRandomNumber = createSeededRandom(1);
    expect(dealHand(filter, []).hand).not.toBe(firstItem.hand);
  },
);
