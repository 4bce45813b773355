import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RowGroup } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { SettingsRow } from "../../settings/components/SettingsRow";
import { SCHEDULE_ICON_STYLE } from "../scheduleDisplay";

/** Leads from a project to its stages. */
export function ProjectBillingLink({ projectId }: { projectId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <RowGroup>
      <SettingsRow
        {...SCHEDULE_ICON_STYLE}
        title={t("progressBilling.title")}
        subtitle={t("progressBilling.projectLinkHint")}
        onPress={() => navigation.navigate("BillingSchedule", { projectId }, { pop: true })}
      />
    </RowGroup>
  );
}
