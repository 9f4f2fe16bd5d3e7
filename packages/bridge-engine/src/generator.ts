import { type Card, DECK, sortCards } from "./cards";
import { getHandMetrics, type HandMetrics } from "./evaluation";
import { HAND_SIZE, type Hand } from "./hands";
import { MAX_OPENING_POINTS } from "./openingRules";
import { type RandomSource, sampleValues } from "./random";

const MIN_PRACTICE_POINTS = 6;
const MAX_DEAL_COUNT = 100_000;

/**
 * Deals 13 cards from a shuffled deck until the hand has 6 to 21 HCP and satisfies `isAccepted`.
 * Throws, instead of looping forever, when no deal qualifies.
 */
export function generatePracticeHand(
  getRandomNumber: RandomSource,
  isAccepted: (metrics: HandMetrics, unsortedCards: readonly Card[]) => boolean = () => true,
): Hand {
  for (let dealCount = 0; dealCount < MAX_DEAL_COUNT; dealCount++) {
    const cards = sampleValues(DECK, HAND_SIZE, getRandomNumber);
    const metrics = getHandMetrics(cards);
    const isInRange = metrics.points >= MIN_PRACTICE_POINTS && metrics.points <= MAX_OPENING_POINTS;
    if (isInRange && isAccepted(metrics, cards)) return sortCards(cards);
  }
  throw new Error(
    `No hand qualified in ${MAX_DEAL_COUNT} deals; check getRandomNumber and isAccepted`,
  );
}
