import { z } from "zod";
import { loadPage, type Page, type PageQuery } from "../../http/pagination";
import type { TimeKey } from "./feed_schemas";

/** Loads a page of rows that are sorted by creation time and id. */
export function loadTimePage<Row extends { id: string; createdAt: string }>(
  query: PageQuery,
  selectRows: (afterKey: TimeKey | null, rowLimit: number) => Promise<Row[]>
): Promise<Page<Row>> {
  return loadPage<Row, TimeKey>(query, {
    keySchema: z.tuple([z.iso.datetime(), z.uuid()]),
    getKey: row => [row.createdAt, row.id],
    selectRows
  });
}
