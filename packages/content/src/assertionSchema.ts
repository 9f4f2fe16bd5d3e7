import { z } from "zod";
import { contractSchema, seatSchema, suitSchema, trickCountSchema } from "./notationSchema";

const rangeSchema = z.tuple([z.int().min(0), z.int().min(0)]);
const sideSchema = z.enum(["declarer", "defenders"]);

/** Declares how the engine confirms a multiple-choice key. docs/authoring.md lists the types. */
export const assertionSchema = z.discriminatedUnion("type", [
  z.strictObject({
    type: z.enum([
      "highestCard",
      "lowestCard",
      "shape",
      "isBalanced",
      "longestSuit",
      "trickWinner",
      "winningCard",
      "finalContract",
      "seatToCall",
      "declarer",
      "openingBid",
      "matchpoints",
    ]),
  }),
  z.strictObject({ type: z.enum(["legalCall", "illegalCall"]) }),
  z.strictObject({ type: z.enum(["highCardPoints", "sureWinners"]), suit: suitSchema.optional() }),
  z.strictObject({
    type: z.enum(["suitLength", "missingCards", "standardLead"]),
    suit: suitSchema,
  }),
  z.strictObject({ type: z.enum(["dummy", "openingLeader"]), declarer: seatSchema.optional() }),
  z.strictObject({ type: z.literal("tricksNeeded"), contract: contractSchema, side: sideSchema }),
  z.strictObject({ type: z.literal("contractCategory"), contract: contractSchema }),
  z.strictObject({
    type: z.literal("contractResult"),
    contract: contractSchema,
    declarerTrickCount: trickCountSchema,
  }),
  z.strictObject({
    type: z.literal("score"),
    contract: contractSchema,
    isVulnerable: z.boolean(),
    declarerTrickCount: trickCountSchema,
    side: sideSchema,
  }),
  z.strictObject({ type: z.literal("imps"), ownScore: z.int(), teammateScore: z.int() }),
  z.strictObject({ type: z.literal("aceReply"), askingBid: z.enum(["4NT", "4C"]) }),
  z.strictObject({ type: z.literal("breakPercent"), lengths: rangeSchema }),
  z.strictObject({ type: z.literal("likeliestBreak"), missingCount: z.int().min(2).max(13) }),
  z.strictObject({
    type: z.literal("bidPromise"),
    points: rangeSchema,
    suitLengths: z.partialRecord(suitSchema, rangeSchema).optional(),
    isBalanced: z.boolean().optional(),
  }),
]);

export type Assertion = z.infer<typeof assertionSchema>;
