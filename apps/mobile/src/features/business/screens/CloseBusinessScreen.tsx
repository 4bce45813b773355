import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen, useFeedback } from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { ConsequenceList } from "../../settings/components/ConsequenceList";
import { TypedConfirmation } from "../../settings/components/TypedConfirmation";
import { useCloseBusiness } from "../settingsQueries";
import { useWorkspace } from "../workspace";

export function CloseBusinessScreen({ navigation }: ScreenProps<"CloseBusiness">): ReactElement {
  const { t } = useTranslation();
  const { name } = useWorkspace().business;
  const { showToast } = useFeedback();
  const closeBusiness = useCloseBusiness();

  async function submitClosure(): Promise<void> {
    await closeBusiness.mutateAsync({ name });
    showToast(t("business.close.done", { name }));
    const isDeletingAccount = navigation
      .getState()
      .routes.some(route => route.name === "DeleteAccount");
    if (isDeletingAccount) navigation.popTo("DeleteAccount");
    else navigation.popTo("Tabs", { screen: "Workspace" });
  }

  return (
    <Screen title={t("business.close.title")} subtitle={name} isGrouped>
      <TypedConfirmation
        expectedText={name}
        confirmLabel={t("business.close.confirm")}
        onConfirm={submitClosure}
      >
        <ConsequenceList
          items={[
            { icon: "account-off-outline", text: t("business.close.accessEnds") },
            { icon: "download-outline", text: t("business.close.exportFirst") },
            { icon: "lock-outline", text: t("business.close.isFinal") }
          ]}
        />
      </TypedConfirmation>
    </Screen>
  );
}
