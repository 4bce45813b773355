import { useTranslation } from "react-i18next";
import { useStackNavigation } from "../../navigation/hooks";
import { useWorkspace } from "../business/workspace";
import type { AttentionItem, Tool } from "../business/workspaceEntries";
import { useLeadSummaryQuery } from "./queries";

export const CRM_TOOLS: Tool[] = [
  {
    labelKey: "crm.title",
    icon: "filter-outline",
    tone: "violet",
    route: "Leads",
    permission: "crm.manage"
  },
  {
    labelKey: "campaigns.title",
    icon: "bullhorn-outline",
    tone: "violet",
    route: "Campaigns",
    permission: "campaigns.manage"
  }
];

export function useCrmAttentionItems(): AttentionItem[] {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { hasPermission } = useWorkspace();
  const { data } = useLeadSummaryQuery();
  if (!data || !hasPermission("crm.manage")) return [];
  const newLeadCount = data.stages.find(total => total.stage === "new")?.count ?? 0;
  return [
    {
      count: newLeadCount,
      title: t("crm.attention.leads", { count: newLeadCount }),
      subtitle: t("crm.attention.leadsHint"),
      icon: "filter-outline",
      tone: "violet",
      onPress: () => navigation.navigate("Leads")
    },
    {
      count: data.dueFollowUpCount,
      title: t("crm.attention.followUps", { count: data.dueFollowUpCount }),
      subtitle: t("crm.attention.followUpsHint"),
      icon: "bell-ring-outline",
      tone: "orange",
      onPress: () => navigation.navigate("FollowUps")
    }
  ];
}
