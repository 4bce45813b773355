import { nameSchema } from "@tradehall/shared";
import { z } from "zod";
import type { ServerContext } from "../../context";
import { loadPage, type Page, type PageQuery } from "../../http/pagination";
import type { UserSummary, UserSummaryRecord } from "../users/user_schemas";
import { addAvatarUrl } from "../users/user_service";
import type { NameKey } from "./social_schemas";

type SelectRows<Row> = (afterKey: NameKey | null, rowLimit: number) => Promise<Row[]>;

/** Loads a page of rows that are sorted by name and id. */
export function loadNamePage<Row extends { id: string; name: string }>(
  query: PageQuery,
  selectRows: SelectRows<Row>
): Promise<Page<Row>> {
  return loadPage<Row, NameKey>(query, {
    keySchema: z.tuple([nameSchema, z.uuid()]),
    getKey: row => [row.name, row.id],
    selectRows
  });
}

export async function loadUserPage<Row extends UserSummaryRecord>(
  context: ServerContext,
  query: PageQuery,
  selectRows: SelectRows<Row>
): Promise<Page<Row & UserSummary>> {
  const page = await loadNamePage(query, selectRows);
  return { ...page, items: page.items.map(user => addAvatarUrl(context, user)) };
}
