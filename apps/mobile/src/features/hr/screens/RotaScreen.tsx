import { getWeekRange } from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  Chips,
  IconButton,
  ListSkeleton,
  QueryContent,
  Screen,
  ScreenFooter,
  useFeedback
} from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { getOpenLocations, useWorkspace } from "../../business/workspace";
import { useConfirmedAction } from "../../settings/useConfirmedAction";
import { RotaGrid } from "../components/RotaGrid";
import { WeekSwitcher } from "../components/WeekSwitcher";
import { useCopyPreviousWeek, usePublishRota, useRotaQuery } from "../rotaQueries";
import { sumShiftMinutes } from "../rotaRules";
import { useHrFormatters } from "../useHrFormatters";
import { useToday } from "../../business/useToday";

export function RotaScreen({ navigation }: ScreenProps<"Rota">): ReactElement {
  const { t } = useTranslation();
  const { member, location } = useWorkspace();
  const { formatPeriod } = useHrFormatters();
  const { showToast } = useFeedback();
  const runConfirmedAction = useConfirmedAction();
  const [date, setDate] = useState(useToday());
  const [locationId, setLocationId] = useState(location.id);
  const week = { locationId, date: getWeekRange(date).startDate };
  const query = useRotaQuery(week);
  const copyPreviousWeek = useCopyPreviousWeek();
  const publishRota = usePublishRota();
  const locations = getOpenLocations(member);
  const shifts = query.data?.shifts;
  const draftCount = shifts?.filter(shift => !shift.isPublished).length ?? 0;
  const period = formatPeriod(getWeekRange(date));

  async function copyShifts(): Promise<void> {
    const { copiedCount, skippedCount } = await copyPreviousWeek.mutateAsync(week);
    const sentences = [
      t("hr.rota.copied", { count: copiedCount }),
      skippedCount > 0 && t("hr.rota.skipped", { count: skippedCount })
    ];
    showToast(
      copiedCount + skippedCount === 0
        ? t("hr.rota.nothingToCopy")
        : sentences.filter(Boolean).join(" ")
    );
  }

  function confirmPublication(): Promise<void> {
    return runConfirmedAction({
      title: t("hr.rota.publishTitle", { period }),
      message: t("hr.rota.publishMessage"),
      confirmLabel: t("hr.rota.publishConfirm"),
      isDestructive: false,
      run: () => publishRota.mutateAsync(week)
    });
  }

  const copyAction = {
    label: t("hr.rota.copy"),
    requiresConnection: true,
    onPress: () =>
      runConfirmedAction({
        title: t("hr.rota.copyTitle", { period }),
        message: t("hr.rota.copyMessage"),
        confirmLabel: t("hr.rota.copyConfirm"),
        isDestructive: false,
        run: copyShifts
      })
  };

  return (
    <Screen
      title={t("hr.rota.title")}
      subtitle={locations.length > 1 ? undefined : location.name}
      actions={
        <>
          {Boolean(shifts?.length) && <IconButton icon="content-copy" {...copyAction} />}
          <IconButton
            icon="plus"
            label={t("hr.rota.add")}
            requiresConnection
            onPress={() => navigation.navigate("RotaShift", { locationId, date })}
          />
        </>
      }
    >
      {locations.length > 1 && (
        <Chips
          value={locationId}
          onChange={setLocationId}
          options={locations.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      <WeekSwitcher
        date={date}
        totalMinutes={shifts && sumShiftMinutes(shifts)}
        onChange={setDate}
      />
      <QueryContent query={query} skeleton={<ListSkeleton />}>
        {rota => <RotaGrid rota={rota} week={week} onRefresh={query.refetch} />}
      </QueryContent>
      {shifts?.length === 0 && (
        <ScreenFooter>
          <Button
            variant="tonal"
            icon="content-copy"
            isLoading={copyPreviousWeek.isPending}
            {...copyAction}
          />
        </ScreenFooter>
      )}
      {draftCount > 0 && (
        <ScreenFooter>
          <Button
            label={t("hr.rota.publish", { count: draftCount })}
            isLoading={publishRota.isPending}
            requiresConnection
            onPress={confirmPublication}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}
