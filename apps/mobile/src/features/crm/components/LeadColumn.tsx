import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import {
  Button,
  Column,
  IconButton,
  ListSkeleton,
  QueryContent,
  Row,
  Text,
  Touchable,
  useRefreshControl
} from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { useServices } from "../../../services/appRuntime";
import { loadNextPage } from "../../../services/usePagedQuery";
import { opacity, radius, spacing } from "../../../styles/theme";
import { useTheme } from "../../../styles/ThemeProvider";
import { useWorkspace } from "../../business/workspace";
import { useLeadsQuery, type Lead, type StageTotal } from "../queries";
import { DRAG_DELAY_MS, type LeadDrag } from "../useLeadDrag";
import { LeadCard } from "./LeadCard";

interface CardHandlers {
  drag: LeadDrag;
  onOpenMenu(lead: Lead): void;
}

function DraggableLead({ lead, drag, onOpenMenu }: CardHandlers & { lead: Lead }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { haptics } = useServices();
  return (
    <View style={[styles.lead, drag.draggedLead?.id === lead.id && styles.lifted]}>
      <GestureDetector gesture={drag.createGesture(lead)}>
        <View collapsable={false}>
          <Touchable
            // The long press fires just before the drag starts, and suppresses the tap.
            delayLongPress={DRAG_DELAY_MS - 50}
            onLongPress={() => haptics.playFeedback("selection")}
            onPress={() => navigation.navigate("Lead", { leadId: lead.id })}
          >
            <LeadCard lead={lead} />
          </Touchable>
        </View>
      </GestureDetector>
      <View style={styles.menuButton}>
        <IconButton
          icon="dots-vertical"
          label={t("crm.moveLead", { title: lead.title })}
          onPress={() => onOpenMenu(lead)}
        />
      </View>
    </View>
  );
}

interface LeadColumnProps extends CardHandlers {
  total: StageTotal;
  search: string;
  width: number;
  onRefresh(): unknown;
}

export function LeadColumn({
  total: { stage, value },
  search,
  width,
  onRefresh,
  ...handlers
}: LeadColumnProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useStackNavigation();
  const { formatRoundMoney } = useWorkspace();
  const query = useLeadsQuery(stage, search);
  const refreshControl = useRefreshControl(onRefresh);
  const { draggedLead, targetStage } = handlers.drag;
  const isTarget = draggedLead !== null && targetStage === stage;
  const slotStyle = [styles.slot, { borderColor: isTarget ? colors.primary : colors.separator }];
  const canAdd = stage === "new" && search === "";

  return (
    <Column role="region" aria-label={t(`crm.stages.${stage}`)} style={{ width }}>
      <Row justify="space-between" gap="sm" style={styles.heading}>
        <Text variant="rowTitle" role="heading" tone={isTarget ? "green" : undefined}>
          {t(`crm.stages.${stage}`)}
        </Text>
        <Text variant="secondary">{formatRoundMoney(value)}</Text>
      </Row>
      <QueryContent query={query} skeleton={<ListSkeleton />}>
        {leads => (
          <FlashList
            data={leads}
            extraData={draggedLead}
            keyExtractor={lead => lead.id}
            renderItem={({ item }) => <DraggableLead lead={item} {...handlers} />}
            ListEmptyComponent={
              canAdd ? null : (
                <Text variant="secondary" align="center" style={[slotStyle, styles.empty]}>
                  {t(search ? "crm.noMatches" : `crm.emptyStages.${stage}`)}
                </Text>
              )
            }
            ListFooterComponent={
              canAdd ? (
                <Button
                  label={t("crm.add")}
                  icon="plus"
                  variant="plain"
                  requiresConnection
                  style={slotStyle}
                  onPress={() => navigation.navigate("NewLead")}
                />
              ) : null
            }
            contentContainerStyle={styles.list}
            maintainVisibleContentPosition={{ disabled: true }}
            showsVerticalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            onEndReached={() => loadNextPage(query)}
          />
        )}
      </QueryContent>
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm, paddingBottom: spacing.md },
  list: { paddingBottom: spacing.lg },
  lead: { paddingBottom: spacing.md },
  lifted: { opacity: opacity.disabled },
  menuButton: { position: "absolute", top: spacing.xs, right: 0 },
  slot: { borderWidth: 1, borderStyle: "dashed", borderRadius: radius.card },
  empty: { padding: spacing.xl }
});
