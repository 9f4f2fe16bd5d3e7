import {
  CALLS,
  DECK,
  parseContract,
  parseHand,
  parseHolding,
  parsePartialHand,
  SEATS,
  SUITS,
} from "@tenace/bridge-engine";
import { z } from "zod";

/** Accepts the strings that `parse` accepts, and reports its error message for the others. */
function createNotationSchema(parse: (text: string) => unknown): z.ZodString {
  return z.string().superRefine((text, context) => {
    try {
      parse(text);
    } catch (error) {
      context.addIssue({ code: "custom", message: (error as Error).message });
    }
  });
}

export const seatSchema = z.enum(SEATS);
export const suitSchema = z.enum(SUITS);
export const cardSchema = z.enum(DECK, { error: ({ input }) => `Invalid card "${input}"` });
export const callSchema = z.enum(CALLS, { error: ({ input }) => `Invalid call "${input}"` });
export const trickCountSchema = z.int().min(0).max(13);
export const contractSchema = createNotationSchema(parseContract);
export const handSchema = createNotationSchema(parseHand);
export const partialHandSchema = createNotationSchema(parsePartialHand);
export const holdingSchema = createNotationSchema((ranks) => parseHolding("S", ranks));
