import { MAX_UNREVIEWED_HOURS } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Banner,
  Button,
  Card,
  Column,
  Divider,
  QueryContent,
  Screen,
  ScreenFooter,
  ScrollContent,
  Section,
  SplitRow,
  Text,
  ValueRow
} from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { useWorkspace } from "../../business/workspace";
import { useConfirmedAction } from "../../settings/useConfirmedAction";
import {
  useAttendanceRecordQuery,
  useRemoveAttendance,
  type AttendanceDetail
} from "../attendanceQueries";
import { AttendanceBadge } from "../components/AttendanceBadge";
import { useHrFormatters } from "../useHrFormatters";

function RecordCard({ record }: { record: AttendanceDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatDateTime } = useWorkspace();
  const { formatMinutes, formatTimes } = useHrFormatters();
  const { latitude, longitude, startsAt, endsAt } = record;
  const hasPosition = latitude !== null && longitude !== null;
  return (
    <Card>
      <Column gap="xs">
        <SplitRow trailing={<AttendanceBadge record={record} />}>
          <Text variant="secondary">{formatDay(record.date)}</Text>
        </SplitRow>
        <Text variant="amount">
          {record.status === "closed" ? formatMinutes(record.workedMinutes) : formatTimes(record)}
        </Text>
      </Column>
      <Divider />
      <ValueRow label={t("hr.attendance.clockedIn")} value={formatDateTime(startsAt)} />
      <ValueRow
        label={t("hr.attendance.clockedOut")}
        value={endsAt ? formatDateTime(endsAt) : t("hr.attendance.notRecorded")}
      />
      <ValueRow label={t("hr.attendance.break")} value={formatMinutes(record.breakMinutes)} />
      <ValueRow label={t("hr.fields.location")} value={record.locationName} />
      <ValueRow
        label={t("hr.attendance.position")}
        value={
          hasPosition
            ? `${latitude.toFixed(4)}, ${longitude.toFixed(4)}`
            : t("hr.attendance.notShared")
        }
      />
    </Card>
  );
}

function CorrectionCard({
  correction
}: {
  correction: AttendanceDetail["corrections"][number];
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useWorkspace();
  const { formatMinutes, formatTimes } = useHrFormatters();
  const { kind, editorName, reason, createdAt, previousStartsAt, previousEndsAt } = correction;
  return (
    <Card>
      <Column gap="xs">
        <Text variant="rowTitle">
          {t(`hr.attendance.corrections.${kind}`, { name: editorName })}
        </Text>
        {reason ? <Text>{reason}</Text> : null}
        {previousStartsAt && (
          <Text variant="secondary">
            {t("hr.attendance.previous", {
              date: formatDate(previousStartsAt),
              times: formatTimes({ startsAt: previousStartsAt, endsAt: previousEndsAt }),
              duration: formatMinutes(correction.previousBreakMinutes ?? 0)
            })}
          </Text>
        )}
        <Text variant="secondary">{formatDateTime(createdAt)}</Text>
      </Column>
    </Card>
  );
}

export function AttendanceRecordScreen({
  navigation,
  route
}: ScreenProps<"AttendanceRecord">): ReactElement {
  const { t } = useTranslation();
  const { recordId } = route.params;
  const { hasPermission, formatDay } = useWorkspace();
  const query = useAttendanceRecordQuery(recordId);
  const removeAttendance = useRemoveAttendance(recordId);
  const runConfirmedAction = useConfirmedAction();
  const canCorrect = hasPermission("hr.manage") && !query.data?.isLocked;

  function confirmRemoval({ name, date }: AttendanceDetail): Promise<void> {
    return runConfirmedAction({
      title: t("hr.attendance.removeTitle", { name, date: formatDay(date) }),
      message: t("hr.attendance.removeMessage"),
      confirmLabel: t("hr.attendance.removeConfirm"),
      run: () => removeAttendance.mutateAsync()
    });
  }

  return (
    <Screen title={t("hr.attendance.title")} subtitle={query.data?.name} isGrouped>
      <QueryContent query={query}>
        {record => (
          <>
            <ScrollContent onRefresh={query.refetch}>
              {record.status === "flagged" && (
                <Banner message={t("hr.attendance.flagged", { limit: MAX_UNREVIEWED_HOURS })} />
              )}
              {record.isLocked && (
                <Banner tone="blue" icon="lock-outline" message={t("errors.HOURS_LOCKED")} />
              )}
              <RecordCard record={record} />
              {record.corrections.length > 0 && (
                <Section title={t("hr.attendance.history")}>
                  {record.corrections.map(correction => (
                    <CorrectionCard key={correction.id} correction={correction} />
                  ))}
                </Section>
              )}
              {canCorrect && record.status !== "removed" && (
                <Button
                  label={t("hr.attendance.remove")}
                  variant="danger"
                  isLoading={removeAttendance.isPending}
                  requiresConnection
                  onPress={() => confirmRemoval(record)}
                />
              )}
            </ScrollContent>
            {canCorrect && (
              <ScreenFooter>
                <Button
                  label={t("hr.attendance.correct")}
                  requiresConnection
                  onPress={() => navigation.navigate("CorrectAttendance", { recordId })}
                />
              </ScreenFooter>
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
