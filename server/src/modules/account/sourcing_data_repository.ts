import type { UserDataRule } from "./user_data_rule";

const IS_PERSONAL_REQUEST = "author_user_id = $1 AND buyer_business_id IS NULL";

/** A business's requests and quotations are its own records, and stay. */
export const SOURCING_DATA_RULES: UserDataRule[] = [
  { reference: "sourcing_quotations.author_user_id", purgeStatement: null, export: null },
  {
    reference: "sourcing_requests.author_user_id",
    purgeStatement: `DELETE FROM sourcing_requests WHERE ${IS_PERSONAL_REQUEST}`,
    export: {
      name: "sourcingRequests",
      query: `
        SELECT title, details, category, area, needed_by, status, created_at,
          (SELECT json_agg(json_build_object('description', description, 'qty', qty::text, 'unit', unit)
             ORDER BY line_number)
           FROM sourcing_request_lines WHERE request_id = id) AS lines
        FROM sourcing_requests WHERE ${IS_PERSONAL_REQUEST}`
    }
  }
];
