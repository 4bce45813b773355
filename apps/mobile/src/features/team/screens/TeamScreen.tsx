import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  QueryContent,
  RowGroup,
  Screen,
  ScreenFooter,
  ScrollContent,
  Section
} from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { useWorkspace } from "../../business/workspace";
import { SettingsRow } from "../../settings/components/SettingsRow";
import { MemberRow } from "../components/MemberRow";
import { useTeamQuery, type TeamMember } from "../queries";

export function TeamScreen({ navigation }: ScreenProps<"Team">): ReactElement {
  const { t } = useTranslation();
  const { business, hasPermission } = useWorkspace();
  const query = useTeamQuery();

  function renderGroup(team: TeamMember[], status: TeamMember["status"]): ReactElement | null {
    const members = team.filter(member => member.status === status);
    if (members.length === 0) return null;
    return (
      <Section title={t(`team.groups.${status}`, { total: members.length })}>
        <RowGroup>
          {members.map(member => (
            <MemberRow
              key={member.id}
              teamMember={member}
              onPress={() => navigation.navigate("TeamMember", { membershipId: member.id })}
            />
          ))}
        </RowGroup>
      </Section>
    );
  }

  return (
    <Screen title={t("team.title")} subtitle={business.name} isGrouped>
      <QueryContent query={query}>
        {team => (
          <>
            <ScrollContent onRefresh={query.refetch}>
              {renderGroup(team, "active")}
              {renderGroup(team, "invited")}
              <RowGroup>
                <SettingsRow
                  icon="shield-account-outline"
                  tone="violet"
                  title={t("team.roles.title")}
                  subtitle={t("team.roles.summary")}
                  onPress={() => navigation.navigate("RoleList")}
                />
              </RowGroup>
            </ScrollContent>
            {hasPermission("team.manage") && (
              <ScreenFooter>
                <Button
                  label={t("team.invite.title")}
                  icon="account-plus-outline"
                  requiresConnection
                  onPress={() => navigation.navigate("InviteeSearch")}
                />
              </ScreenFooter>
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
