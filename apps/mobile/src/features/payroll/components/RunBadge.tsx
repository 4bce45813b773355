import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StatusBadge } from "../../../components/ui";
import type { PayrollRun } from "../queries";

const TONES = { draft: "violet", final: "blue", paid: "green" } as const;

export function RunBadge({ status }: Pick<PayrollRun, "status">): ReactElement {
  const { t } = useTranslation();
  return <StatusBadge label={t(`payroll.statuses.${status}`)} tone={TONES[status]} />;
}
