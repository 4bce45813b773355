import { getWeekRange, rotaShiftInputSchema, type RotaShiftInput } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormScreen, FormSelect, FormTextField, useSchemaForm } from "../../../components/form";
import { Avatar, Banner, Button, Card } from "../../../components/ui";
import { useGoBack } from "../../../navigation/hooks";
import { NotFoundScreen } from "../../../navigation/NotFoundScreen";
import type { ScreenProps } from "../../../navigation/types";
import { useGeneratedId } from "../../../services/appRuntime";
import { useWorkspace } from "../../business/workspace";
import { QueryScreen } from "../../settings/components/QueryScreen";
import { useConfirmedAction } from "../../settings/useConfirmedAction";
import { WorkTimeFields } from "../components/WorkTimeFields";
import {
  useRemoveRotaShift,
  useRotaQuery,
  useSaveRotaShift,
  type Rota,
  type RotaShift
} from "../rotaQueries";
import { getDayState } from "../rotaRules";
import { useHrFormatters } from "../useHrFormatters";
import { useLinkedDate } from "../useLinkedDate";

interface ShiftFormProps {
  title: string;
  rota: Rota;
  shift: RotaShift | undefined;
  slot: Pick<RotaShiftInput, "locationId" | "date"> & { membershipId?: string };
}

function ShiftForm({ title, rota, shift, slot }: ShiftFormProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { locations } = useWorkspace().member;
  const { formatShortDay } = useHrFormatters();
  const runConfirmedAction = useConfirmedAction();
  const generatedId = useGeneratedId();
  const shiftId = shift?.id ?? generatedId;
  const saveShift = useSaveRotaShift(shiftId);
  const removeShift = useRemoveRotaShift(shiftId);
  // A member's shifts tend to repeat, so a new one starts from their latest of the week.
  const {
    startTime = "09:00",
    endTime = "17:00",
    endsNextDay = false
  } = rota.shifts.filter(other => other.membershipId === slot.membershipId).at(-1) ?? {};
  const form = useSchemaForm(
    rotaShiftInputSchema,
    shift ?? { ...slot, startTime, endTime, endsNextDay, note: "" }
  );
  const { control } = form;
  const [membershipId, date] = useWatch({ control, name: ["membershipId", "date"] });
  const dayState = getDayState(rota, membershipId, date);

  function confirmRemoval(): Promise<void> {
    return runConfirmedAction({
      title: t("hr.rota.removeTitle", { date: formatShortDay(slot.date) }),
      message: t(shift?.isPublished ? "hr.rota.publishedHint" : "hr.rota.draftHint"),
      confirmLabel: t("hr.rota.removeConfirm"),
      async run() {
        await removeShift.mutateAsync();
        goBack();
      }
    });
  }

  return (
    <FormScreen
      title={title}
      subtitle={locations.find(({ id }) => id === slot.locationId)?.name}
      form={form}
      submitLabel={t("hr.rota.save")}
      onSubmit={values => saveShift.mutateAsync(values).then(goBack)}
    >
      {shift?.isPublished && (
        <Banner tone="blue" icon="bell-outline" message={t("hr.rota.publishedHint")} />
      )}
      {dayState !== "free" && <Banner tone="amber" message={t(`hr.rota.warnings.${dayState}`)} />}
      <Card>
        <FormSelect
          control={control}
          name="membershipId"
          label={t("hr.fields.member")}
          options={rota.members.map(member => ({
            value: member.membershipId,
            label: member.name,
            leading: <Avatar name={member.name} url={member.avatarUrl} size={28} />
          }))}
        />
        <WorkTimeFields control={control} />
        <FormTextField
          control={control}
          name="note"
          label={t("hr.fields.note")}
          placeholder={t("hr.rota.notePlaceholder")}
          isOptional
        />
      </Card>
      {shift && (
        <Button
          label={t("hr.rota.remove")}
          variant="danger"
          isLoading={removeShift.isPending}
          requiresConnection
          onPress={confirmRemoval}
        />
      )}
    </FormScreen>
  );
}

export function RotaShiftScreen({ route }: ScreenProps<"RotaShift">): ReactElement {
  const { t } = useTranslation();
  const { locationId, membershipId, shiftId } = route.params;
  const date = useLinkedDate(route.params.date);
  const title = t(shiftId ? "hr.rota.edit" : "hr.rota.add");
  const query = useRotaQuery({ locationId, date: getWeekRange(date).startDate });
  return (
    <QueryScreen title={title} query={query}>
      {rota => {
        const shift = rota.shifts.find(({ id }) => id === shiftId);
        if (shiftId && !shift) return <NotFoundScreen />;
        return (
          <ShiftForm
            title={title}
            rota={rota}
            shift={shift}
            slot={{ locationId, date, membershipId }}
          />
        );
      }}
    </QueryScreen>
  );
}
