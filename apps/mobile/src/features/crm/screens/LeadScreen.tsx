import { isOpenLeadStage, LEAD_STAGES } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
  Avatar,
  Button,
  Card,
  Column,
  IconTile,
  ListRow,
  QueryContent,
  Row,
  RowGroup,
  Screen,
  ScreenFooter,
  ScrollContent,
  SplitRow,
  StatusBadge,
  Text,
  Touchable
} from "../../../components/ui";
import { useGoBack, useStackNavigation } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useIsOnline } from "../../../services/appRuntime";
import { useWorkspace } from "../../business/workspace";
import { useConfirmedAction } from "../../settings/useConfirmedAction";
import { MenuButton } from "../../social/components/MenuButton";
import { ActivityShortcuts } from "../components/ActivityShortcuts";
import { StageTile } from "../components/StageTile";
import { TimelineSection } from "../components/TimelineSection";
import { SOURCE_TONES } from "../crmDisplay";
import { useDeleteLead, useLeadQuery, type Lead } from "../queries";
import { useStageChange } from "../useStageChange";

function LeadMenu({ lead }: { lead: Lead }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const goBack = useGoBack();
  const runConfirmed = useConfirmedAction();
  const deleteLead = useDeleteLead(lead.id);
  return (
    <MenuButton
      label={t("crm.menu")}
      title={lead.title}
      actions={[
        {
          label: t("crm.edit"),
          icon: "pencil-outline",
          requiresConnection: true,
          onPress: () => navigation.push("EditLead", { leadId: lead.id })
        },
        {
          label: t("crm.delete"),
          icon: "trash-can-outline",
          tone: "red",
          requiresConnection: true,
          onPress: () =>
            runConfirmed({
              title: t("crm.deleteTitle", { title: lead.title }),
              message: t("crm.deleteMessage"),
              confirmLabel: t("crm.delete"),
              run: () => deleteLead.mutateAsync().then(goBack)
            })
        }
      ]}
    />
  );
}

function LeadLinks({ lead }: { lead: Lead }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { hasPermission } = useWorkspace();
  const { contactId, conversationId, quotationId } = lead;
  return (
    <RowGroup>
      <ListRow
        title={lead.contactName}
        subtitle={t("contacts.detailTitle")}
        leading={<Avatar name={lead.contactName} size={38} />}
        onPress={() => navigation.push("ContactDetail", { contactId })}
      />
      {conversationId && hasPermission("business.chat") && (
        <ListRow
          title={t("crm.openChat")}
          leading={<IconTile icon="message-text-outline" tone="green" />}
          onPress={() => navigation.push("Conversation", { conversationId })}
        />
      )}
      {quotationId && hasPermission("sales.view") && (
        <ListRow
          title={t("crm.openQuotation")}
          subtitle={lead.quotationNumber ?? t("crm.draftQuotation")}
          leading={<IconTile icon="file-document-outline" tone="blue" />}
          onPress={() => navigation.push("Document", { side: "sales", documentId: quotationId })}
        />
      )}
    </RowGroup>
  );
}

function LeadContent({ lead, onRefresh }: { lead: Lead; onRefresh(): unknown }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { hasPermission, formatMoney, formatDate } = useWorkspace();
  const { changeStage, sheet } = useStageChange();
  const isOnline = useIsOnline();
  const canQuote = hasPermission("sales.manage");
  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        <Card>
          <Column gap="xs">
            <SplitRow
              trailing={
                <StatusBadge
                  label={t(`crm.sources.${lead.source}`)}
                  tone={SOURCE_TONES[lead.source]}
                />
              }
            >
              <Text variant="secondary">
                {t("crm.addedOn", { date: formatDate(lead.createdAt) })}
              </Text>
            </SplitRow>
            <Text variant="amount" numberOfLines={1} adjustsFontSizeToFit>
              {formatMoney(lead.value)}
            </Text>
            <Text variant="rowTitle">{lead.title}</Text>
            {lead.lostReason !== "" && (
              <Text tone="red">{t("crm.lostBecause", { reason: lead.lostReason })}</Text>
            )}
          </Column>
          <Row role="radiogroup" align="stretch">
            {LEAD_STAGES.map(stage => (
              <Touchable
                key={stage}
                role="radio"
                aria-label={t(`crm.stages.${stage}`)}
                aria-checked={stage === lead.stage}
                disabled={!isOnline}
                style={styles.stage}
                onPress={() => changeStage(lead, stage)}
              >
                <StageTile stage={stage} isSelected={stage === lead.stage} />
              </Touchable>
            ))}
          </Row>
        </Card>
        <LeadLinks lead={lead} />
        <ActivityShortcuts contactId={lead.contactId} leadId={lead.id} />
        <TimelineSection contactId={lead.contactId} leadId={lead.id} />
      </ScrollContent>
      {isOpenLeadStage(lead.stage) && (
        <ScreenFooter>
          <Row gap="sm">
            {canQuote && (
              <Button
                label={t(lead.quotationId ? "crm.quoteAgain" : "crm.quote")}
                variant={lead.quotationId ? "tonal" : undefined}
                isFlexible
                requiresConnection
                onPress={() => navigation.push("QuoteLead", { leadId: lead.id })}
              />
            )}
            {(lead.quotationId || !canQuote) && (
              <Button
                label={t("crm.markWon")}
                isFlexible
                requiresConnection
                onPress={() => changeStage(lead, "won")}
              />
            )}
          </Row>
        </ScreenFooter>
      )}
      {sheet}
    </>
  );
}

export function LeadScreen({ route }: ScreenProps<"Lead">): ReactElement {
  const { t } = useTranslation();
  const query = useLeadQuery(route.params.leadId);
  return (
    <Screen
      title={t("crm.timeline.types.lead")}
      subtitle={query.data?.contactName}
      isGrouped
      actions={query.data && <LeadMenu lead={query.data} />}
    >
      <QueryContent query={query}>
        {lead => <LeadContent lead={lead} onRefresh={query.refetch} />}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1 } });
