import { TASK_STATUSES } from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Chips, NoResultsState, PagedList, SearchField } from "../../../components/ui";
import { useDebouncedValue } from "../../../services/useDebouncedValue";
import { TaskRow } from "./TaskRow";
import { useTasksQuery } from "../taskQueries";

const STATUS_FILTERS = ["open", ...TASK_STATUSES] as const;

/** Lists a project's tasks, or the member's own without `projectId`. */
export function TaskList({
  projectId,
  emptyState
}: {
  projectId?: string;
  emptyState: ReactElement;
}): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<(typeof STATUS_FILTERS)[number]>("open");
  const [searchText, setSearchText] = useState("");
  const search = useDebouncedValue(searchText.trim());
  const query = useTasksQuery({ projectId, status }, search);

  function clearFilters(): void {
    setSearchText("");
    setStatus("open");
  }

  return (
    <>
      <SearchField
        placeholder={t("projects.tasks.search")}
        value={searchText}
        onChangeText={setSearchText}
      />
      <Chips
        value={status}
        onChange={setStatus}
        options={STATUS_FILTERS.map(value => ({
          value,
          label: t(`projects.tasks.statuses.${value}`)
        }))}
      />
      <PagedList
        query={query}
        renderItem={task => <TaskRow task={task} isProjectHidden={projectId !== undefined} />}
        emptyState={
          search || status !== "open" ? (
            <NoResultsState search={search} onClear={clearFilters} />
          ) : (
            emptyState
          )
        }
      />
    </>
  );
}
