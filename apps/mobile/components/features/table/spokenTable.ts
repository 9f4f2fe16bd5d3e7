import {
  describeCard,
  formatHandWithSymbols,
  type Hand,
  rotateSeat,
  SEAT_NAMES,
  type Trick,
} from "@tenace/bridge-engine";
import { toSpokenText } from "@/text/spokenText";

/** Reads a hand suit by suit: "Your hand: ace, king of spades. no hearts. …". */
export function describeHand(ownerLabel: string, hand: Hand): string {
  return `${ownerLabel}: ${toSpokenText(formatHandWithSymbols(hand).replaceAll(" ", ". "))}`;
}

export function describeTrick({ leader, cards }: Trick): string {
  const plays = cards.map(
    (card, index) =>
      `${SEAT_NAMES[rotateSeat(leader, index)]} ${index === 0 ? "led" : "played"} the ${describeCard(card)}`,
  );
  return `This trick: ${plays.join(". ") || `${SEAT_NAMES[leader]} to lead`}`;
}
