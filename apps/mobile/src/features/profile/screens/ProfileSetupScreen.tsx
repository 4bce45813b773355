import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Portal } from "react-native-paper";
import { IconButton, Text } from "../../../components/ui";
import { ProfileForm } from "../components/ProfileForm";
import type { CurrentUser } from "../queries";
import { useSignOut } from "../useSignOut";

export function ProfileSetupScreen({ user }: { user: CurrentUser }): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <Portal.Host>
      <ProfileForm
        kind="root"
        title={t("profile.setupTitle")}
        actions={<IconButton icon="logout" label={t("profile.signOut")} onPress={signOut} />}
        user={user}
        introduction={<Text color="textSecondary">{t("profile.setupMessage")}</Text>}
        submitLabel={t("profile.continue")}
      />
    </Portal.Host>
  );
}
