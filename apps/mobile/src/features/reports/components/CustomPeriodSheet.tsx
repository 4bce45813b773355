import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Chips, DateField, Gutter, Sheet } from "../../../components/ui";
import { useWorkspace } from "../../business/workspace";
import { findPeriodError, getPresetPeriod, type Period } from "../periods";

const SHORTCUTS = ["thisMonth", "lastMonth", "lastQuarter", "lastYear"] as const;

interface PeriodFormProps {
  initialPeriod: Period;
  onSubmit(period: Period): void;
}

function PeriodForm({ initialPeriod, onSubmit }: PeriodFormProps): ReactElement {
  const { t } = useTranslation();
  const today = useWorkspace().toCalendarDay(new Date());
  const [period, setPeriod] = useState(initialPeriod);
  const error = findPeriodError(period);
  const selectedShortcut = SHORTCUTS.find(shortcut => {
    const { startDate, endDate } = getPresetPeriod(shortcut, today);
    return startDate === period.startDate && endDate === period.endDate;
  });
  return (
    <Gutter>
      <Chips
        layout="inline"
        options={SHORTCUTS.map(value => ({ value, label: t(`reports.periods.${value}`) }))}
        value={selectedShortcut}
        onChange={shortcut => shortcut && setPeriod(getPresetPeriod(shortcut, today))}
      />
      <DateField
        label={t("reports.custom.startDate")}
        value={period.startDate}
        onChange={startDate => setPeriod({ ...period, startDate })}
      />
      <DateField
        label={t("reports.custom.endDate")}
        value={period.endDate}
        error={error ? t(`reports.custom.${error}`) : undefined}
        onChange={endDate => setPeriod({ ...period, endDate })}
      />
      <Button
        label={t("reports.custom.submit")}
        isDisabled={error !== null}
        onPress={() => onSubmit(period)}
      />
    </Gutter>
  );
}

export function CustomPeriodSheet({
  onClose,
  ...formProps
}: PeriodFormProps & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t("reports.custom.title")} onClose={onClose}>
      <PeriodForm {...formProps} />
    </Sheet>
  );
}
