import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Avatar, ListRow, type ListRowProps } from "../../../components/ui";
import { useWorkspace } from "../../business/workspace";
import { describeLocations, getRoleLabel } from "../accessLabels";
import type { TeamMember } from "../queries";

export function MemberRow({
  teamMember,
  ...props
}: { teamMember: TeamMember } & Pick<ListRowProps, "onPress" | "disabled">): ReactElement {
  const { t } = useTranslation();
  const { member } = useWorkspace();
  const { name, avatarUrl, role, userId } = teamMember;
  return (
    <ListRow
      title={userId === member.userId ? t("team.you", { name }) : name}
      subtitle={`${getRoleLabel(role)} · ${describeLocations(teamMember, member)}`}
      leading={<Avatar name={name} url={avatarUrl} size={44} />}
      {...props}
    />
  );
}
