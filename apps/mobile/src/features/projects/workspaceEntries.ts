import { isModuleActive } from "@tradehall/shared";
import { useTranslation } from "react-i18next";
import { useStackNavigation } from "../../navigation/hooks";
import { useWorkspace } from "../business/workspace";
import type { AttentionItem, Tool } from "../business/workspaceEntries";
import { useDueTaskCountQuery } from "./taskQueries";

export const PROJECTS_TOOLS: Tool[] = [
  {
    labelKey: "projects.title",
    icon: "briefcase-outline",
    tone: "blue",
    route: "Projects",
    permission: null,
    module: "projects"
  },
  {
    labelKey: "projects.tasks.mine",
    icon: "format-list-checks",
    tone: "amber",
    route: "MyTasks",
    permission: null,
    module: "projects"
  },
  {
    labelKey: "projects.library.title",
    icon: "folder-outline",
    tone: "violet",
    route: "Library",
    permission: "projects.manage"
  }
];

export function useProjectsAttentionItems(): AttentionItem[] {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { business } = useWorkspace();
  const count = useDueTaskCountQuery().data?.count ?? 0;
  if (!isModuleActive(business.activeModules, "projects")) return [];
  return [
    {
      count,
      title: t("projects.attention", { count }),
      subtitle: t("projects.attentionHint"),
      icon: "format-list-checks",
      tone: "amber",
      onPress: () => navigation.navigate("MyTasks")
    }
  ];
}
