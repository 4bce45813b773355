import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Avatar, ListRow, RowGroup, Section } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { getRoleLabel } from "../accessLabels";
import type { Invitation } from "../queries";

export function InvitationList({
  invitations
}: {
  invitations: Invitation[];
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  if (invitations.length === 0) return null;
  return (
    <Section title={t("team.invitation.listTitle")}>
      <RowGroup>
        {invitations.map(({ id, businessName, logoUrl, inviterName, role }) => (
          <ListRow
            key={id}
            title={businessName}
            subtitle={t("team.invitation.summary", { name: inviterName, role: getRoleLabel(role) })}
            leading={<Avatar name={businessName} url={logoUrl} />}
            onPress={() => navigation.navigate("Invitation", { invitationId: id })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
