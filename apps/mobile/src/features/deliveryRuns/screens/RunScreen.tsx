import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  Avatar,
  Button,
  Card,
  IconButton,
  IconTile,
  ListRow,
  ProgressBar,
  QueryContent,
  RowGroup,
  Screen,
  ScreenFooter,
  ScrollContent,
  Section,
  SplitRow,
  StatusBadge,
  Text,
  useFeedback
} from "../../../components/ui";
import { useGoBack, useStackNavigation } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { radius } from "../../../styles/theme";
import { useTheme } from "../../../styles/ThemeProvider";
import { useWorkspace } from "../../business/workspace";
import { useRemoveRun, useRunQuery, useStartRun, type Run, type Stop } from "../queries";
import {
  describeOrder,
  describeProgress,
  RUN_STATUS_STYLES,
  STOP_STATUS_STYLES
} from "../runDisplay";

function ProgressCard({ run }: { run: Run }): ReactElement {
  const { t } = useTranslation();
  const progress = describeProgress(run);
  return (
    <Card>
      <SplitRow
        leading={<Avatar name={run.driverName} size={44} />}
        trailing={
          <StatusBadge
            label={t(`deliveryRuns.statuses.${run.status}`)}
            tone={RUN_STATUS_STYLES[run.status].tone}
          />
        }
      >
        <Text variant="screenTitle">{run.driverName}</Text>
      </SplitRow>
      <Text color="textSecondary">{progress}</Text>
      {run.status !== "planned" && (
        <ProgressBar fraction={1 - run.pendingCount / run.stops.length} label={progress} />
      )}
    </Card>
  );
}

function StopRow({
  runId,
  stop,
  number
}: {
  runId: string;
  stop: Stop;
  number: number;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { tones } = useTheme();
  const { formatTime } = useWorkspace();
  const { icon, tone } = STOP_STATUS_STYLES[stop.status];
  return (
    <ListRow
      title={stop.contactName}
      subtitle={[
        stop.address,
        stop.failureReason
          ? t(`deliveryRuns.failureReasons.${stop.failureReason}`)
          : describeOrder(stop)
      ]
        .filter(Boolean)
        .join("\n")}
      onPress={() => navigation.navigate("DeliveryStop", { runId, stopId: stop.id })}
      leading={
        stop.resolvedAt ? (
          <IconTile icon={icon} tone={tone} isRound />
        ) : (
          <View style={[styles.number, { backgroundColor: tones[tone].tint }]}>
            <Text variant="rowTitle" tone={tone}>
              {number}
            </Text>
          </View>
        )
      }
      trailing={
        stop.resolvedAt ? (
          <>
            <Text variant="badge" tone={tone}>
              {t(`deliveryRuns.stopStatuses.${stop.status}`)}
            </Text>
            <Text variant="secondary">{formatTime(stop.resolvedAt)}</Text>
          </>
        ) : undefined
      }
    />
  );
}

export function RunScreen({ navigation, route }: ScreenProps<"DeliveryRun">): ReactElement {
  const { runId } = route.params;
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { formatDay, hasPermission } = useWorkspace();
  const { requestConfirmation, showErrorToast } = useFeedback();
  const query = useRunQuery(runId);
  const startRun = useStartRun(runId);
  const removeRun = useRemoveRun(runId);
  const canEdit =
    hasPermission("deliveryRuns.manage") && query.data && query.data.status !== "completed";

  async function confirmRemoval({ date }: Run): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("deliveryRuns.run.removeTitle", { date: formatDay(date) }),
      message: t("deliveryRuns.run.removeMessage"),
      confirmLabel: t("deliveryRuns.run.remove"),
      isDestructive: true
    });
    if (isConfirmed) await removeRun.mutateAsync().then(goBack, showErrorToast);
  }

  function renderNextStep({ status, stops }: Run): ReactElement | null {
    const nextStop = stops.find(stop => stop.status === "pending");
    if (!nextStop) return null;
    return (
      <ScreenFooter>
        {status === "planned" ? (
          <Button
            label={t("deliveryRuns.run.start")}
            icon="truck-fast-outline"
            requiresConnection
            isLoading={startRun.isPending}
            onPress={() => startRun.mutate(undefined, { onError: showErrorToast })}
          />
        ) : (
          <Button
            label={t("deliveryRuns.run.nextStop", { name: nextStop.contactName })}
            onPress={() => navigation.navigate("DeliveryStop", { runId, stopId: nextStop.id })}
          />
        )}
      </ScreenFooter>
    );
  }

  return (
    <Screen
      title={t("deliveryRuns.run.title")}
      subtitle={query.data && formatDay(query.data.date)}
      isGrouped
      actions={
        canEdit && (
          <IconButton
            icon="pencil-outline"
            label={t("deliveryRuns.run.edit")}
            requiresConnection
            onPress={() => navigation.navigate("EditDeliveryRun", { runId })}
          />
        )
      }
    >
      <QueryContent query={query}>
        {run => (
          <>
            <ScrollContent onRefresh={query.refetch}>
              <ProgressCard run={run} />
              <Section title={t("deliveryRuns.run.stops")}>
                <RowGroup>
                  {run.stops.map((stop, index) => (
                    <StopRow key={stop.id} runId={runId} stop={stop} number={index + 1} />
                  ))}
                </RowGroup>
              </Section>
              {canEdit && run.status === "planned" && (
                <Button
                  label={t("deliveryRuns.run.remove")}
                  variant="danger"
                  requiresConnection
                  isLoading={removeRun.isPending}
                  onPress={() => confirmRemoval(run)}
                />
              )}
            </ScrollContent>
            {renderNextStep(run)}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  number: {
    minWidth: 38,
    minHeight: 38,
    borderRadius: radius.full,
    alignItems: "center",
    justifyContent: "center"
  }
});
