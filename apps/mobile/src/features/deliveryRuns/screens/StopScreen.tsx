import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking, StyleSheet } from "react-native";
import {
  Banner,
  Button,
  Card,
  Column,
  IconTile,
  NotFoundState,
  QueryContent,
  RemoteImage,
  Row,
  Screen,
  ScreenFooter,
  ScrollContent,
  Section,
  StatusBadge,
  Text,
  useFeedback,
  ValueRow
} from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { radius } from "../../../styles/theme";
import { useWorkspace } from "../../business/workspace";
import { FailureSheet } from "../components/FailureSheet";
import { useRunQuery, type Stop } from "../queries";
import { describeOrder, STOP_STATUS_STYLES } from "../runDisplay";

function AddressCard({ stop }: { stop: Stop }): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const { icon, tone } = STOP_STATUS_STYLES[stop.status];
  return (
    <Card>
      <Column align="center" gap="sm">
        <IconTile icon={icon} tone={tone} size={56} isRound />
        <Text variant="screenTitle" align="center" selectable>
          {stop.address}
        </Text>
        <StatusBadge label={t(`deliveryRuns.stopStatuses.${stop.status}`)} tone={tone} />
      </Column>
      {stop.instructions !== "" && (
        <Banner message={stop.instructions} tone="amber" icon="information-outline" />
      )}
      {stop.phone !== "" && (
        <Button
          label={t("deliveryRuns.stop.call")}
          trailingLabel={stop.phone}
          icon="phone-outline"
          variant="tonal"
          onPress={() =>
            Linking.openURL(`tel:${stop.phone.replace(/[^\d+]/g, "")}`).catch(() =>
              showToast(t("contacts.noAppForLink"))
            )
          }
        />
      )}
    </Card>
  );
}

function OutcomeSection({ stop, resolvedAt }: { stop: Stop; resolvedAt: string }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useWorkspace();
  return (
    <Section
      title={t(
        stop.status === "delivered" ? "deliveryRuns.proof.title" : "deliveryRuns.stop.outcome"
      )}
    >
      <Card>
        {stop.receiverName && (
          <ValueRow label={t("deliveryRuns.stop.receivedBy")} value={stop.receiverName} />
        )}
        {stop.failureReason && (
          <ValueRow
            label={t("deliveryRuns.stop.reason")}
            value={t(`deliveryRuns.failureReasons.${stop.failureReason}`)}
          />
        )}
        <ValueRow label={t("deliveryRuns.stop.time")} value={formatDateTime(resolvedAt)} />
        {stop.outcomeNote !== "" && <Text>{stop.outcomeNote}</Text>}
        {stop.photoUrl && (
          <RemoteImage
            url={stop.photoUrl}
            accessibilityLabel={t("deliveryRuns.stop.photo")}
            contentFit="contain"
            style={styles.photo}
          />
        )}
      </Card>
    </Section>
  );
}

function OrderSection({ stop, documentId }: { stop: Stop; documentId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatNumber, hasPermission } = useWorkspace();
  const { marketOrderId: orderId } = stop;
  return (
    <Section title={describeOrder(stop) ?? t("deliveryRuns.stop.items")}>
      <Card>
        {stop.lines.map((line, index) => (
          <ValueRow key={index} label={line.description} value={`× ${formatNumber(line.qty)}`} />
        ))}
        {hasPermission(orderId ? "marketplace.sell" : "sales.view") && (
          <Button
            label={t("deliveryRuns.stop.showOrder")}
            variant="plain"
            onPress={() =>
              orderId
                ? navigation.navigate("MarketOrder", { orderId })
                : navigation.navigate("Document", { side: "sales", documentId })
            }
          />
        )}
      </Card>
    </Section>
  );
}

export function StopScreen({ navigation, route }: ScreenProps<"DeliveryStop">): ReactElement {
  const { runId, stopId } = route.params;
  const { t } = useTranslation();
  const query = useRunQuery(runId);
  const [isReportingFailure, setIsReportingFailure] = useState(false);
  const stops = query.data?.stops ?? [];
  const index = stops.findIndex(({ id }) => id === stopId);
  const stop = stops[index];
  return (
    <Screen
      title={stop?.contactName ?? t("deliveryRuns.stop.title")}
      subtitle={stop && t("deliveryRuns.stop.position", { number: index + 1, total: stops.length })}
      isGrouped
    >
      <QueryContent query={query}>
        {run =>
          stop ? (
            <>
              <ScrollContent onRefresh={query.refetch}>
                <AddressCard stop={stop} />
                {stop.resolvedAt && <OutcomeSection stop={stop} resolvedAt={stop.resolvedAt} />}
                {stop.salesOrderId && <OrderSection stop={stop} documentId={stop.salesOrderId} />}
                {run.status === "planned" && (
                  <Text variant="secondary" align="center">
                    {t("deliveryRuns.stop.notStarted")}
                  </Text>
                )}
              </ScrollContent>
              {run.status === "active" && stop.status === "pending" && (
                <ScreenFooter>
                  <Row gap="sm">
                    <Button
                      label={t("deliveryRuns.stop.fail")}
                      variant="danger"
                      isFlexible
                      requiresConnection
                      onPress={() => setIsReportingFailure(true)}
                    />
                    <Button
                      label={t("deliveryRuns.stop.deliver")}
                      icon="check"
                      isFlexible
                      requiresConnection
                      onPress={() => navigation.navigate("DeliveryProof", { runId, stopId })}
                    />
                  </Row>
                </ScreenFooter>
              )}
            </>
          ) : (
            <NotFoundState />
          )
        }
      </QueryContent>
      {isReportingFailure && (
        <FailureSheet
          reference={route.params}
          onRecorded={() => navigation.popTo("DeliveryRun", { runId })}
          onClose={() => setIsReportingFailure(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  photo: { width: "100%", aspectRatio: 4 / 3, borderRadius: radius.field }
});
