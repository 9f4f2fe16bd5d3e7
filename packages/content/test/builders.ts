import type { Seat } from "@tenace/bridge-engine";
import { parseAuction, parseCards } from "@tenace/bridge-engine/test/notation";
import type { BidItem, ChoiceItem, Diagram, PlayItem, TableAuction } from "../src";
import type { PlayAnalysis } from "../src/analysis";

export function createAuction(calls: string, dealer: Seat = "N"): TableAuction {
  return { ...parseAuction(calls, dealer), vulnerability: "none" };
}

/** South plays 3NT, has won the first trick and has led a club toward dummy's ace-queen. */
export function createDiagram(overrides: Partial<Diagram> = {}): Diagram {
  return {
    contract: "3NT",
    declarer: "S",
    deal: {
      N: "S:742 H:K632 D:K542 C:AQ",
      E: "S:86 H:JT85 D:Q9 C:JT985",
      S: "S:AK53 H:AQ4 D:A76 C:743",
      W: "S:QJT9 H:97 D:JT83 C:K62",
    },
    visibleSeats: ["N", "S"],
    playedCards: parseCards("SQ S2 S6 SA C3 C2"),
    ...overrides,
  };
}

/** A three-card ending in 3NT. South is on lead with seven tricks. */
export function createEnding(overrides: Partial<Diagram> = {}): Diagram {
  return createDiagram({
    deal: {
      N: "S:- H:- D:- C:AQJ",
      E: "S:- H:J D:- C:98",
      S: "S:5 H:- D:- C:43",
      W: "S:- H:- D:- C:K62",
    },
    leader: "S",
    declarerTrickCount: 7,
    playedCards: [],
    ...overrides,
  });
}

/** Each wrong option gets a reason unless `overrides` supplies `wrongAnswerExplanations`. */
export function createChoiceItem(overrides: Partial<ChoiceItem> = {}): ChoiceItem {
  const { options = ["13", "12"], answer = "13" } = overrides;
  const wrongOptions = options.filter((option) => option !== answer);
  return {
    id: "card-sample-01",
    kind: "mc",
    prompt: "How many cards does each player hold?",
    options,
    answer,
    explanation: "Four players share 52 cards.",
    wrongAnswerExplanations: Object.fromEntries(
      wrongOptions.map((option) => [option, `It is not ${option}.`]),
    ),
    ...overrides,
  };
}

export function createBidItem(overrides: Partial<BidItem> = {}): BidItem {
  return {
    id: "card-sample-01",
    kind: "bid",
    prompt: "What is your opening bid?",
    hand: "S:AKJ52 H:K4 D:Q73 C:962",
    answer: "1S",
    explanation: "Partner can raise with three spades.",
    ...overrides,
  };
}

export function createPlayItem(overrides: Partial<PlayItem> = {}): PlayItem {
  return {
    id: "card-sample-01",
    kind: "play",
    prompt: "Which club from dummy?",
    diagram: createDiagram(),
    answer: "CQ",
    alternativeAnswers: [],
    gradingBasis: "tricks",
    explanation: "The queen wins if West has the king.",
    wrongAnswerExplanations: { CA: "Now the queen must lose to the king." },
    solutionCards: parseCards("CQ C5 CA C8 C4 C6"),
    ...overrides,
  };
}

/** West leads from ♠QJ109 ♥97 ♦J1083 ♣K62 against South's 3NT. */
export function createLeadItem(overrides: Partial<PlayItem> = {}): PlayItem {
  return createPlayItem({
    prompt: "What is the standard lead?",
    diagram: createDiagram({ visibleSeats: ["W"], playedCards: [] }),
    auction: createAuction("1NT Pass 3NT Pass Pass Pass", "S"),
    answer: "SQ",
    gradingBasis: "convention",
    explanation: "Lead the top of a sequence.",
    wrongAnswerExplanations: {
      S9: "Fourth best is for suits without a sequence.",
      S: "That card denies the queen.",
      H: "Hearts are too short.",
      D: "Diamonds are weaker.",
      C: "Clubs are too short.",
    },
    solutionCards: ["SQ"],
    ...overrides,
  });
}

export function createAnalysis(
  declarerTrickCounts: PlayAnalysis["declarerTrickCounts"],
  solutionTrickCount = 9,
): PlayAnalysis {
  return { positionKey: "", declarerTrickCounts, solutionTrickCount };
}
