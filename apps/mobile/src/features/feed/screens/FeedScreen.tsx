import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, Screen } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";

export function FeedScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <Screen kind="tab" title={t("common.tabs.feed")}>
      <EmptyState
        icon="account-multiple-plus-outline"
        title={t("feed.emptyTitle")}
        message={t("feed.emptyMessage")}
        action={{
          label: t("feed.openWorkspace"),
          onPress: () => navigation.navigate("Tabs", { screen: "Workspace" })
        }}
      />
    </Screen>
  );
}
