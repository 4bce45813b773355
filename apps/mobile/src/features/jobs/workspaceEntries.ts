import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useStackNavigation } from "../../navigation/hooks";
import { useApi } from "../../services/account";
import { useWorkspace } from "../business/workspace";
import type { AttentionItem, Tool } from "../business/workspaceEntries";

export const JOBS_TOOLS: Tool[] = [
  {
    labelKey: "jobs.recruitment.title",
    icon: "account-search-outline",
    tone: "amber",
    route: "Recruitment",
    permission: "recruitment.manage"
  }
];

export function useJobsAttentionItems(): AttentionItem[] {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const api = useApi();
  const { businessId, hasPermission } = useWorkspace();
  const isRecruiter = hasPermission("recruitment.manage");
  const summary = useQuery({
    queryKey: [businessId, "recruitmentSummary"],
    queryFn: ({ signal }) =>
      api.get("/businesses/{businessId}/recruitment-summary", { path: { businessId }, signal }),
    enabled: isRecruiter
  }).data;
  const count = isRecruiter && summary ? summary.newApplicationCount : 0;
  return [
    {
      count,
      title: t("jobs.recruitment.attention", { count }),
      subtitle: t("jobs.recruitment.attentionHint"),
      icon: "file-account-outline",
      tone: "blue",
      onPress: () => navigation.navigate("Applicants")
    }
  ];
}
