import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useFeedback } from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { useWorkspace } from "../../business/workspace";
import { QueryScreen } from "../../settings/components/QueryScreen";
import { MemberAccessForm } from "../components/MemberAccessForm";
import { useInviteMember, useUserSummaryQuery } from "../queries";

export function InviteMemberScreen({
  navigation,
  route
}: ScreenProps<"InviteMember">): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const { member, location } = useWorkspace();
  const inviteMember = useInviteMember();
  const title = t("team.invite.accessTitle");
  return (
    <QueryScreen title={title} query={useUserSummaryQuery(route.params.userId)}>
      {user => (
        <MemberAccessForm
          title={title}
          submitLabel={t("team.invite.send")}
          person={user}
          access={{ locationIds: member.hasAllLocations ? null : [location.id] }}
          onSave={async access => {
            await inviteMember.mutateAsync({ ...access, userId: user.id });
            showToast(t("team.invite.sent", { name: user.name }));
            navigation.popTo("Team");
          }}
        />
      )}
    </QueryScreen>
  );
}
