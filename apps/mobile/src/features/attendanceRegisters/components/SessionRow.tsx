import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconTile, ListRow, StatusBadge } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { joinDetails } from "../../documents/documentDisplay";
import { DayTile } from "../../hr/components/DayTile";
import { useHrFormatters } from "../../hr/useHrFormatters";
import { SESSION_ICON_STYLES, SESSION_STATUS_TONES } from "../sessionDisplay";
import type { SessionSummary } from "../sessionQueries";

export function SessionBadge({
  session: { kind, status }
}: {
  session: SessionSummary;
}): ReactElement {
  const label = useTranslation().t(`attendanceRegisters.statuses.${kind}.${status}`);
  return <StatusBadge label={label} tone={SESSION_STATUS_TONES[status]} />;
}

export function SessionRow({
  session,
  showsDate
}: {
  session: SessionSummary;
  showsDate?: boolean;
}): ReactElement {
  const navigation = useStackNavigation();
  const { formatTimes, formatShortDay } = useHrFormatters();
  const iconStyle = SESSION_ICON_STYLES[session.kind];
  return (
    <ListRow
      title={session.title}
      subtitle={joinDetails([
        showsDate && formatShortDay(session.date),
        formatTimes(session),
        !showsDate && session.memberName
      ])}
      leading={
        showsDate ? (
          <DayTile date={session.date} tone={iconStyle.tone} />
        ) : (
          <IconTile {...iconStyle} size={44} />
        )
      }
      trailing={<SessionBadge session={session} />}
      onPress={() => navigation.push("Session", { sessionId: session.id })}
    />
  );
}
