import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  Divider,
  Row,
  Screen,
  ScreenFooter,
  ScrollContent,
  useFeedback,
  ValueRow
} from "../../../components/ui";
import { useGoBack, useStackNavigation } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useSelectWorkspace } from "../../business/workspace";
import { useConfirmedAction } from "../../settings/useConfirmedAction";
import { getRoleLabel } from "../accessLabels";
import { IdentityCard } from "../components/IdentityCard";
import { ListItemScreen } from "../components/ListItemScreen";
import { PermissionList } from "../components/PermissionList";
import { useAnswerInvitation, useInvitationsQuery, type Invitation } from "../queries";

function InvitationDetails({ invitation }: { invitation: Invitation }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const goBack = useGoBack();
  const { showErrorToast } = useFeedback();
  const runConfirmedAction = useConfirmedAction();
  const selectWorkspace = useSelectWorkspace();
  const { id, businessId, businessName, logoUrl, inviterName, role, locationNames } = invitation;
  const answer = useAnswerInvitation(id);

  function openWorkspace(): void {
    selectWorkspace({ businessId });
    navigation.popTo("Tabs", { screen: "Workspace" });
  }

  function confirmDeclining(): Promise<void> {
    return runConfirmedAction({
      title: t("team.invitation.declineTitle", { name: businessName }),
      message: t("team.invitation.declineMessage"),
      confirmLabel: t("team.invitation.declineConfirm"),
      run: () => answer.mutateAsync(false).then(goBack)
    });
  }

  return (
    <Screen title={t("team.invitation.title")} isGrouped>
      <ScrollContent>
        <IdentityCard
          name={businessName}
          headline={t("team.invitation.from", { name: inviterName })}
          avatarUrl={logoUrl}
        >
          <Divider />
          <ValueRow label={t("team.role")} value={getRoleLabel(role)} />
          <ValueRow
            label={t("team.worksAt")}
            value={locationNames?.join(", ") ?? t("team.allLocations")}
          />
        </IdentityCard>
        <PermissionList
          permissions={role.permissions}
          business={{ activeModules: invitation.activeModules }}
        />
      </ScrollContent>
      <ScreenFooter>
        <Row gap="sm">
          <Button
            label={t("team.invitation.decline")}
            variant="tonal"
            isFlexible
            isDisabled={answer.isPending}
            requiresConnection
            onPress={confirmDeclining}
          />
          <Button
            label={t("team.invitation.accept")}
            isFlexible
            isLoading={answer.isPending}
            requiresConnection
            onPress={() => answer.mutateAsync(true).then(openWorkspace, showErrorToast)}
          />
        </Row>
      </ScreenFooter>
    </Screen>
  );
}

export function InvitationScreen({ route }: ScreenProps<"Invitation">): ReactElement {
  const { t } = useTranslation();
  return (
    <ListItemScreen
      title={t("team.invitation.title")}
      query={useInvitationsQuery()}
      id={route.params.invitationId}
    >
      {invitation => <InvitationDetails invitation={invitation} />}
    </ListItemScreen>
  );
}
