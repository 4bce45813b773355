import { buildSale, buildSaleLine, syncSale } from "./sales";
import { clock } from "./test_server";

export const JUNE = { startDate: "2026-06-01", endDate: "2026-06-30" };

export function requestReport(business, kind, query = JUNE, user = business.owner) {
  return user.client.get(`${business.path}/reports/${kind}`).query(query);
}

export async function getReport(business, kind, query?, user?) {
  return (await requestReport(business, kind, query, user).expect(200)).body;
}

export async function getDashboard(business, query = JUNE, user = business.owner) {
  return (await user.client.get(`${business.path}/report-dashboard`).query(query).expect(200)).body;
}

export function requestRecords(business, query, user = business.owner) {
  return user.client.get(`${business.path}/report-records`).query({ ...JUNE, ...query });
}

/** Returns `{ sectionKey: { rowLabel: amount } }`. */
export function getAmounts(report) {
  return Object.fromEntries(
    report.sections.map(({ key, rows }) => [
      key,
      Object.fromEntries(rows.map(row => [row.label, row.amount]))
    ])
  );
}

/** Records an untaxed cash sale of one `product` for `unitPrice`, made offline at `createdAt`. */
export async function sellProduct(
  business,
  product,
  unitPrice,
  createdAt = clock.getNow().toISOString()
) {
  const sale = buildSale(business, [buildSaleLine(product, "1", { unitPrice, taxRate: "0" })], {
    createdAt,
    isCompleted: true
  });
  await syncSale(business.owner, sale);
  return sale;
}
