export interface TableSection {
  readonly title: string;
  readonly note?: string;
  readonly columns: readonly string[];
  readonly rows: readonly (readonly [label: string, ...values: string[]])[];
}

interface ListSection {
  readonly title: string;
  /** Each row is a situation and what to do in it. */
  readonly rows: readonly (readonly [title: string, detail: string])[];
}

export type SummaryId = "openings" | "responses" | "leads" | "scoring";

const VULNERABILITY_COLUMNS = ["Not vul.", "Vul."];

export const SUMMARIES: Record<SummaryId, readonly (ListSection | TableSection)[]> = {
  openings: [
    {
      title: "Reading the chart",
      rows: [
        ["1NT shape", "4-3-3-3, 4-4-3-2, or 5-3-3-2 with a five-card minor."],
        ["Major", "Your longer major of five or more cards. With equal lengths, 1♠."],
        [
          "Minor",
          "Your longer minor. With three of each, 1♣. With equal minors of four or more, 1♦.",
        ],
      ],
    },
  ],
  responses: [
    {
      title: "Partner opens 1NT",
      note: "For balanced hands without a four-card major.",
      columns: ["Points"],
      rows: [
        ["Pass", "0–7"],
        ["2NT, inviting game", "8–9"],
        ["3NT", "10–15"],
      ],
    },
    {
      title: "Partner opens one of a suit",
      columns: ["Points"],
      rows: [
        ["Pass", "0–5"],
        ["Raise to two", "6–9"],
        ["Raise a major to three", "10–12"],
        ["New suit at the one level", "6+"],
        ["New suit at the two level", "10+"],
        ["1NT, with nothing else to bid", "6–9"],
        ["Head for game", "13+"],
      ],
    },
    {
      title: "Before you bid",
      rows: [
        [
          "A raise needs support",
          "You need three cards to raise a major, four to raise diamonds and five to raise clubs. Over a minor, show a four-card major first.",
        ],
      ],
    },
  ],
  leads: [
    {
      title: "Which suit",
      rows: [
        ["Against notrump", "Partner's suit, or your longest and strongest."],
        [
          "Against a suit",
          "Partner's suit, a sequence or a singleton. Never a low card from a suit with the ace.",
        ],
      ],
    },
    {
      title: "Which card",
      rows: [
        [
          "Top of a sequence",
          "The king from K Q J or K Q 10. Against a suit, two touching honors are enough.",
        ],
        ["Top of an interior sequence", "The jack from K J 10."],
        ["Top of a doubleton", "With only two cards, lead the higher."],
        ["Low from three with an honor", "The 4 from Q 7 4."],
        ["Fourth best from four or more", "The 5 from K 9 7 5 2."],
      ],
    },
  ],
  scoring: [
    {
      title: "Making a contract, per trick",
      columns: ["7th trick", "Later"],
      rows: [
        ["♣ or ♦", "20", "20"],
        ["♥ or ♠", "30", "30"],
        ["Notrump", "40", "30"],
      ],
    },
    {
      title: "Bonuses",
      columns: VULNERABILITY_COLUMNS,
      rows: [
        ["Part-score bonus", "50", "50"],
        ["Game bonus, for 100 trick points bid", "300", "500"],
        ["Small slam adds", "500", "750"],
        ["Grand slam adds", "1,000", "1,500"],
      ],
    },
    {
      title: "Going down, per trick",
      columns: VULNERABILITY_COLUMNS,
      rows: [
        ["Not doubled", "50", "100"],
        ["Doubled: 1st", "100", "200"],
        ["Doubled: 2nd, 3rd", "200", "300"],
        ["Doubled: 4th on", "300", "300"],
      ],
    },
  ],
};
