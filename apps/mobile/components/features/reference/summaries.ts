interface SummarySection {
  readonly title: string;
  /** Each row is a situation and what to do in it. */
  readonly rows: readonly (readonly [title: string, detail: string])[];
}

export type SummaryId = "openings" | "responses" | "leads" | "scoring";

export const SUMMARIES: Record<SummaryId, readonly SummarySection[]> = {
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
      rows: [["Balanced, no four-card major", "0–7 points: pass. 8–9: 2NT. 10–15: 3NT."]],
    },
    {
      title: "Partner opens one of a suit",
      rows: [
        ["Pass", "0–5 points."],
        [
          "Raise a major, with three or more",
          "6–9 points: to two. 10–12: to three. 13 or more: head for game.",
        ],
        [
          "Over a minor",
          "Show a four-card major first. A raise needs five clubs or four diamonds.",
        ],
        [
          "A new suit",
          "6 or more points at the one level, 10 or more at the two level. Longest suit first.",
        ],
        ["1NT", "6–9 points, with no raise and no suit to bid at the one level."],
      ],
    },
  ],
  leads: [
    {
      title: "Which suit",
      rows: [
        ["Against notrump", "Partner’s suit, or your longest and strongest."],
        [
          "Against a suit",
          "Partner’s suit, a sequence or a singleton. Never a low card from a suit with the ace.",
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
        ["Top of a doubleton", "The 8 from 8 3."],
        ["Low from three to an honor", "The 4 from Q 7 4."],
        ["Otherwise fourth best", "The 5 from K 9 7 5 2."],
      ],
    },
  ],
  scoring: [
    {
      title: "Making a contract",
      rows: [
        ["Each trick past six", "♣ and ♦: 20. ♥ and ♠: 30. Notrump: 40 for the first, then 30."],
        ["Part-score bonus", "50."],
        ["Game: 3NT, 4♥, 4♠, 5♣ or 5♦", "A bonus of 300, or 500 vulnerable."],
        [
          "Slam, on top of game",
          "Small: 500, or 750 vulnerable. Grand: 1,000, or 1,500 vulnerable.",
        ],
      ],
    },
    {
      title: "Going down",
      rows: [
        ["Not doubled", "50 a trick, or 100 vulnerable."],
        [
          "Doubled, down one, two, three",
          "100, 300, 500, or 200, 500, 800 vulnerable. Then 300 a trick. Redoubled is twice as much.",
        ],
      ],
    },
  ],
};
