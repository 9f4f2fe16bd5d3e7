import {
  formatCall,
  formatCard,
  formatContract,
  formatHandWithSymbols,
  getSeatToPlay,
  listSeatedCalls,
  parseHand,
  parseHolding,
  rotateSeat,
  SEATS,
  type Trick,
} from "@tenace/bridge-engine";
import { getDiagramPosition, getLearnerSeat, getTrickTally } from "../src/diagram";
import type { Diagram, Illustration } from "../src/schema";

export function describeTrick({ leader, cards }: Trick): string {
  return cards.map((card, index) => `${rotateSeat(leader, index)} ${formatCard(card)}`).join(", ");
}

function describeDiagram(diagram: Diagram, showsAllHands: boolean): string[] {
  const position = getDiagramPosition(diagram);
  const { declarerTrickCount, defenderTrickCount } = getTrickTally(diagram, position);
  return [
    `Contract: ${formatContract(diagram.contract)} by ${diagram.declarer}. You are ${getLearnerSeat(diagram)}.`,
    `Tricks won: declarer ${declarerTrickCount}, defenders ${defenderTrickCount}`,
    ...position.completedTricks.map((trick) => `Earlier trick: ${describeTrick(trick)}`),
    ...(showsAllHands ? SEATS : diagram.visibleSeats).map((seat) => {
      const label = diagram.visibleSeats.includes(seat) ? seat : `${seat} (concealed)`;
      return `${label} now holds ${formatHandWithSymbols(position.hands[seat])}`;
    }),
    `This trick: ${describeTrick(position.currentTrick) || "no card yet"}. ${getSeatToPlay(position)} to play.`,
  ];
}

/** Returns, as lines of text, what the table components draw. */
export function describeIllustration(illustration: Illustration, showsAllHands: boolean): string[] {
  const { auction, hand, cards, trick, suitLayout, boardScores, diagram } = illustration;
  const lines: string[] = [];
  if (auction) {
    const calls = listSeatedCalls(auction).map(({ seat, call }) => `${seat} ${formatCall(call)}`);
    lines.push(
      `Auction (dealer ${auction.dealer}, vulnerable ${auction.vulnerability}): ${calls.join(", ")}`,
    );
  }
  if (hand) lines.push(`Your hand (S): ${formatHandWithSymbols(parseHand(hand))}`);
  if (cards) lines.push(`Cards: ${cards.map(formatCard).join(" ")}`);
  if (trick) lines.push(`Trick (trump ${trick.trump ?? "none"}): ${describeTrick(trick)}`);
  if (suitLayout) {
    for (const [seat, ranks] of Object.entries(suitLayout.holdings)) {
      lines.push(
        `${seat}: ${parseHolding(suitLayout.suit, ranks).map(formatCard).join(" ") || "void"}`,
      );
    }
  }
  if (boardScores)
    lines.push(
      `Your score: ${boardScores.ownScore}. Other pairs: ${boardScores.otherScores.join(", ")}`,
    );
  if (diagram) lines.push(...describeDiagram(diagram, showsAllHands));
  return lines;
}
