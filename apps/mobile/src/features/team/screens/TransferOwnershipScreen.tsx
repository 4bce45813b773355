import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  EmptyState,
  QueryContent,
  RowGroup,
  Screen,
  ScrollContent,
  Section,
  Text,
  useFeedback
} from "../../../components/ui";
import { useGoBack } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useIsOnline } from "../../../services/appRuntime";
import { useWorkspace } from "../../business/workspace";
import { useConfirmedAction } from "../../settings/useConfirmedAction";
import { MemberRow } from "../components/MemberRow";
import { useTeamQuery, useTransferOwnership, type TeamMember } from "../queries";

export function TransferOwnershipScreen({
  navigation
}: ScreenProps<"TransferOwnership">): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const isOnline = useIsOnline();
  const { showToast } = useFeedback();
  const { business, member } = useWorkspace();
  const runConfirmedAction = useConfirmedAction();
  const transferOwnership = useTransferOwnership();
  const query = useTeamQuery();

  function confirmTransfer({ id, name }: TeamMember): Promise<void> {
    return runConfirmedAction({
      title: t("team.transfer.confirmTitle", { name, business: business.name }),
      message: t("team.transfer.message"),
      confirmLabel: t("team.transfer.confirm"),
      async run() {
        await transferOwnership.mutateAsync({ membershipId: id });
        showToast(t("team.transfer.done", { name }));
        goBack();
      }
    });
  }

  function renderCandidates(team: TeamMember[]): ReactElement {
    const candidates = team.filter(
      ({ id, status }) => status === "active" && id !== member.membershipId
    );
    if (candidates.length === 0) {
      return (
        <EmptyState
          icon="account-switch-outline"
          tone="blue"
          title={t("team.transfer.emptyTitle")}
          message={t("team.transfer.emptyMessage")}
          action={{
            label: t("team.invite.title"),
            requiresConnection: true,
            onPress: () => navigation.navigate("InviteeSearch")
          }}
        />
      );
    }
    return (
      <ScrollContent onRefresh={query.refetch}>
        <Text color="textSecondary">{t("team.transfer.message")}</Text>
        <Section title={t("team.transfer.choose")}>
          <RowGroup>
            {candidates.map(candidate => (
              <MemberRow
                key={candidate.id}
                teamMember={candidate}
                disabled={!isOnline || transferOwnership.isPending}
                onPress={() => confirmTransfer(candidate)}
              />
            ))}
          </RowGroup>
        </Section>
      </ScrollContent>
    );
  }

  return (
    <Screen title={t("team.transfer.title")} subtitle={business.name} isGrouped>
      <QueryContent query={query}>{renderCandidates}</QueryContent>
    </Screen>
  );
}
