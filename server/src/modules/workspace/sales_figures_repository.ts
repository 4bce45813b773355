import { queryRows, type Database } from "../../db/query";

export interface TimeRange {
  startTime: Date;
  /** Excluded from the range. */
  endTime: Date;
}

/** Returns sales less refunds for each range, in order. */
export async function selectSalesTotals(
  database: Database,
  locationId: string,
  ranges: TimeRange[]
): Promise<string[]> {
  const rows = await queryRows<{ total: string }>(
    database,
    `SELECT (SELECT coalesce(sum(total), 0) FROM sales
             WHERE location_id = $1 AND created_at >= start_time AND created_at < end_time)
       - (SELECT coalesce(sum(total), 0) FROM refunds
          WHERE location_id = $1 AND created_at >= start_time AND created_at < end_time) AS total
     FROM unnest($2::timestamptz[], $3::timestamptz[]) WITH ORDINALITY AS input (start_time, end_time, index)
     ORDER BY index`,
    [
      locationId,
      ranges.map(range => range.startTime.toISOString()),
      ranges.map(range => range.endTime.toISOString())
    ]
  );
  return rows.map(row => row.total);
}
