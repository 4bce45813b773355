import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "../../../navigation/types";
import { useAccount } from "../../../services/account";
import { MemberPicker } from "../components/MemberPicker";

export function NewGroupScreen({ navigation }: ScreenProps<"NewGroup">): ReactElement {
  const { t } = useTranslation();
  return (
    <MemberPicker
      title={t("chat.group.new")}
      memberIds={[useAccount().userId]}
      submitLabel={t("chat.group.next")}
      onSubmit={userIds => navigation.navigate("NewGroupDetails", { userIds: userIds.join() })}
    />
  );
}
