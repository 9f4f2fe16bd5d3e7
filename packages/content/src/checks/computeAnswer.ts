import * as engine from "@tenace/bridge-engine";
import type { Assertion } from "../assertionSchema";
import { getDiagramPosition } from "../diagram";
import type { ChoiceItem } from "../schema";

/** The assertions that have a single expected value. */
export type ComputedAssertion = Exclude<
  Assertion,
  { type: "bidPromise" | "legalCall" | "illegalCall" }
>;

export function requireField<Field extends keyof ChoiceItem>(
  item: ChoiceItem,
  field: Field,
): NonNullable<ChoiceItem[Field]> {
  const value = item[field];
  if (!value) throw new Error(`Assertion "${item.assertion?.type}" needs the field "${field}"`);
  return value;
}

function getShownCards(item: ChoiceItem, suit?: engine.Suit): engine.Hand {
  const cards = item.cards
    ? engine.sortCards(item.cards)
    : engine.parseHand(requireField(item, "hand"));
  return suit ? engine.getSuitCards(cards, suit) : cards;
}

function getShownLengths(item: ChoiceItem): engine.SuitLengths {
  return engine.getHandProfile(getShownCards(item)).lengths;
}

/** Returns the declaring side's hands, and the cards that nobody holds any longer. */
function getDeclaringSide(item: ChoiceItem): {
  hands: [engine.Hand, engine.Hand];
  playedCards: engine.Card[];
} {
  if (item.suitLayout) {
    const {
      suit,
      holdings: { N = "-", S = "-" },
    } = item.suitLayout;
    return { hands: [engine.parseHolding(suit, N), engine.parseHolding(suit, S)], playedCards: [] };
  }
  const diagram = requireField(item, "diagram");
  const { hands } = getDiagramPosition(diagram);
  const heldCards = Object.values(hands).flat();
  return {
    hands: [hands[diagram.declarer], hands[engine.getPartner(diagram.declarer)]],
    playedCards: engine.DECK.filter((card) => !heldCards.includes(card)),
  };
}

function getFinalContract(item: ChoiceItem): engine.AuctionResult {
  const result = engine.getAuctionResult(requireField(item, "auction"));
  if (!result) throw new Error("The auction was passed out, so it has no contract");
  return result;
}

/** Returns the value with the highest score, and throws on a tie. */
function findUniqueMaximum<Value>(
  values: readonly Value[],
  getScore: (value: Value) => number,
): Value {
  const maxScore = Math.max(...values.map(getScore));
  const [best, tied] = values.filter((value) => getScore(value) === maxScore);
  if (best === undefined || tied !== undefined) throw new Error(`Values ${best} and ${tied} tie`);
  return best;
}

function describeContractResult(contract: string, declarerTrickCount: number): string {
  const margin = declarerTrickCount - engine.countTricksToMake(contract);
  if (margin === 0) return "Made exactly";
  if (margin < 0) return `Down ${engine.describeCount(-margin)}`;
  return `Made with ${engine.describeCount(margin)} overtrick${margin === 1 ? "" : "s"}`;
}

function findLikeliestBreak(missingCount: number): string {
  const shorterLengths = Array.from(
    { length: Math.floor(missingCount / 2) + 1 },
    (_, length) => length,
  );
  const shorterLength = findUniqueMaximum(shorterLengths, (length) =>
    engine.calculateBreakProbability(missingCount - length, length),
  );
  return `${missingCount - shorterLength}-${shorterLength}`;
}

function describeStandardLead(item: ChoiceItem, suit: engine.Suit): string {
  const trump = engine.getTrumpSuit(getFinalContract(item).contract);
  const lead = engine.getStandardLead(getShownCards(item), suit, trump);
  if (!lead) throw new Error(`Teachers differ on the lead from the holding in suit ${suit}`);
  return engine.formatCard(lead);
}

/** Returns the number that the right option contains, or the text that it starts with. */
export function computeAnswer(item: ChoiceItem, assertion: ComputedAssertion): number | string {
  switch (assertion.type) {
    case "highestCard":
      return engine.formatCard(findUniqueMaximum(getShownCards(item), engine.getRankValue));
    case "lowestCard":
      return engine.formatCard(
        findUniqueMaximum(getShownCards(item), (card) => -engine.getRankValue(card)),
      );
    case "highCardPoints":
      return engine.countHighCardPoints(getShownCards(item, assertion.suit));
    case "suitLength":
      return getShownCards(item, assertion.suit).length;
    case "shape":
      return engine.formatShape(getShownLengths(item));
    case "isBalanced":
      return engine.isBalanced(getShownLengths(item)) ? "Yes" : "No";
    case "longestSuit":
      return `${engine.SUIT_NAMES[findUniqueMaximum(engine.SUITS, (suit) => getShownLengths(item)[suit])]}s`;
    case "trickWinner": {
      const trick = requireField(item, "trick");
      return engine.SEAT_NAMES[engine.getTrickWinner(trick, trick.trump)];
    }
    case "winningCard": {
      const trick = requireField(item, "trick");
      return engine.formatCard(engine.getWinningCard(trick, trick.trump));
    }
    case "finalContract":
      return engine.formatContract(getFinalContract(item).contract);
    case "seatToCall":
      return engine.SEAT_NAMES[engine.getSeatToCall(requireField(item, "auction"))];
    case "declarer":
      return engine.SEAT_NAMES[getFinalContract(item).declarer];
    case "dummy":
      return engine.SEAT_NAMES[
        engine.getPartner(assertion.declarer ?? getFinalContract(item).declarer)
      ];
    case "openingLeader":
      return engine.SEAT_NAMES[
        engine.getOpeningLeader(assertion.declarer ?? getFinalContract(item).declarer)
      ];
    case "openingBid":
      return engine.formatCall(engine.getOpeningBid(getShownCards(item)).call);
    case "aceReply": {
      const aceCount = getShownCards(item).filter((card) => engine.getRank(card) === "A").length;
      return engine.formatCall(engine.getAceReply(assertion.askingBid, aceCount));
    }
    case "standardLead":
      return describeStandardLead(item, assertion.suit);
    case "sureWinners": {
      const { hands, playedCards } = getDeclaringSide(item);
      return assertion.suit
        ? engine.countSuitWinners(hands, assertion.suit, playedCards)
        : engine.countSureWinners(hands, playedCards);
    }
    case "missingCards": {
      const { hands, playedCards } = getDeclaringSide(item);
      return (
        engine.RANKS.length -
        engine.getSuitCards([...hands.flat(), ...playedCards], assertion.suit).length
      );
    }
    case "tricksNeeded":
      return assertion.side === "declarer"
        ? engine.countTricksToMake(assertion.contract)
        : engine.countTricksToDefeat(assertion.contract);
    case "contractCategory":
      return engine.getContractCategory(assertion.contract);
    case "contractResult":
      return describeContractResult(assertion.contract, assertion.declarerTrickCount);
    case "score":
      return engine.calculateDuplicateScore(assertion) * (assertion.side === "declarer" ? 1 : -1);
    case "imps":
      return engine.calculateImps(assertion.ownScore + assertion.teammateScore);
    case "matchpoints": {
      const { ownScore, otherScores } = requireField(item, "boardScores");
      return engine.calculateMatchpoints(ownScore, otherScores);
    }
    case "breakPercent":
      return Math.round(100 * engine.calculateBreakProbability(...assertion.lengths));
    case "likeliestBreak":
      return findLikeliestBreak(assertion.missingCount);
  }
}
