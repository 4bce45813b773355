import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, IconButton, QueryContent, Screen, SearchField } from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { useDebouncedValue } from "../../../services/useDebouncedValue";
import { useWorkspace } from "../../business/workspace";
import { LeadBoard } from "../components/LeadBoard";
import { useLeadSummaryQuery, useReloadBoardOnFocus } from "../queries";

export function LeadsScreen({ navigation }: ScreenProps<"Leads">): ReactElement {
  const { t } = useTranslation();
  const { formatRoundMoney } = useWorkspace();
  // Null while the search field is closed.
  const [searchText, setSearchText] = useState<string | null>(null);
  const search = useDebouncedValue(searchText?.trim() ?? "");
  const query = useLeadSummaryQuery(search);
  useReloadBoardOnFocus();
  const addAction = {
    label: t("crm.add"),
    requiresConnection: true,
    onPress: () => navigation.navigate("NewLead")
  };

  return (
    <Screen
      title={t("crm.title")}
      subtitle={
        query.data && t("crm.openValue", { amount: formatRoundMoney(query.data.openValue) })
      }
      isGrouped
      actions={
        <>
          <IconButton
            icon="bell-ring-outline"
            label={t("crm.followUps.title")}
            onPress={() => navigation.navigate("FollowUps")}
          />
          <IconButton
            icon={searchText === null ? "magnify" : "magnify-close"}
            label={t(searchText === null ? "crm.search" : "crm.closeSearch")}
            onPress={() => setSearchText(searchText === null ? "" : null)}
          />
          <IconButton icon="plus" {...addAction} />
        </>
      }
    >
      {searchText !== null && (
        <SearchField
          autoFocus
          placeholder={t("crm.searchPlaceholder")}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <QueryContent query={query}>
        {({ stages }) =>
          search || stages.some(total => total.count > 0) ? (
            <LeadBoard stages={stages} search={search} />
          ) : (
            <EmptyState
              icon="filter-outline"
              tone="violet"
              title={t("crm.emptyTitle")}
              message={t("crm.emptyMessage")}
              action={addAction}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
