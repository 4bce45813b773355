import { isOpenLeadStage } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Avatar, Card, Column, Row, StatusBadge, Text } from "../../../components/ui";
import { useFormatters } from "../../../i18n/formatters";
import { useAppRuntime } from "../../../services/appRuntime";
import { spacing } from "../../../styles/theme";
import { useWorkspace } from "../../business/workspace";
import { useAgeLabel } from "../../feed/useAgeLabel";
import { SOURCE_TONES } from "../crmDisplay";
import type { Lead } from "../queries";

/** Leaves its top right corner free for a menu button. */
export function LeadCard({ lead }: { lead: Lead }): ReactElement {
  const { t } = useTranslation();
  const { formatRoundMoney } = useWorkspace();
  const { formatDate } = useFormatters();
  const now = useAppRuntime().clock.getNow();
  const ageLabel = useAgeLabel({ createdAt: lead.updatedAt });
  const followUpAt = isOpenLeadStage(lead.stage) ? lead.nextFollowUpAt : null;
  const isDue = followUpAt !== null && new Date(followUpAt) <= now;

  function describeTiming(): string {
    if (!followUpAt) return ageLabel;
    return isDue ? t("crm.followUpNow") : t("crm.followUpOn", { date: formatDate(followUpAt) });
  }

  return (
    <Card style={styles.card}>
      <Row gap="md" style={styles.heading}>
        <Avatar name={lead.contactName} size={44} />
        <Column isFlexible>
          <Text variant="rowTitle" numberOfLines={1}>
            {lead.contactName}
          </Text>
          <Text variant="secondary" numberOfLines={2}>
            {lead.title}
          </Text>
        </Column>
      </Row>
      <Row gap="sm" style={styles.details}>
        <StatusBadge label={t(`crm.sources.${lead.source}`)} tone={SOURCE_TONES[lead.source]} />
        <Text
          variant="secondary"
          tone={isDue ? "red" : undefined}
          numberOfLines={1}
          style={styles.timing}
        >
          {describeTiming()}
        </Text>
        {Number(lead.value) > 0 && <Text variant="rowTitle">{formatRoundMoney(lead.value)}</Text>}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { paddingRight: spacing.xl },
  details: { flexWrap: "wrap", justifyContent: "flex-end" },
  timing: { flexGrow: 1, flexShrink: 1 }
});
