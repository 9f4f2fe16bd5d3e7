import { OPENING_CALLS } from "@tenace/bridge-engine";
import { z } from "zod";
import { assertionSchema } from "./assertionSchema";
import {
  callSchema,
  cardSchema,
  contractSchema,
  handSchema,
  holdingSchema,
  partialHandSchema,
  seatSchema,
  suitSchema,
  trickCountSchema,
} from "./notationSchema";

const textSchema = z.string().min(1);
const explanationSchema = textSchema.max(300);

const auctionSchema = z.strictObject({
  dealer: seatSchema,
  vulnerability: z.enum(["none", "NS", "EW", "both"]),
  calls: z.array(callSchema),
});

const trickSchema = z.strictObject({
  leader: seatSchema,
  trump: suitSchema.nullable(),
  cards: z.array(cardSchema).min(1).max(4),
});

const diagramSchema = z.strictObject({
  contract: contractSchema,
  declarer: seatSchema,
  /** The four hands before `playedCards`. */
  deal: z.record(seatSchema, partialHandSchema),
  visibleSeats: z.array(seatSchema).min(1).max(4),
  playedCards: z.array(cardSchema),
  /** Endings only: who leads first, and how many tricks declarer has already won. */
  leader: seatSchema.optional(),
  declarerTrickCount: trickCountSchema.optional(),
});

const suitLayoutSchema = z.strictObject({
  suit: suitSchema,
  holdings: z.partialRecord(seatSchema, holdingSchema),
  /** Seats whose entry in `holdings` is only the cards that they have played. */
  playedSeats: z.array(seatSchema).optional(),
  dummySeat: seatSchema.optional(),
});

const boardScoresSchema = z.strictObject({
  ownScore: z.int(),
  otherScores: z.array(z.int()).min(1).max(7),
});

const illustrationSchema = z.strictObject({
  hand: handSchema.optional(),
  cards: z.array(cardSchema).min(1).max(13).optional(),
  trick: trickSchema.optional(),
  auction: auctionSchema.optional(),
  diagram: diagramSchema.optional(),
  suitLayout: suitLayoutSchema.optional(),
  boardScores: boardScoresSchema.optional(),
});

const itemFields = { id: textSchema, prompt: textSchema.max(160) };

const choiceItemSchema = illustrationSchema.extend({
  ...itemFields,
  kind: z.literal("mc"),
  options: z.array(textSchema.max(60)).min(2).max(4),
  answer: textSchema,
  explanation: explanationSchema,
  wrongAnswerExplanations: z.record(z.string(), explanationSchema),
  assertion: assertionSchema.optional(),
});

const bidItemSchema = z.strictObject({
  ...itemFields,
  kind: z.literal("bid"),
  hand: handSchema,
  auction: auctionSchema.optional(),
  answer: z.enum(OPENING_CALLS),
  /** Shown after the engine's reason for the chosen call. */
  explanation: explanationSchema,
});

const playItemSchema = z.strictObject({
  ...itemFields,
  kind: z.literal("play"),
  diagram: diagramSchema,
  auction: auctionSchema.optional(),
  answer: cardSchema,
  alternativeAnswers: z.array(cardSchema),
  gradingBasis: z.enum(["tricks", "convention", "odds"]),
  explanation: explanationSchema,
  /** A key is a card, or a suit letter that covers the suit's other wrong cards. */
  wrongAnswerExplanations: z.record(z.string(), explanationSchema),
  solutionCards: z.array(cardSchema).min(1),
});

const itemSchema = z.discriminatedUnion("kind", [choiceItemSchema, bidItemSchema, playItemSchema]);

const coachingCardSchema = illustrationSchema.extend({
  markdown: textSchema,
  /** Short labels under the illustration, such as "16 points". */
  captions: z.array(textSchema.max(24)).max(3).optional(),
});

export const packSchema = z.strictObject({
  id: z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)+$/),
  title: textSchema.max(40),
  packVersion: z.int().min(1),
  /** Absent from an extra set. */
  coachingCards: z.array(coachingCardSchema).min(4).max(7).optional(),
  items: z.array(itemSchema).length(10),
});

export type Pack = z.infer<typeof packSchema>;
export type Item = z.infer<typeof itemSchema>;
export type ChoiceItem = z.infer<typeof choiceItemSchema>;
export type BidItem = z.infer<typeof bidItemSchema>;
export type PlayItem = z.infer<typeof playItemSchema>;
export type CoachingCard = z.infer<typeof coachingCardSchema>;
export type Illustration = z.infer<typeof illustrationSchema>;
export type Diagram = z.infer<typeof diagramSchema>;
export type TableAuction = z.infer<typeof auctionSchema>;
export type LoneTrick = z.infer<typeof trickSchema>;
export type SuitLayout = z.infer<typeof suitLayoutSchema>;
export type BoardScores = z.infer<typeof boardScoresSchema>;
