import { STRAINS } from "@tenace/bridge-engine";
import { z } from "zod";
import { contractSchema, seatSchema, suitSchema, trickCountSchema } from "./notationSchema";

const countSchema = z.int().min(0);
const rangeSchema = z.tuple([countSchema, countSchema]);
const sideSchema = z.enum(["declarer", "defenders"]);
const strainSchema = z.enum(STRAINS);
const suitLengthsSchema = z.partialRecord(suitSchema, countSchema);
const resultFields = { contract: contractSchema, declarerTrickCount: trickCountSchema };
const sacrificeFields = {
  game: contractSchema,
  gameSide: z.enum(["NS", "EW"]),
  sacrifice: contractSchema,
};

/** Declares how the engine confirms a multiple-choice key. docs/authoring.md lists the types. */
export const assertionSchema = z.discriminatedUnion("type", [
  z.strictObject({
    type: z.enum([
      "highestCard",
      "lowestCard",
      "honorCard",
      "honorCount",
      "shape",
      "isBalanced",
      "pointsAndBalance",
      "strongestSuit",
      "trickWinner",
      "winningCard",
      "legalCards",
      "ruleOf7",
      "ruleOf11",
      "finalContract",
      "seatToCall",
      "declarer",
      "legalCall",
      "illegalCall",
      "openingBid",
      "matchpoints",
    ]),
  }),
  z.strictObject({ type: z.enum(["highCardPoints", "sureWinners"]), suit: suitSchema.optional() }),
  z.strictObject({
    type: z.enum(["suitLength", "missingCards", "standardLead", "highestUnplayedCard"]),
    suit: suitSchema,
  }),
  z.strictObject({ type: z.literal("longestSuit"), suits: z.array(suitSchema).min(2).optional() }),
  z.strictObject({ type: z.literal("suitOfLength"), length: countSchema }),
  z.strictObject({ type: z.literal("fitSuit"), partnerLengths: suitLengthsSchema }),
  z.strictObject({
    type: z.literal("combinedCount"),
    suit: suitSchema.optional(),
    partnerCount: countSchema,
  }),
  z.strictObject({
    type: z.literal("remainingCount"),
    suit: suitSchema.optional(),
    statedCounts: z.array(countSchema).optional(),
    total: countSchema.optional(),
  }),
  z.strictObject({ type: z.literal("establishedTricks"), split: rangeSchema.optional() }),
  z.strictObject({ type: z.literal("lowestBid"), strain: strainSchema }),
  z.strictObject({
    type: z.literal("matchingContract"),
    strain: strainSchema.optional(),
    category: z.enum(["Part-score", "Game", "Small slam", "Grand slam"]).optional(),
    trickCount: trickCountSchema.optional(),
  }),
  z.strictObject({
    type: z.literal("targetContract"),
    partnerPoints: countSchema,
    partnerLengths: suitLengthsSchema.optional(),
  }),
  z.strictObject({ type: z.enum(["dummy", "openingLeader"]), declarer: seatSchema.optional() }),
  z.strictObject({
    type: z.literal("tricksNeeded"),
    contract: contractSchema,
    side: sideSchema,
    wonTrickCount: trickCountSchema.optional(),
  }),
  z.strictObject({ type: z.enum(["contractCategory", "trickScore"]), contract: contractSchema }),
  z.strictObject({ type: z.literal("contractResult"), ...resultFields }),
  z.strictObject({
    type: z.literal("score"),
    contract: contractSchema,
    isVulnerable: z.boolean(),
    declarerTrickCount: trickCountSchema,
    side: sideSchema,
  }),
  z.strictObject({
    type: z.literal("bestResult"),
    isVulnerable: z.boolean(),
    results: z.record(z.string(), z.strictObject(resultFields)),
    scoreToBeat: z.int().optional(),
  }),
  z.strictObject({ type: z.literal("undertrickThreshold"), ...sacrificeFields }),
  z.strictObject({
    type: z.literal("sacrificeGain"),
    ...sacrificeFields,
    undertrickCount: trickCountSchema,
  }),
  z.strictObject({ type: z.enum(["netScore", "imps"]), ownScore: z.int(), teammateScore: z.int() }),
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
export type AssertionOf<Type extends Assertion["type"]> = Extract<Assertion, { type: Type }>;
