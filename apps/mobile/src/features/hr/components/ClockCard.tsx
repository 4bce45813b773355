import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner, Card, Column, IconTile, Row, SplitRow, Text } from "../../../components/ui";
import { useAppRuntime } from "../../../services/appRuntime";
import { useWorkspace } from "../../business/workspace";
import type { AttendanceRecord } from "../attendanceQueries";
import { useHrFormatters } from "../useHrFormatters";
import { AttendanceBadge } from "./AttendanceBadge";

const TICK_INTERVAL_MS = 10_000;

function useNow(): Date {
  const { clock } = useAppRuntime();
  const [now, setNow] = useState(() => clock.getNow());
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.getNow()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock]);
  return now;
}

export function ClockCard({ record }: { record: AttendanceRecord | null }): ReactElement {
  const { t } = useTranslation();
  const { formatTime, formatDateTime, toCalendarDay } = useWorkspace();
  const { formatMinutes, formatShortDay } = useHrFormatters();
  const now = useNow();

  if (record?.status !== "open") {
    return (
      <Card>
        <Row gap="lg">
          <IconTile icon="clock-outline" tone="amber" size={52} />
          <Column isFlexible>
            <Text variant="secondary">
              {t("hr.clock.clockedOut", { day: formatShortDay(toCalendarDay(now)) })}
            </Text>
            <Text variant="amount">{formatTime(now)}</Text>
          </Column>
        </Row>
        {record && (
          <Banner message={t("hr.clock.forgotten", { time: formatDateTime(record.startsAt) })} />
        )}
        <Text variant="secondary">{t("hr.clock.positionHint")}</Text>
      </Card>
    );
  }
  const { startsAt, breakStartedAt, breakMinutes, locationName } = record;
  const workedMinutes = differenceInMinutes(breakStartedAt ?? now, startsAt) - breakMinutes;
  return (
    <Card>
      <Column gap="xs">
        <SplitRow trailing={<AttendanceBadge record={record} />}>
          <Text variant="secondary">
            {t("hr.clock.since", { time: formatTime(startsAt), location: locationName })}
          </Text>
        </SplitRow>
        <Text variant="amount">{formatMinutes(Math.max(workedMinutes, 0))}</Text>
        <Text variant="secondary">
          {breakStartedAt
            ? t("hr.clock.breakSince", { time: formatTime(breakStartedAt) })
            : t(breakMinutes > 0 ? "hr.clock.breakTaken" : "hr.clock.noBreak", {
                duration: formatMinutes(breakMinutes)
              })}
        </Text>
      </Column>
    </Card>
  );
}
