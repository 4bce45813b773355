import type { UserDataRule } from "./user_data_rule";

export const CRM_DATA_RULES: UserDataRule[] = [
  {
    reference: "contacts.linked_user_id",
    // The name copied from the profile is erased, unless a sale or an issued document bears it.
    purgeStatement: `
      UPDATE contacts contact SET linked_user_id = NULL, is_name_from_profile = false,
        name = CASE WHEN is_name_from_profile
          AND NOT EXISTS (SELECT 1 FROM sales WHERE business_id = contact.business_id AND contact_id = contact.id)
          AND NOT EXISTS (
            SELECT 1 FROM documents
            WHERE business_id = contact.business_id AND contact_id = contact.id AND issued_at IS NOT NULL)
          THEN 'Deleted user' ELSE name END
      WHERE linked_user_id = $1`,
    export: {
      name: "businessesWithMyContact",
      query: `
        SELECT business.name AS business_name, contacts.created_at FROM contacts
        JOIN businesses business ON business.id = business_id WHERE linked_user_id = $1`
    }
  },
  { reference: "contact_activities.user_id", purgeStatement: null, export: null },
  { reference: "campaigns.sender_user_id", purgeStatement: null, export: null },
  {
    reference: "campaign_recipients.user_id",
    // The rows stay for the campaign's counts, and no longer say which contact the user was.
    purgeStatement: "UPDATE campaign_recipients SET contact_id = NULL WHERE user_id = $1",
    export: {
      name: "campaignsReceived",
      query: `
        SELECT business_id, message, recipient.sent_at FROM campaign_recipients recipient
        JOIN campaigns ON id = campaign_id WHERE user_id = $1 AND state = 'sent'`
    }
  },
  {
    reference: "campaign_opt_outs.user_id",
    purgeStatement: "DELETE FROM campaign_opt_outs WHERE user_id = $1",
    export: {
      name: "campaignOptOuts",
      query: "SELECT business_id, created_at FROM campaign_opt_outs WHERE user_id = $1"
    }
  },
  {
    reference: "promoted_feed_entries.user_id",
    purgeStatement: "DELETE FROM promoted_feed_entries WHERE user_id = $1",
    export: null
  }
];
