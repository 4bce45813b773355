import type { VacancyInput } from "@tradehall/shared";
import Big from "big.js";
import type { ServerContext } from "../../context";
import type { Database } from "../../db/query";
import { ApiError, requireRecord } from "../../http/api_error";
import {
  loadPage,
  timeKeySchema,
  type Page,
  type PageQuery,
  type TimeKey
} from "../../http/pagination";
import { toBookingAmount } from "../accounts/booking";
import type { Member } from "../businesses/business_schemas";
import { createThumbnailUrl } from "../uploads/media_link_service";
import type {
  PostedVacancy,
  PostedVacancyQuery,
  Vacancy,
  VacancyRecord,
  VacancySearchQuery,
  VacancyStatus
} from "./jobs_schemas";
import {
  selectOpenVacancies,
  selectPostedVacancies,
  selectSavedVacancies,
  selectVacancy,
  updateVacancySaved,
  updateVacancyStatus,
  upsertVacancy
} from "./vacancy_repository";

function toVacancy<Row extends VacancyRecord>(context: ServerContext, row: Row): Row & Vacancy {
  return { ...row, logoUrl: createThumbnailUrl(context, row.logoMediaId) };
}

async function loadVacancyPage<Row extends VacancyRecord>(
  context: ServerContext,
  query: PageQuery,
  selectRows: (afterKey: TimeKey | null, rowLimit: number) => Promise<Row[]>
): Promise<Page<Row & Vacancy>> {
  const page = await loadPage<Row, TimeKey>(query, {
    keySchema: timeKeySchema,
    getKey: vacancy => [vacancy.createdAt, vacancy.id],
    selectRows
  });
  return { ...page, items: page.items.map(row => toVacancy(context, row)) };
}

export async function loadVacancy(
  database: Database,
  viewerId: string,
  vacancyId: string
): Promise<VacancyRecord> {
  return requireRecord(
    await selectVacancy(database, viewerId, vacancyId),
    `vacancyId ${vacancyId}`
  );
}

export async function getVacancy(
  context: ServerContext,
  viewerId: string,
  vacancyId: string
): Promise<Vacancy> {
  return toVacancy(context, await loadVacancy(context.pool, viewerId, vacancyId));
}

export function searchVacancies(
  context: ServerContext,
  viewerId: string,
  query: VacancySearchQuery
): Promise<Page<Vacancy>> {
  return loadVacancyPage(context, query, (afterKey, rowLimit) =>
    selectOpenVacancies(context.pool, viewerId, query, afterKey, rowLimit)
  );
}

export function listSavedVacancies(
  context: ServerContext,
  userId: string,
  query: PageQuery
): Promise<Page<Vacancy>> {
  return loadVacancyPage(context, query, (afterKey, rowLimit) =>
    selectSavedVacancies(context.pool, userId, afterKey, rowLimit)
  );
}

export function listPostedVacancies(
  context: ServerContext,
  member: Member,
  query: PostedVacancyQuery
): Promise<Page<PostedVacancy>> {
  return loadVacancyPage(context, query, (afterKey, rowLimit) =>
    selectPostedVacancies(context.pool, member, query.status, afterKey, rowLimit)
  );
}

export async function setVacancySaved(
  context: ServerContext,
  userId: string,
  vacancyId: string,
  isSaved: boolean
): Promise<void> {
  await loadVacancy(context.pool, userId, vacancyId);
  await updateVacancySaved(context.pool, userId, vacancyId, isSaved);
}

/** Posts the vacancy, or edits it if `vacancyId` exists. */
export async function saveVacancy(
  context: ServerContext,
  { business, userId }: Member,
  vacancyId: string,
  input: VacancyInput
): Promise<Vacancy> {
  const minPay = input.minPay && toBookingAmount(business, "minPay", input.minPay);
  const maxPay = input.maxPay && toBookingAmount(business, "maxPay", input.maxPay);
  if (minPay && maxPay && new Big(maxPay).lt(minPay)) {
    throw new ApiError("PAY_RANGE_INVALID", `maxPay ${maxPay} is below minPay ${minPay}`, {
      field: "maxPay"
    });
  }
  const vacancy = { ...input, id: vacancyId, minPay, maxPay };
  if (!(await upsertVacancy(context.pool, business.id, vacancy, context.clock.getNow())))
    throw new ApiError("ID_CONFLICT", `vacancyId ${vacancyId} belongs to another business`);
  return getVacancy(context, userId, vacancyId);
}

export async function setVacancyStatus(
  context: ServerContext,
  member: Member,
  vacancyId: string,
  status: VacancyStatus
): Promise<void> {
  requireRecord(
    await updateVacancyStatus(context.pool, member.business.id, vacancyId, status),
    `vacancyId ${vacancyId}`
  );
}
