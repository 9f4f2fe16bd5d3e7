import { z } from "zod";
import type { DocumentFormat } from "@/storage/storedDocument";
import { type Entitlement, PRODUCT_IDS } from "./billing";

export const ENTITLEMENT_FORMAT: DocumentFormat<Entitlement> = {
  key: "tenace.entitlement",
  version: 1,
  initialState: {
    active: false,
    product: null,
    inTrial: false,
    expiresAt: null,
    checkedAt: new Date(0).toISOString(),
  },
  schema: z.object({
    active: z.boolean(),
    product: z.enum(PRODUCT_IDS).nullable(),
    inTrial: z.boolean(),
    expiresAt: z.iso.datetime().nullable(),
    checkedAt: z.iso.datetime(),
  }),
  serializeState: JSON.stringify,
};
