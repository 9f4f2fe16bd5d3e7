import { getOpeningBid, getPartnershipNote, getSeatToCall, parseHand } from "@tenace/bridge-engine";
import type { BidItem } from "../schema";
import { catchProblems, checkCondition, type Problem } from "./problem";

export function checkBidItem({ hand: handText, answer, auction }: BidItem): Problem[] {
  return catchProblems("hand", () => {
    const hand = parseHand(handText);
    const { call } = getOpeningBid(hand);
    const partnershipNote = getPartnershipNote(hand);
    const isSouthToOpen =
      !auction ||
      (getSeatToCall(auction) === "S" &&
        auction.calls.every((earlierCall) => earlierCall === "Pass"));
    return [
      ...checkCondition(
        answer === call,
        "answer",
        `The opening rules give ${call}; the key is ${answer}`,
      ),
      ...checkCondition(
        partnershipNote === null,
        "hand",
        `Partnerships differ on this hand: ${partnershipNote}`,
      ),
      ...checkCondition(isSouthToOpen, "auction", "Expected only passes, with S to call"),
    ];
  });
}
