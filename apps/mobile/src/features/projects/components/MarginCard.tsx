import Big from "big.js";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Card,
  Column,
  Divider,
  ProgressBar,
  SplitRow,
  StatusBadge,
  Text,
  ValueRow
} from "../../../components/ui";
import { useWorkspace } from "../../business/workspace";
import { useHoursFormatter } from "../projectDisplay";
import type { ProjectFinances } from "../queries";

function BudgetBar({ budget, totalCost }: { budget: string; totalCost: string }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useWorkspace();
  const remainder = new Big(budget).minus(totalCost);
  const fraction = remainder.gt(0) ? new Big(totalCost).div(budget).toNumber() : 1;
  return (
    <Column gap="sm">
      <ValueRow label={t("projects.fields.budget")} value={formatMoney(budget)} />
      <ProgressBar fraction={fraction} label={t("projects.finances.budgetUsed")} />
      <Text variant="secondary" tone={remainder.lt(0) ? "red" : undefined}>
        {t(remainder.lt(0) ? "projects.finances.overBudget" : "projects.finances.budgetLeft", {
          amount: formatMoney(remainder.abs())
        })}
      </Text>
    </Column>
  );
}

export function MarginCard({ finances }: { finances: ProjectFinances }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useWorkspace();
  const formatHours = useHoursFormatter();
  const isLoss = new Big(finances.margin).lt(0);
  return (
    <Card>
      <SplitRow
        role="group"
        aria-label={t("projects.finances.margin")}
        trailing={
          finances.marginPct && (
            <StatusBadge
              label={formatPercent(new Big(finances.marginPct).div(100))}
              tone={isLoss ? "red" : "green"}
            />
          )
        }
      >
        <Text variant="secondary">{t("projects.finances.margin")}</Text>
        <Text variant="amount" tone={isLoss ? "red" : undefined}>
          {formatMoney(finances.margin)}
        </Text>
      </SplitRow>
      <Column gap="sm">
        <ValueRow label={t("projects.finances.revenue")} value={formatMoney(finances.revenue)} />
        <ValueRow label={t("projects.finances.bills")} value={formatMoney(finances.billCost)} />
        <ValueRow
          label={t("projects.finances.expenses")}
          value={formatMoney(finances.expenseCost)}
        />
        <ValueRow
          label={t("projects.finances.timeCost", { hours: formatHours(finances.loggedHours) })}
          value={
            finances.costRate === null
              ? t("projects.finances.noCostRate")
              : formatMoney(finances.timeCost)
          }
        />
        <Text variant="secondary">{t("projects.finances.exclusions")}</Text>
        {new Big(finances.draftAmount).gt(0) && (
          <Text variant="secondary">
            {t("projects.finances.drafts", { amount: formatMoney(finances.draftAmount) })}
          </Text>
        )}
      </Column>
      {finances.budget !== null && (
        <>
          <Divider />
          <BudgetBar budget={finances.budget} totalCost={finances.totalCost} />
        </>
      )}
    </Card>
  );
}
