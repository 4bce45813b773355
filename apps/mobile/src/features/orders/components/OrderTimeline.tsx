import { ORDER_STATUSES } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, Column, Icon, Row, Section, Text } from "../../../components/ui";
import { useFormatters } from "../../../i18n/formatters";
import { spacing } from "../../../styles/theme";
import { useTheme } from "../../../styles/ThemeProvider";
import { joinDetails } from "../../documents/documentDisplay";
import { getBuyerName, getOrderBadge } from "../orderDisplay";
import type { OrderDetail } from "../queries";

/** Shows the steps taken and, unless the order is cancelled, those to come. */
export function OrderTimeline({ order }: { order: OrderDetail }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDateTime } = useFormatters();
  const steps = ORDER_STATUSES.map(status => ({
    status,
    event: order.events.find(event => event.status === status)
  })).filter(
    ({ status, event }) => event || (order.status !== "cancelled" && status !== "cancelled")
  );

  return (
    <Section title={t("orders.timeline")}>
      <Card style={styles.card}>
        {steps.map(({ status, event }, index) => {
          const nextStep = steps[index + 1];
          const note = status === "shipped" ? order.trackingNote : event?.note;
          const isCancelled = status === "cancelled";
          return (
            <Row key={status} gap="md" align="stretch">
              <Column align="center">
                {event ? (
                  <Icon
                    name={isCancelled ? "close-circle" : "check-circle"}
                    tone={isCancelled ? "red" : "green"}
                  />
                ) : (
                  <Icon name="circle-outline" color="textSecondary" />
                )}
                {nextStep && (
                  <View
                    style={[
                      styles.connector,
                      { backgroundColor: nextStep.event ? colors.primary : colors.separator }
                    ]}
                  />
                )}
              </Column>
              <Column isFlexible style={nextStep && styles.step}>
                <Text variant="rowTitle" color={event ? "textPrimary" : "textSecondary"}>
                  {getOrderBadge({ ...order, status }).label}
                </Text>
                {event && (
                  <Text variant="secondary">
                    {joinDetails([
                      formatDateTime(event.occurredAt),
                      event.party === "seller" ? order.sellerName : getBuyerName(order)
                    ])}
                  </Text>
                )}
                {note ? <Text selectable>{note}</Text> : null}
              </Column>
            </Row>
          );
        })}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  step: { paddingBottom: spacing.lg },
  connector: { flex: 1, width: 2 }
});
