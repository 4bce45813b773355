import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
  Avatar,
  Column,
  EmptyState,
  IconButton,
  ListRow,
  PagedList,
  Row,
  Screen,
  StatusBadge,
  useFeedback
} from "../../../components/ui";
import { useFormatters } from "../../../i18n/formatters";
import { useStackNavigation } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useAppRuntime } from "../../../services/appRuntime";
import { spacing } from "../../../styles/theme";
import { joinDetails } from "../../documents/documentDisplay";
import { useFollowUpsQuery, useSetFollowUpCompleted, type FollowUp } from "../queries";

function FollowUpRow({ followUp }: { followUp: FollowUp }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatDateTime } = useFormatters();
  const { showToast, showErrorToast } = useFeedback();
  const { mutateAsync } = useSetFollowUpCompleted();
  const { id, text, contactId, contactName, leadId, dueAt } = followUp;
  const isDue = new Date(dueAt) <= useAppRuntime().clock.getNow();
  return (
    <Row style={styles.row}>
      <Column isFlexible>
        <ListRow
          title={text}
          subtitle={joinDetails([contactName, formatDateTime(dueAt)])}
          leading={<Avatar name={contactName} size={44} />}
          trailing={isDue ? <StatusBadge label={t("crm.followUps.dueNow")} tone="red" /> : null}
          onPress={() =>
            leadId
              ? navigation.push("Lead", { leadId })
              : navigation.push("ContactDetail", { contactId })
          }
        />
      </Column>
      <IconButton
        icon="check"
        tone="green"
        label={t("crm.followUps.completeNamed", { text })}
        requiresConnection
        onPress={() =>
          mutateAsync({ activityId: id, isCompleted: true }).then(
            () => showToast(t("crm.followUps.completed")),
            showErrorToast
          )
        }
      />
    </Row>
  );
}

export function FollowUpsScreen({ navigation }: ScreenProps<"FollowUps">): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t("crm.followUps.title")}>
      <PagedList
        query={useFollowUpsQuery()}
        renderItem={followUp => <FollowUpRow followUp={followUp} />}
        emptyState={
          <EmptyState
            icon="bell-check-outline"
            tone="violet"
            title={t("crm.followUps.emptyTitle")}
            message={t("crm.followUps.emptyMessage")}
            action={{
              label: t("crm.followUps.openLeads"),
              onPress: () => navigation.popTo("Leads")
            }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { paddingRight: spacing.md } });
