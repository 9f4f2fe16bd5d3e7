import {
  applyOpeningRules,
  formatHand,
  generatePracticeHand,
  type HandMetrics,
  isNotrumpShape,
  OPENING_CALLS,
  type OpeningRuleId,
  type RandomSource,
  sampleValues,
  sortCards,
} from "@tenace/bridge-engine";
import type { BidItem } from "@tenace/content";
import { createHandItem } from "./items";
import type { RuleTotal } from "./progress";
import { getAccuracy } from "./tally";

export const ENDLESS_FILTERS = ["all", "even-mix", "close-calls", "weak-spots"] as const;
export type EndlessFilter = (typeof ENDLESS_FILTERS)[number];

const WEAK_RULE_COUNT = 3;

type HandPredicate = (metrics: HandMetrics) => boolean;

/** Deals the next hand of a run. */
export type HandDealer = (filter: EndlessFilter, ruleTotals: readonly RuleTotal[]) => BidItem;

/** Returns up to three rules that the learner has missed, lowest accuracy first. */
export function listWeakRuleIds(ruleTotals: readonly RuleTotal[]): OpeningRuleId[] {
  return ruleTotals
    .filter((total) => total.correctCount < total.answerCount)
    .sort((first, second) => getAccuracy(first) - getAccuracy(second))
    .slice(0, WEAK_RULE_COUNT)
    .map((total) => total.ruleId);
}

function isCloseCall(metrics: HandMetrics): boolean {
  const { points, lengths } = metrics;
  if (points === 11 || points === 12) return true;
  if ([14, 15, 17, 18].includes(points) && isNotrumpShape(lengths)) return true;
  const { ruleId } = applyOpeningRules(metrics);
  const hasEqualMajors = ruleId === "two-long-majors" && lengths.S === lengths.H;
  return hasEqualMajors || ruleId === "three-card-minors" || ruleId === "equal-long-minors";
}

/** "Weak spots" deals an even mix until the learner has missed a rule. */
function createHandPredicate(
  filter: EndlessFilter,
  ruleTotals: readonly RuleTotal[],
  getRandomNumber: RandomSource,
): HandPredicate {
  if (filter === "all") return () => true;
  if (filter === "close-calls") return isCloseCall;
  if (filter === "weak-spots") {
    const [ruleId] = sampleValues(listWeakRuleIds(ruleTotals), 1, getRandomNumber);
    if (ruleId) return (metrics) => applyOpeningRules(metrics).ruleId === ruleId;
  }
  const [call] = sampleValues(OPENING_CALLS, 1, getRandomNumber);
  return (metrics) => applyOpeningRules(metrics).call === call;
}

/** Creates the dealer for one run. It never deals the same hand twice. */
export function createHandDealer(getRandomNumber: RandomSource): HandDealer {
  const dealtHands = new Set<string>();
  return (filter, ruleTotals) => {
    const matchesFilter = createHandPredicate(filter, ruleTotals, getRandomNumber);
    const hand = formatHand(
      generatePracticeHand(
        getRandomNumber,
        (metrics, cards) => matchesFilter(metrics) && !dealtHands.has(formatHand(sortCards(cards))),
      ),
    );
    dealtHands.add(hand);
    return createHandItem(hand);
  };
}
