import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useGoBack } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { ListItemScreen } from "../components/ListItemScreen";
import { MemberAccessForm } from "../components/MemberAccessForm";
import { useChangeMemberAccess, useTeamQuery } from "../queries";

export function EditMemberAccessScreen({ route }: ScreenProps<"EditMemberAccess">): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { membershipId } = route.params;
  const changeAccess = useChangeMemberAccess(membershipId);
  const title = t("team.changeAccess");
  return (
    <ListItemScreen title={title} query={useTeamQuery()} id={membershipId}>
      {teamMember => (
        <MemberAccessForm
          title={title}
          submitLabel={t("common.save")}
          person={teamMember}
          access={{ roleId: teamMember.role.id, locationIds: teamMember.locationIds }}
          onSave={access => changeAccess.mutateAsync(access).then(goBack)}
        />
      )}
    </ListItemScreen>
  );
}
