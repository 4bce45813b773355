import type { UserDataRule } from "./user_data_rule";
import { SOCIAL_DATA_RULES } from "./social_data_repository";
import { CHAT_DATA_RULES } from "./chat_data_repository";
import { CALLS_DATA_RULES } from "./calls_data_repository";
import { HR_DATA_RULES } from "./hr_data_repository";
import { JOBS_DATA_RULES } from "./jobs_data_repository";
import { CRM_DATA_RULES } from "./crm_data_repository";
import { MARKETPLACE_DATA_RULES } from "./marketplace_data_repository";
import { PROJECTS_DATA_RULES } from "./projects_data_repository";
import { INTEGRATIONS_DATA_RULES } from "./integrations_data_repository";
import { SOURCING_DATA_RULES } from "./sourcing_data_repository";
import { OPEN_ORDERS_DATA_RULES } from "./open_orders_data_repository";
import { DELIVERY_RUNS_DATA_RULES } from "./delivery_runs_data_repository";

/** A test compares this list with the database's foreign keys. The statements run in this order. */
export const USER_DATA_RULES: UserDataRule[] = [
  ...SOCIAL_DATA_RULES,
  ...CHAT_DATA_RULES,
  ...CALLS_DATA_RULES,
  ...HR_DATA_RULES,
  ...JOBS_DATA_RULES,
  ...CRM_DATA_RULES,
  ...MARKETPLACE_DATA_RULES,
  ...PROJECTS_DATA_RULES,
  ...INTEGRATIONS_DATA_RULES,
  ...SOURCING_DATA_RULES,
  ...OPEN_ORDERS_DATA_RULES,
  ...DELIVERY_RUNS_DATA_RULES,
  {
    reference: "media.owner_id",
    // The hourly media job deletes unattached files. Those attached to business records stay.
    purgeStatement: `
      UPDATE media SET attached_kind = NULL, attached_id = NULL
      WHERE owner_id = $1 AND attached_kind = 'avatar'`,
    export: {
      name: "files",
      query:
        "SELECT id, kind, mime, size_bytes, attached_kind, created_at FROM media WHERE owner_id = $1"
    }
  },
  {
    reference: "devices.user_id",
    // Shifts and sales refer to their device, so the row stays without its details.
    purgeStatement: `
      WITH deleted_tokens AS (
        DELETE FROM refresh_tokens WHERE device_id IN (SELECT id FROM devices WHERE user_id = $1))
      UPDATE devices SET name = '', installation_id = gen_random_uuid(), session_id = NULL,
        current_token_hash = NULL, push_token = NULL
      WHERE user_id = $1`,
    export: {
      name: "devices",
      query: "SELECT name, last_active_at FROM devices WHERE user_id = $1"
    }
  },
  {
    reference: "memberships.user_id",
    purgeStatement: "UPDATE memberships SET status = 'removed' WHERE user_id = $1",
    export: {
      name: "memberships",
      query: `
        SELECT business.name AS business_name, coalesce(role.name, role.kind) AS role, status, joined_at
        FROM memberships
        JOIN businesses business ON business.id = memberships.business_id
        JOIN roles role ON role.id = memberships.role_id
        WHERE user_id = $1`
    }
  },
  { reference: "memberships.inviter_user_id", purgeStatement: null, export: null },
  {
    reference: "imports.user_id",
    purgeStatement: "DELETE FROM imports WHERE user_id = $1",
    export: null
  },
  {
    reference: "notifications.user_id",
    purgeStatement: "DELETE FROM notifications WHERE user_id = $1",
    export: {
      name: "notifications",
      query: "SELECT kind, parameters, created_at, read_at FROM notifications WHERE user_id = $1"
    }
  },
  { reference: "notifications.actor_user_id", purgeStatement: null, export: null },
  {
    reference: "muted_notification_kinds.user_id",
    purgeStatement: "DELETE FROM muted_notification_kinds WHERE user_id = $1",
    export: {
      name: "mutedNotifications",
      query: "SELECT kind FROM muted_notification_kinds WHERE user_id = $1"
    }
  },
  // Business records. The export says what the user did and when; the amounts are the business's.
  {
    reference: "activity_entries.user_id",
    purgeStatement: null,
    export: {
      name: "activity",
      query: "SELECT business_id, kind, occurred_at FROM activity_entries WHERE user_id = $1"
    }
  },
  {
    reference: "shifts.user_id",
    purgeStatement: null,
    export: {
      name: "shifts",
      query: "SELECT business_id, opened_at FROM shifts WHERE user_id = $1"
    }
  },
  {
    reference: "sales.user_id",
    purgeStatement: null,
    export: {
      name: "sales",
      query: "SELECT business_id, number, created_at FROM sales WHERE user_id = $1"
    }
  },
  {
    reference: "refunds.user_id",
    purgeStatement: null,
    export: {
      name: "refunds",
      query: "SELECT business_id, created_at FROM refunds WHERE user_id = $1"
    }
  },
  {
    reference: "cash_movements.user_id",
    purgeStatement: null,
    export: {
      name: "cashMovements",
      query: "SELECT business_id, note, created_at FROM cash_movements WHERE user_id = $1"
    }
  },
  {
    reference: "stock_operations.user_id",
    purgeStatement: null,
    export: {
      name: "stockOperations",
      query: "SELECT business_id, kind, occurred_at FROM stock_operations WHERE user_id = $1"
    }
  },
  {
    reference: "documents.issuer_user_id",
    purgeStatement: null,
    export: {
      name: "documents",
      query: "SELECT business_id, number, issued_at FROM documents WHERE issuer_user_id = $1"
    }
  },
  {
    reference: "payments.user_id",
    purgeStatement: null,
    export: {
      name: "payments",
      query: "SELECT business_id, created_at FROM payments WHERE user_id = $1"
    }
  },
  { reference: "recurring_invoices.user_id", purgeStatement: null, export: null },
  { reference: "flagged_sales.reviewer_user_id", purgeStatement: null, export: null },
  { reference: "held_sales.user_id", purgeStatement: null, export: null }
];
