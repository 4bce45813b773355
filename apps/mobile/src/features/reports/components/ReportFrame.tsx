import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionSheet, Chips, IconButton, Screen } from "../../../components/ui";
import { useWorkspace } from "../../business/workspace";
import { useReportFilter } from "../reportFilter";
import { CustomPeriodSheet } from "./CustomPeriodSheet";

const PERIOD_CHOICES = ["last7Days", "last30Days", "thisYear", "custom"] as const;

interface ReportFrameProps {
  title: string;
  onExport(): void;
  children: ReactNode;
}

/** A report's screen, with the choice of period and location and the export button. */
export function ReportFrame({ title, onExport, children }: ReportFrameProps): ReactElement {
  const { t } = useTranslation();
  const { locations } = useWorkspace().member;
  const { selection, period, locationId, locationName, setFilter } = useReportFilter();
  const [openSheet, setOpenSheet] = useState<"period" | "location" | null>(null);
  const locationChoices = [{ id: undefined, name: t("reports.allLocations") }, ...locations];

  return (
    <Screen
      title={title}
      subtitle={locationName ?? t("reports.allLocations")}
      isGrouped
      actions={
        <>
          {locations.length > 1 && (
            <IconButton
              icon="map-marker-outline"
              label={t("reports.chooseLocation")}
              onPress={() => setOpenSheet("location")}
            />
          )}
          <IconButton
            icon="tray-arrow-down"
            label={t("reports.export")}
            requiresConnection
            onPress={onExport}
          />
        </>
      }
    >
      <Chips<(typeof PERIOD_CHOICES)[number] | typeof selection>
        isOnGroupedBackground
        options={PERIOD_CHOICES.map(value => ({ value, label: t(`reports.periods.${value}`) }))}
        value={typeof selection === "string" ? selection : "custom"}
        onChange={value =>
          value === "custom" ? setOpenSheet("period") : setFilter({ selection: value })
        }
      />
      {children}
      {openSheet === "period" && (
        <CustomPeriodSheet
          initialPeriod={period}
          onClose={() => setOpenSheet(null)}
          onSubmit={customPeriod => {
            setFilter({ selection: customPeriod });
            setOpenSheet(null);
          }}
        />
      )}
      {openSheet === "location" && (
        <ActionSheet
          title={t("reports.chooseLocation")}
          onClose={() => setOpenSheet(null)}
          actions={locationChoices.map(({ id, name }) => ({
            label: name,
            icon: id === locationId ? "check" : "map-marker-outline",
            onPress: () => setFilter({ locationId: id })
          }))}
        />
      )}
    </Screen>
  );
}
