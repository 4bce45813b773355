import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { QueryContent, Screen } from "../../../components/ui";
import { useGoBack } from "../../../navigation/hooks";
import { ProfileForm } from "../components/ProfileForm";
import { useCurrentUserQuery } from "../queries";

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const title = t("profile.editTitle");
  return (
    <QueryContent
      query={useCurrentUserQuery()}
      renderFrame={state => (
        <Screen title={title} isGrouped>
          {state}
        </Screen>
      )}
    >
      {user => (
        <ProfileForm title={title} user={user} submitLabel={t("common.save")} onSaved={goBack} />
      )}
    </QueryContent>
  );
}
