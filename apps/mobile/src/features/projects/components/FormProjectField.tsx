import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  ListRow,
  NoResultsState,
  PagedList,
  PickerField,
  SearchField,
  Sheet
} from "../../../components/ui";
import { useDebouncedValue } from "../../../services/useDebouncedValue";
import { useProjectsQuery, type ProjectSummary } from "../queries";

type ProjectChoice = Pick<ProjectSummary, "id" | "name"> | null;

interface ProjectPickerProps {
  /** A row above the projects. */
  header: ReactElement;
  onSelect(project: ProjectSummary): void;
}

export function ProjectPicker({ header, onSelect }: ProjectPickerProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const search = useDebouncedValue(searchText.trim());
  return (
    <>
      <SearchField
        placeholder={t("projects.search")}
        value={searchText}
        onChangeText={setSearchText}
      />
      <PagedList
        query={useProjectsQuery(undefined, search)}
        header={header}
        renderItem={project => (
          <ListRow
            title={project.name}
            subtitle={project.contactName ?? undefined}
            trailing={null}
            onPress={() => onSelect(project)}
          />
        )}
        emptyState={
          search ? <NoResultsState search={search} onClear={() => setSearchText("")} /> : <View />
        }
      />
    </>
  );
}

export function FormProjectField({
  initialName,
  onChange
}: {
  initialName: string | null;
  onChange(projectId: string | null): void;
}): ReactElement {
  const { t } = useTranslation();
  const [name, setName] = useState(initialName);
  const [isOpen, setIsOpen] = useState(false);

  function selectProject(project: ProjectChoice): void {
    setName(project?.name ?? null);
    setIsOpen(false);
    onChange(project?.id ?? null);
  }

  return (
    <>
      <PickerField
        label={t("projects.project")}
        valueLabel={name ?? t("projects.library.noProject")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t("projects.project")} isTall onClose={() => setIsOpen(false)}>
          <ProjectPicker
            header={
              <ListRow
                title={t("projects.library.noProject")}
                trailing={null}
                onPress={() => selectProject(null)}
              />
            }
            onSelect={selectProject}
          />
        </Sheet>
      )}
    </>
  );
}
