import * as engine from "@tenace/bridge-engine";
import type { Assertion } from "../assertionSchema";
import type { ChoiceItem } from "../schema";
import * as bidding from "./answers/bidding";
import * as hands from "./answers/hands";
import { getShownCards, getShownLengths, requireField } from "./answers/itemFields";
import * as play from "./answers/play";
import * as scoring from "./answers/scoring";

/** The assertions that have a single expected value. */
type ComputedAssertion = Exclude<Assertion, { type: "bidPromise" }>;

/** Returns the number that the right option contains, or the text that it starts with. */
export function computeAnswer(item: ChoiceItem, assertion: ComputedAssertion): number | string {
  switch (assertion.type) {
    case "highestCard":
      return hands.findHighestCard(getShownCards(item));
    case "lowestCard":
      return hands.findLowestCard(getShownCards(item));
    case "highestUnplayedCard":
      return hands.findHighestUnplayedCard(getShownCards(item), assertion.suit);
    case "honorCard":
      return hands.findHonorCard(getShownCards(item));
    case "honorCount":
      return getShownCards(item).filter(engine.isHonor).length;
    case "highCardPoints":
      return engine.countHighCardPoints(getShownCards(item, assertion.suit));
    case "suitLength":
      return getShownCards(item, assertion.suit).length;
    case "shape":
      return engine.formatShape(getShownLengths(item));
    case "isBalanced":
      return engine.isBalanced(getShownLengths(item)) ? "Yes" : "No";
    case "pointsAndBalance":
      return hands.describePointsAndBalance(item);
    case "longestSuit":
      return hands.findLongestSuit(item, assertion.suits);
    case "strongestSuit":
      return hands.findStrongestSuit(item);
    case "suitOfLength":
      return hands.findSuitOfLength(item, assertion.length);
    case "fitSuit":
      return hands.findFitSuit(item, assertion.partnerLengths);
    case "combinedCount":
      return hands.calculateCombinedCount(item, assertion);
    case "remainingCount":
      return hands.calculateRemainingCount(item, assertion);

    case "finalContract":
      return engine.formatContract(bidding.getFinalContract(item).contract);
    case "seatToCall":
      return engine.SEAT_NAMES[engine.getSeatToCall(requireField(item, "auction"))];
    case "declarer":
      return engine.SEAT_NAMES[bidding.findDeclarer(item)];
    case "dummy":
      return engine.SEAT_NAMES[engine.getPartner(assertion.declarer ?? bidding.findDeclarer(item))];
    case "openingLeader":
      return engine.SEAT_NAMES[
        engine.getOpeningLeader(assertion.declarer ?? bidding.findDeclarer(item))
      ];
    case "legalCall":
      return bidding.findLegalCall(item);
    case "illegalCall":
      return bidding.findIllegalCall(item);
    case "lowestBid":
      return bidding.findLowestBid(item, assertion.strain);
    case "openingBid":
      return engine.formatCall(engine.getOpeningBid(getShownCards(item)).call);
    case "aceReply":
      return bidding.describeAceReply(item, assertion);
    case "matchingContract":
      return bidding.findMatchingContract(item, assertion);
    case "targetContract":
      return bidding.findTargetContract(item, assertion);

    case "trickWinner":
      return play.findTrickWinner(item);
    case "winningCard":
      return play.findWinningCard(item);
    case "legalCards":
      return play.describeLegalCards(item);
    case "standardLead":
      return play.describeStandardLead(item, assertion.suit);
    case "sureWinners":
      return play.countSureWinners(item, assertion.suit);
    case "missingCards":
      return play.countMissingCards(item, assertion.suit);
    case "establishedTricks":
      return play.countEstablishedTricks(item, assertion.split);
    case "ruleOf7":
      return play.countHoldUps(item);
    case "ruleOf11":
      return play.countDeclarerCardsAboveLead(item);
    case "breakPercent":
      return Math.round(100 * engine.calculateBreakProbability(...assertion.lengths));
    case "likeliestBreak":
      return play.findLikeliestBreak(assertion.missingCount);

    case "tricksNeeded":
      return scoring.countTricksNeeded(assertion);
    case "contractCategory":
      return engine.getContractCategory(assertion.contract);
    case "contractResult":
      return scoring.describeContractResult(assertion.contract, assertion.declarerTrickCount);
    case "trickScore":
      return engine.calculateTrickScore(engine.parseContract(assertion.contract));
    case "score":
      return engine.calculateDuplicateScore(assertion) * (assertion.side === "declarer" ? 1 : -1);
    case "bestResult":
      return scoring.findBestResult(item, assertion);
    case "sacrificeGain":
      return scoring.describeSacrificeGain(item, assertion);
    case "undertrickThreshold":
      return scoring.findUndertrickThreshold(item, assertion);
    case "netScore":
      return assertion.ownScore + assertion.teammateScore;
    case "imps":
      return engine.calculateImps(assertion.ownScore + assertion.teammateScore);
    case "matchpoints":
      return scoring.calculateMatchpoints(item);
  }
}
