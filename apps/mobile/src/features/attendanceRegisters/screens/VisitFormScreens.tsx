import {
  addCalendarDays,
  getIsoWeekday,
  visitInputSchema,
  visitScheduleSchema,
  workDateSchema
} from "@tradehall/shared";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormDateField, FormScreen, useSchemaForm } from "../../../components/form";
import { Card, SwitchRow, useFeedback } from "../../../components/ui";
import { useGoBack } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useGeneratedId } from "../../../services/appRuntime";
import { FormRateFields } from "../../bookings/components/FormRateFields";
import { useToday } from "../../business/useToday";
import { useWorkspace } from "../../business/workspace";
import { WeekdayField } from "../../hr/components/WeekdayField";
import { WorkTimeFields } from "../../hr/components/WorkTimeFields";
import { QueryScreen } from "../../settings/components/QueryScreen";
import { FormAttendeeFields, FormStaffField } from "../components/SessionFields";
import { useMoveVisit, useScheduleVisits, useSessionQuery, type Session } from "../sessionQueries";

const DEFAULT_SERIES_DAYS = 12 * 7;

export function NewVisitScreen({ route }: ScreenProps<"NewVisit">): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { showToast } = useFeedback();
  const { business, location } = useWorkspace();
  const today = useToday();
  const scheduleVisits = useScheduleVisits();
  const form = useSchemaForm(visitInputSchema, {
    id: useGeneratedId(),
    locationId: location.id,
    payerContactId: null,
    date: workDateSchema.safeParse(route.params?.date).data ?? today,
    startTime: "09:00",
    endTime: "10:00",
    endsNextDay: false,
    taxRate: business.defaultTaxRate,
    repeatUntil: null,
    weekdays: []
  });
  const { control } = form;
  const [date, repeatUntil] = useWatch({ control, name: ["date", "repeatUntil"] });

  function changeRepeat(isWeekly: boolean): void {
    form.setValue("weekdays", [getIsoWeekday(date)]);
    form.setValue("repeatUntil", isWeekly ? addCalendarDays(date, DEFAULT_SERIES_DAYS - 1) : null);
  }

  function leaveForm(): void {
    showToast(t("attendanceRegisters.visit.added"));
    goBack();
  }

  return (
    <FormScreen
      title={t("attendanceRegisters.visit.add")}
      form={form}
      submitLabel={t("attendanceRegisters.visit.submit")}
      onSubmit={values => scheduleVisits.mutateAsync(values).then(leaveForm)}
    >
      <Card>
        <FormAttendeeFields control={control} label={t("attendanceRegisters.visit.client")} />
        <FormStaffField control={control} kind="visit" />
      </Card>
      <Card>
        <WorkTimeFields control={control} />
        <SwitchRow
          label={t("attendanceRegisters.visit.repeat")}
          value={repeatUntil !== null}
          onChange={changeRepeat}
        />
        {repeatUntil && (
          <>
            <WeekdayField control={control} label={t("attendanceRegisters.weekdays")} />
            <FormDateField
              control={control}
              name="repeatUntil"
              label={t("attendanceRegisters.visit.until")}
              minDate={date}
            />
          </>
        )}
      </Card>
      <Card>
        <FormRateFields control={control} label={t("attendanceRegisters.visit.rate")} />
      </Card>
    </FormScreen>
  );
}

function MoveVisitForm({ title, session }: { title: string; session: Session }): ReactElement {
  const goBack = useGoBack();
  const moveVisit = useMoveVisit(session.id);
  const form = useSchemaForm(visitScheduleSchema, {
    ...session,
    endsNextDay: session.endTime <= session.startTime
  });
  return (
    <FormScreen
      title={title}
      subtitle={session.title}
      form={form}
      submitLabel={useTranslation().t("common.save")}
      onSubmit={values => moveVisit.mutateAsync(values).then(goBack)}
    >
      <Card>
        <FormStaffField control={form.control} kind="visit" />
        <WorkTimeFields control={form.control} />
      </Card>
    </FormScreen>
  );
}

export function MoveVisitScreen({ route }: ScreenProps<"MoveVisit">): ReactElement {
  const title = useTranslation().t("attendanceRegisters.visit.move");
  return (
    <QueryScreen title={title} query={useSessionQuery(route.params.sessionId)}>
      {session => <MoveVisitForm title={title} session={session} />}
    </QueryScreen>
  );
}
