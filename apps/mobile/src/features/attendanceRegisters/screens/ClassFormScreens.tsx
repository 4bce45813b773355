import {
  addCalendarDays,
  classInputSchema,
  getIsoWeekday,
  type ClassInput
} from "@tradehall/shared";
import type { ReactElement } from "react";
import type { DefaultValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  FormDateField,
  FormDecimalField,
  FormScreen,
  FormSwitch,
  FormTextField,
  FormTimeField,
  useSchemaForm
} from "../../../components/form";
import { Card, Column, Row, Section } from "../../../components/ui";
import { useGoBack } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useGeneratedId } from "../../../services/appRuntime";
import { FormRateFields } from "../../bookings/components/FormRateFields";
import { useToday } from "../../business/useToday";
import { useWorkspace } from "../../business/workspace";
import { WeekdayField } from "../../hr/components/WeekdayField";
import { QueryScreen } from "../../settings/components/QueryScreen";
import { useClassQuery, useSaveClass } from "../classQueries";
import { FormStaffField } from "../components/SessionFields";

const DEFAULT_TERM_DAYS = 12 * 7;

interface ClassFormProps {
  title: string;
  classId: string;
  defaultValues: DefaultValues<ClassInput>;
  onSaved(): void;
}

function ClassForm({ title, classId, defaultValues, onSaved }: ClassFormProps): ReactElement {
  const { t } = useTranslation();
  const saveClass = useSaveClass(classId);
  const form = useSchemaForm(classInputSchema, defaultValues);
  const { control } = form;
  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={t("common.save")}
      onSubmit={values => saveClass.mutateAsync(values).then(onSaved)}
    >
      <Card>
        <FormTextField control={control} name="name" label={t("attendanceRegisters.class.name")} />
        <FormStaffField control={control} kind="lesson" />
        <FormDecimalField
          control={control}
          name="capacity"
          label={t("attendanceRegisters.class.capacity")}
          inputMode="numeric"
        />
      </Card>
      <Section title={t("attendanceRegisters.terms.lesson.schedule")}>
        <Card>
          <WeekdayField control={control} label={t("attendanceRegisters.weekdays")} />
          <Row gap="md" align="flex-start">
            <Column isFlexible>
              <FormTimeField control={control} name="startTime" label={t("hr.fields.start")} />
            </Column>
            <Column isFlexible>
              <FormTimeField control={control} name="endTime" label={t("hr.fields.end")} />
            </Column>
          </Row>
          <FormDateField
            control={control}
            name="startDate"
            label={t("attendanceRegisters.class.termStart")}
          />
          <FormDateField
            control={control}
            name="endDate"
            label={t("attendanceRegisters.class.termEnd")}
            hint={t("attendanceRegisters.class.termHint")}
          />
        </Card>
      </Section>
      <Section title={t("attendanceRegisters.terms.lesson.fees")}>
        <Card>
          <FormRateFields control={control} label={t("attendanceRegisters.class.rate")} />
          <FormSwitch
            control={control}
            name="chargesAbsences"
            label={t("attendanceRegisters.class.chargesAbsences")}
            hint={t("attendanceRegisters.class.chargesAbsencesHint")}
          />
        </Card>
      </Section>
    </FormScreen>
  );
}

export function NewClassScreen({ navigation }: ScreenProps<"NewClass">): ReactElement {
  const { business, location, member } = useWorkspace();
  const classId = useGeneratedId();
  const today = useToday();
  return (
    <ClassForm
      title={useTranslation().t("attendanceRegisters.class.add")}
      classId={classId}
      defaultValues={{
        locationId: location.id,
        name: "",
        membershipId: member.membershipId,
        capacity: "10",
        taxRate: business.defaultTaxRate,
        chargesAbsences: false,
        weekdays: [getIsoWeekday(today)],
        startTime: "16:00",
        endTime: "17:00",
        startDate: today,
        endDate: addCalendarDays(today, DEFAULT_TERM_DAYS - 1)
      }}
      onSaved={() => navigation.replace("Class", { classId })}
    />
  );
}

export function EditClassScreen({ route }: ScreenProps<"EditClass">): ReactElement {
  const title = useTranslation().t("attendanceRegisters.class.edit");
  const goBack = useGoBack();
  return (
    <QueryScreen title={title} query={useClassQuery(route.params.classId)}>
      {detail => (
        <ClassForm title={title} classId={detail.id} defaultValues={detail} onSaved={goBack} />
      )}
    </QueryScreen>
  );
}
