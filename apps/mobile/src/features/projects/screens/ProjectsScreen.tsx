import { PROJECT_STATUSES, type ProjectStatus } from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
  Chips,
  Column,
  EmptyState,
  IconButton,
  IconTile,
  NoResultsState,
  PagedList,
  Screen,
  SearchField,
  Text,
  Touchable
} from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useDebouncedValue } from "../../../services/useDebouncedValue";
import { spacing } from "../../../styles/theme";
import { useWorkspace } from "../../business/workspace";
import { ProjectProgress } from "../components/ProjectProgress";
import { useProjectsQuery, type ProjectSummary } from "../queries";

function ProjectRow({ project }: { project: ProjectSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <Touchable
      style={styles.row}
      onPress={() => navigation.navigate("Project", { projectId: project.id })}
    >
      <IconTile
        icon="briefcase-outline"
        tone={project.status === "active" ? "blue" : "green"}
        size={52}
      />
      <Column isFlexible gap="sm">
        <Column>
          <Text variant="rowTitle" numberOfLines={2}>
            {project.name}
          </Text>
          <Text variant="secondary" numberOfLines={1}>
            {project.contactName ?? t("projects.internal")}
          </Text>
        </Column>
        <ProjectProgress project={project} />
      </Column>
    </Touchable>
  );
}

export function ProjectsScreen({ navigation }: ScreenProps<"Projects">): ReactElement {
  const { t } = useTranslation();
  const canManage = useWorkspace().hasPermission("projects.manage");
  const [status, setStatus] = useState<ProjectStatus>("active");
  const [searchText, setSearchText] = useState("");
  const search = useDebouncedValue(searchText.trim());
  const query = useProjectsQuery(status, search);
  const addAction = canManage && {
    label: t("projects.add"),
    requiresConnection: true,
    onPress: () => navigation.navigate("NewProject")
  };
  return (
    <Screen
      title={t("projects.title")}
      actions={addAction && <IconButton icon="plus" {...addAction} />}
    >
      <SearchField
        placeholder={t("projects.search")}
        value={searchText}
        onChangeText={setSearchText}
      />
      <Chips
        value={status}
        onChange={setStatus}
        options={PROJECT_STATUSES.map(value => ({ value, label: t(`projects.statuses.${value}`) }))}
      />
      <PagedList
        query={query}
        renderItem={project => <ProjectRow project={project} />}
        emptyState={
          search ? (
            <NoResultsState search={search} onClear={() => setSearchText("")} />
          ) : (
            <EmptyState
              icon="briefcase-outline"
              tone="blue"
              title={t(`projects.emptyTitles.${status}`)}
              message={t(canManage ? "projects.emptyMessage" : "projects.emptyStaffMessage")}
              action={status === "active" && addAction}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: spacing.md, padding: spacing.lg }
});
