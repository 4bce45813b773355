import { createTextSchema, idSchema, MAX_PAGE_SIZE } from "@tradehall/shared";
import { z } from "zod";
import { ApiError } from "./api_error";

export const pageQuerySchema = z.object({
  cursor: z.string().max(2000).optional().describe("The previous page's `nextCursor`."),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(30)
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export const searchSchema = createTextSchema(120).default("");

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

interface Keyset<Row, Key> {
  keySchema: z.ZodType<Key>;
  getKey(row: Row): Key;
  /** Selects up to `rowLimit` rows that sort after `afterKey`, or from the start if it is null. */
  selectRows(afterKey: Key | null, rowLimit: number): Promise<Row[]>;
}

function decodeCursor<Key>(cursor: string, keySchema: z.ZodType<Key>): Key {
  try {
    return keySchema.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
  } catch {
    throw new ApiError("VALIDATION_FAILED", "cursor was not issued by this route", {
      field: "cursor"
    });
  }
}

export async function loadPage<Row, Key>(
  { cursor, limit }: PageQuery,
  keyset: Keyset<Row, Key>
): Promise<Page<Row>> {
  const afterKey = cursor ? decodeCursor(cursor, keyset.keySchema) : null;
  // One extra row shows whether another page follows.
  const rows = await keyset.selectRows(afterKey, limit + 1);
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: lastRow
      ? Buffer.from(JSON.stringify(keyset.getKey(lastRow))).toString("base64url")
      : null
  };
}

// PostgreSQL has no year 0, which ISO 8601 allows.
export const keyDateSchema = z.iso.date().regex(/^[1-9]/);
export const keyTimeSchema = z.iso.datetime().regex(/^[1-9]/);

/** The keyset of a list that is ordered by a time, and then by id. */
export const timeKeySchema = z.tuple([keyTimeSchema, idSchema]);
export type TimeKey = z.infer<typeof timeKeySchema>;

/** Loads a page of rows that are ordered by creation time and id. */
export function loadTimePage<Row extends { id: string; createdAt: string }>(
  query: PageQuery,
  selectRows: (afterKey: TimeKey | null, rowLimit: number) => Promise<Row[]>
): Promise<Page<Row>> {
  return loadPage<Row, TimeKey>(query, {
    keySchema: timeKeySchema,
    getKey: row => [row.createdAt, row.id],
    selectRows
  });
}
