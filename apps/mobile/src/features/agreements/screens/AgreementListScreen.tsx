import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, IconButton, PagedList, Screen } from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { AgreementRow } from "../components/AgreementRow";
import { useAgreements } from "../queries";

export function AgreementListScreen({ navigation }: ScreenProps<"AgreementList">): ReactElement {
  const { t } = useTranslation();
  const addAction = {
    label: t("agreements.add"),
    requiresConnection: true,
    onPress: () => navigation.navigate("NewAgreement")
  };
  return (
    <Screen title={t("agreements.title")} actions={<IconButton icon="plus" {...addAction} />}>
      <PagedList
        query={useAgreements()}
        renderItem={agreement => <AgreementRow agreement={agreement} />}
        emptyState={
          <EmptyState
            icon="file-sign"
            tone="blue"
            title={t("agreements.emptyTitle")}
            message={t("agreements.emptyMessage")}
            action={addAction}
          />
        }
      />
    </Screen>
  );
}
