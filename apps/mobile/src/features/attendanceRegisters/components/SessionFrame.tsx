import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  ActionSheet,
  Card,
  Column,
  IconButton,
  Screen,
  ScreenFooter,
  ScrollContent,
  SplitRow,
  Text,
  ValueRow,
  type SheetAction
} from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { useToday } from "../../business/useToday";
import { useWorkspace } from "../../business/workspace";
import { useHrFormatters } from "../../hr/useHrFormatters";
import { useConfirmedAction } from "../../settings/useConfirmedAction";
import { useCancelSession, useSessionQuery, type Session } from "../sessionQueries";
import { SessionBadge } from "./SessionRow";

/** Returns whether the member may mark or check in now. */
export function useCanRecord({ membershipId, date, status }: Session): boolean {
  const { member, hasPermission } = useWorkspace();
  const isDue = date <= useToday() && status !== "cancelled";
  return (
    isDue && (membershipId === member.membershipId || hasPermission("attendanceRegisters.manage"))
  );
}

function useSessionActions(session: Session): SheetAction[] {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const runConfirmed = useConfirmedAction();
  const { formatDay, hasPermission } = useWorkspace();
  const { id: sessionId, kind, status, classId } = session;
  const cancelSession = useCancelSession(sessionId);
  if (!hasPermission("attendanceRegisters.manage")) return [];
  const isCancellable = status === "scheduled" || (kind === "visit" && status === "started");

  function createCancelAction(scope: "lesson" | "visit" | "series"): SheetAction {
    const label = t(`attendanceRegisters.cancel.${scope}.label`);
    const values = { name: session.title, date: formatDay(session.date) };
    return {
      label,
      icon: "calendar-remove-outline",
      tone: "red",
      requiresConnection: true,
      onPress: () =>
        void runConfirmed({
          title: t(`attendanceRegisters.cancel.${scope}.title`, values),
          message: t("attendanceRegisters.cancel.message"),
          confirmLabel: label,
          cancelLabel: t("bookings.keep"),
          run: () => cancelSession.mutateAsync({ includesLater: scope === "series" })
        })
    };
  }

  const actions: (SheetAction | false)[] = [
    classId !== null && {
      label: t("attendanceRegisters.class.open"),
      icon: "school-outline",
      onPress: () => navigation.push("Class", { classId })
    },
    kind === "visit" &&
      status === "scheduled" && {
        label: t("attendanceRegisters.visit.move"),
        icon: "calendar-edit-outline",
        requiresConnection: true,
        onPress: () => navigation.navigate("MoveVisit", { sessionId })
      },
    isCancellable && createCancelAction(kind),
    isCancellable && session.hasLaterVisits && createCancelAction("series")
  ];
  return actions.filter(action => action !== false);
}

interface SessionFrameProps {
  session: Session;
  /** The main action. */
  footer: ReactNode;
  children: ReactNode;
}

/** The header, summary and menu that a lesson and a visit share. */
export function SessionFrame({ session, footer, children }: SessionFrameProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useWorkspace();
  const { formatShortDay, formatTimes } = useHrFormatters();
  const { refetch } = useSessionQuery(session.id);
  const actions = useSessionActions(session);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { kind, checkedInAt, checkedOutAt } = session;
  return (
    <Screen
      title={session.title}
      subtitle={t(`calendar.kinds.${kind}`)}
      isGrouped
      actions={
        actions.length > 0 && (
          <IconButton
            icon="dots-vertical"
            label={t("attendanceRegisters.more")}
            onPress={() => setIsMenuOpen(true)}
          />
        )
      }
    >
      <ScrollContent onRefresh={refetch}>
        <Card>
          <Column gap="xs">
            <SplitRow trailing={<SessionBadge session={session} />}>
              <Text variant="secondary">{formatShortDay(session.date)}</Text>
            </SplitRow>
            <Text variant="tabTitle">{formatTimes(session)}</Text>
          </Column>
          <Column gap="sm">
            <ValueRow label={t(`attendanceRegisters.staff.${kind}`)} value={session.memberName} />
            {checkedInAt && (
              <ValueRow
                label={t("attendanceRegisters.visit.checkedIn")}
                value={formatTime(checkedInAt)}
              />
            )}
            {checkedOutAt && (
              <ValueRow
                label={t("attendanceRegisters.visit.checkedOut")}
                value={formatTime(checkedOutAt)}
              />
            )}
          </Column>
        </Card>
        {children}
      </ScrollContent>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
      {isMenuOpen && (
        <ActionSheet title={session.title} actions={actions} onClose={() => setIsMenuOpen(false)} />
      )}
    </Screen>
  );
}
