import { canGrantAccess } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Banner,
  Button,
  Divider,
  RowGroup,
  Screen,
  ScreenFooter,
  ScrollContent,
  ValueRow
} from "../../../components/ui";
import { useGoBack, useStackNavigation } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useWorkspace } from "../../business/workspace";
import { PayRateRow } from "../../payroll/components/PayRateRow";
import { useConfirmedAction } from "../../settings/useConfirmedAction";
import { describeLocations, getRoleLabel } from "../accessLabels";
import { IdentityCard } from "../components/IdentityCard";
import { ListItemScreen } from "../components/ListItemScreen";
import { PermissionList } from "../components/PermissionList";
import { useRemoveMember, useTeamQuery, type TeamMember } from "../queries";

function MemberDetails({ teamMember }: { teamMember: TeamMember }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const goBack = useGoBack();
  const { member, hasPermission } = useWorkspace();
  const runConfirmedAction = useConfirmedAction();
  const { id, name, headline, avatarUrl, role, locationIds, status } = teamMember;
  const removeMember = useRemoveMember(id);
  const canManage =
    hasPermission("team.manage") &&
    canGrantAccess(member, { permissions: role.permissions, locationIds });

  function confirmRemoval(): Promise<void> {
    return runConfirmedAction({
      title: t(`team.remove.${status}.title`, { name }),
      message: t(`team.remove.${status}.message`),
      confirmLabel: t(`team.remove.${status}.confirm`),
      run: () => removeMember.mutateAsync().then(goBack)
    });
  }

  return (
    <Screen title={t("team.memberTitle")} isGrouped>
      <ScrollContent>
        {status === "invited" && (
          <Banner tone="amber" icon="clock-outline" message={t("team.awaitingAnswer")} />
        )}
        <IdentityCard name={name} headline={headline} avatarUrl={avatarUrl}>
          <Divider />
          <ValueRow label={t("team.role")} value={getRoleLabel(role)} />
          <ValueRow label={t("team.worksAt")} value={describeLocations(teamMember, member)} />
        </IdentityCard>
        {hasPermission("payroll.manage") && (
          <RowGroup>
            <PayRateRow
              membershipId={id}
              onPress={() => navigation.navigate("PayRate", { membershipId: id, name })}
            />
          </RowGroup>
        )}
        <PermissionList permissions={role.permissions} business={member.business} />
        {canManage && id !== member.membershipId && (
          <Button
            label={t(`team.remove.${status}.label`)}
            variant="danger"
            isLoading={removeMember.isPending}
            requiresConnection
            onPress={confirmRemoval}
          />
        )}
      </ScrollContent>
      {canManage && (
        <ScreenFooter>
          <Button
            label={t("team.changeAccess")}
            requiresConnection
            onPress={() => navigation.navigate("EditMemberAccess", { membershipId: id })}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}

export function TeamMemberScreen({ route }: ScreenProps<"TeamMember">): ReactElement {
  const { t } = useTranslation();
  return (
    <ListItemScreen
      title={t("team.memberTitle")}
      query={useTeamQuery()}
      id={route.params.membershipId}
    >
      {teamMember => <MemberDetails teamMember={teamMember} />}
    </ListItemScreen>
  );
}
