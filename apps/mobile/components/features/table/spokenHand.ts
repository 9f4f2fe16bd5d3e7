import { formatHandWithSymbols, type Hand } from "@tenace/bridge-engine";
import { toSpokenText } from "@/text/spokenText";

/** Reads a hand suit by suit: "Your hand: ace, king of spades. no hearts. …". */
export function describeHand(ownerLabel: string, hand: Hand): string {
  return `${ownerLabel}: ${toSpokenText(formatHandWithSymbols(hand).replaceAll(" ", ". "))}`;
}
