import { idSchema } from "@tradehall/shared";
import { z } from "zod";

/** The keyset of a list that is ordered by time. */
export const timeKeySchema = z.tuple([z.iso.datetime(), idSchema]);
export type TimeKey = z.infer<typeof timeKeySchema>;
