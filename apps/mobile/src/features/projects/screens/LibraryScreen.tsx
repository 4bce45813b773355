import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  EmptyState,
  IconButton,
  IconTile,
  ListRow,
  NoResultsState,
  PagedList,
  Screen,
  SearchField
} from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { useDebouncedValue } from "../../../services/useDebouncedValue";
import { useWorkspace } from "../../business/workspace";
import { joinDetails } from "../../documents/documentDisplay";
import { formatFileSize } from "../../media/mediaFormatting";
import { useLibraryQuery } from "../libraryQueries";

export function LibraryScreen({ navigation, route }: ScreenProps<"Library">): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useWorkspace();
  const projectId = route.params?.projectId;
  const [searchText, setSearchText] = useState("");
  const search = useDebouncedValue(searchText.trim());
  const query = useLibraryQuery(projectId, search);
  const addAction = {
    label: t("projects.library.add"),
    requiresConnection: true,
    onPress: () => navigation.navigate("NewLibraryFile", { projectId })
  };
  return (
    <Screen
      title={t(projectId ? "projects.library.ofProject" : "projects.library.title")}
      actions={<IconButton icon="plus" {...addAction} />}
    >
      <SearchField
        placeholder={t("projects.library.search")}
        value={searchText}
        onChangeText={setSearchText}
      />
      <PagedList
        query={query}
        renderItem={({ id, title, projectName, createdAt, media }) => (
          <ListRow
            title={title}
            subtitle={joinDetails([
              projectName,
              formatDate(createdAt),
              formatFileSize(media.sizeBytes)
            ])}
            leading={
              media.kind === "document" ? (
                <IconTile icon="file-document-outline" tone="violet" />
              ) : (
                <IconTile icon="image-outline" tone="orange" />
              )
            }
            onPress={() => navigation.navigate("LibraryFile", { fileId: id })}
          />
        )}
        emptyState={
          search ? (
            <NoResultsState search={search} onClear={() => setSearchText("")} />
          ) : (
            <EmptyState
              icon="folder-outline"
              tone="violet"
              title={t("projects.library.emptyTitle")}
              message={t("projects.library.emptyMessage")}
              action={addAction}
            />
          )
        }
      />
    </Screen>
  );
}
