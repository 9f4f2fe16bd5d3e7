import * as engine from "@tenace/bridge-engine";
import type { AssertionOf } from "../../assertionSchema";
import type { ChoiceItem } from "../../schema";
import { findOptionCall } from "../optionText";
import { getShownCards, requireField } from "./itemFields";
import { findUniqueMatch } from "./selection";

export function getFinalContract(item: ChoiceItem): engine.AuctionResult {
  const result = engine.getAuctionResult(requireField(item, "auction"));
  if (!result) throw new Error("The auction was passed out, so it has no contract");
  return result;
}

/** Without an auction, `item.trick` is taken to be the first trick. */
export function findDeclarer(item: ChoiceItem): engine.Seat {
  const { auction, trick } = item;
  if (auction || !trick) return getFinalContract(item).declarer;
  return findUniqueMatch(engine.SEATS, (seat) => engine.getOpeningLeader(seat) === trick.leader);
}

function isLegalOption(item: ChoiceItem, option: string): boolean {
  const call = findOptionCall(option);
  if (!call) throw new Error(`Option "${option}" is not a call`);
  return engine.isLegalCall(requireField(item, "auction"), call);
}

export function findLegalCall(item: ChoiceItem): string {
  return findUniqueMatch(item.options, (option) => isLegalOption(item, option));
}

export function findIllegalCall(item: ChoiceItem): string {
  return findUniqueMatch(item.options, (option) => !isLegalOption(item, option));
}

/** Returns the bids in `strains`, in ascending order. */
function listBids(strains: readonly engine.Strain[]): engine.Call[] {
  return engine.CALLS.filter((call) => strains.some((strain) => call.endsWith(strain)));
}

function findBidOption(item: ChoiceItem, bids: readonly engine.Call[]): string {
  return findUniqueMatch(item.options, (option) => bids.map(engine.formatCall).includes(option));
}

export function findLowestBid(item: ChoiceItem, strain: engine.Strain): string {
  const auction = requireField(item, "auction");
  const lowestBid = listBids([strain]).find((bid) => engine.isLegalCall(auction, bid));
  if (!lowestBid) throw new Error(`No bid in strain ${strain} is legal`);
  return engine.formatCall(lowestBid);
}

export function findMatchingContract(
  item: ChoiceItem,
  { strain, category, trickCount }: AssertionOf<"matchingContract">,
): string {
  const bids = listBids(strain ? [strain] : engine.STRAINS)
    .filter((bid) => category === undefined || engine.getContractCategory(bid) === category)
    .filter((bid) => trickCount === undefined || engine.countTricksToMake(bid) === trickCount);
  return findBidOption(item, bids);
}

/** Returns the category if it is an option, or else its contract in a major fit or notrump. */
export function findTargetContract(
  item: ChoiceItem,
  { partnerPoints, partnerLengths = {} }: AssertionOf<"targetContract">,
): string {
  const { points, lengths } = engine.getHandMetrics(getShownCards(item));
  const category = engine.getTargetCategory(points + partnerPoints);
  if (item.options.includes(category)) return category;

  const majorFits = engine.listFitSuits(lengths, partnerLengths).filter(engine.isMajor);
  const bids = listBids(majorFits.length > 0 ? majorFits : ["NT"]).filter(
    (bid) => engine.getContractCategory(bid) === category,
  );
  return findBidOption(item, bids);
}

export function describeAceReply(item: ChoiceItem, { askingBid }: AssertionOf<"aceReply">): string {
  const aceCount = getShownCards(item).filter((card) => engine.getRank(card) === "A").length;
  return engine.formatCall(engine.getAceReply(askingBid, aceCount));
}
