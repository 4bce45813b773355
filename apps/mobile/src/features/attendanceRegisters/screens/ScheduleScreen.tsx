import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  ActionSheet,
  Divider,
  EmptyState,
  IconButton,
  PagedList,
  Screen
} from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { useToday } from "../../business/useToday";
import { useWorkspace } from "../../business/workspace";
import { DayStrip } from "../components/DayStrip";
import { SessionRow } from "../components/SessionRow";
import { SESSION_ICON_STYLES, useSessionTerms } from "../sessionDisplay";
import { useSessionListQuery } from "../sessionQueries";

export function ScheduleScreen({ navigation }: ScreenProps<"Schedule">): ReactElement {
  const { t } = useTranslation();
  const terms = useSessionTerms();
  const canManage = useWorkspace().hasPermission("attendanceRegisters.manage");
  const [date, setDate] = useState(useToday());
  const [isAdding, setIsAdding] = useState(false);
  const query = useSessionListQuery(date);
  const visitAction = {
    ...SESSION_ICON_STYLES.visit,
    label: t("attendanceRegisters.visit.add"),
    onPress: () => navigation.navigate("NewVisit", { date })
  };
  const classAction = {
    ...SESSION_ICON_STYLES.lesson,
    label: t("attendanceRegisters.class.add"),
    onPress: () => navigation.navigate("NewClass")
  };
  const { label, onPress } = terms === "visit" ? visitAction : classAction;

  return (
    <Screen
      title={t(`attendanceRegisters.terms.${terms}.schedule`)}
      actions={
        canManage && (
          <IconButton
            icon="plus"
            label={t("attendanceRegisters.add")}
            requiresConnection
            onPress={() => setIsAdding(true)}
          />
        )
      }
    >
      <DayStrip value={date} onChange={setDate} />
      <Divider />
      <PagedList
        query={query}
        renderItem={session => <SessionRow session={session} />}
        emptyState={
          <EmptyState
            icon="calendar-blank-outline"
            title={t(`attendanceRegisters.terms.${terms}.empty`)}
            message={t(
              canManage ? "attendanceRegisters.emptyDay" : "attendanceRegisters.emptyOwnDay"
            )}
            action={canManage && { label, onPress, requiresConnection: true }}
          />
        }
      />
      {isAdding && (
        <ActionSheet
          title={t("attendanceRegisters.add")}
          actions={terms === "visit" ? [visitAction, classAction] : [classAction, visitAction]}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
}

export function OverdueSessionsScreen(): ReactElement {
  const { t } = useTranslation();
  const terms = useSessionTerms();
  return (
    <Screen title={t(`attendanceRegisters.terms.${terms}.overdue`)}>
      <PagedList
        query={useSessionListQuery()}
        renderItem={session => <SessionRow session={session} showsDate />}
        emptyState={
          <EmptyState
            icon="check-circle-outline"
            title={t("attendanceRegisters.noOverdueTitle")}
            message={t("attendanceRegisters.noOverdueMessage")}
          />
        }
      />
    </Screen>
  );
}
