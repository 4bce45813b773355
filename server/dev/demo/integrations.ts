import type { ServerContext } from "../../src/context";
import { getActiveMember } from "../../src/modules/businesses/access_service";
import { createApiKey } from "../../src/modules/integrations/api_key_service";
import { connectCalendarFeed } from "../../src/modules/integrations/calendar_feed_service";
import { connectJournalExport } from "../../src/modules/integrations/journal_export_service";
import { setModuleActive } from "../../src/modules/team/business_settings_service";
import type { DemoData } from "./demo_data";

/** The demo has no webhook, since it would send requests out of the developer's machine. */
export async function createDemoIntegrations(
  context: ServerContext,
  { grocery }: DemoData
): Promise<void> {
  await setModuleActive(context, grocery.owner, "integrations", true);
  const owner = await getActiveMember(
    context.pool,
    grocery.owner.business.id,
    grocery.owner.userId
  );
  await createApiKey(context, owner, {
    name: "Online shop",
    permissions: ["products.view", "contacts.create"]
  });
  await connectCalendarFeed(context, owner);
  await connectJournalExport(context, owner, "books@harbouraccounts.test");
}
