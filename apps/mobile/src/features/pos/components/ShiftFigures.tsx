import { sumDecimals } from "@tradehall/shared";
import Big from "big.js";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Card,
  Divider,
  IconTile,
  ListRow,
  RowGroup,
  Section,
  Text,
  ValueRow
} from "../../../components/ui";
import { useWorkspace } from "../../business/workspace";
import { METHOD_STYLES } from "../payment";
import type { ShiftReport } from "../shiftQueries";

function DrawerCard({ report }: { report: ShiftReport }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useWorkspace();
  const cash = report.methodTotals.find(totals => totals.method === "cash");
  const movedAmounts = report.cashMovements.map(movement => new Big(movement.amount));
  const adjustments = [
    { label: t("pos.shifts.cashRefunds"), amount: new Big(cash?.refundsTotal ?? 0).neg() },
    {
      label: t("pos.shifts.cashIn"),
      amount: sumDecimals(movedAmounts.filter(amount => amount.gt(0)))
    },
    {
      label: t("pos.shifts.cashOut"),
      amount: sumDecimals(movedAmounts.filter(amount => amount.lt(0)))
    }
  ].filter(({ amount }) => !amount.eq(0));
  return (
    <Card>
      <ValueRow label={t("pos.shifts.float")} value={formatMoney(report.openFloat)} />
      <ValueRow label={t("pos.shifts.cashSales")} value={formatMoney(cash?.salesTotal ?? 0)} />
      {adjustments.map(({ label, amount }) => (
        <ValueRow key={label} label={label} value={formatMoney(amount)} />
      ))}
      <Divider />
      <ValueRow
        label={t("pos.shifts.expected")}
        value={formatMoney(report.expectedCash)}
        isStrong
      />
      {report.countedCash !== null && report.cashDifference !== null && (
        <>
          <ValueRow label={t("pos.shifts.counted")} value={formatMoney(report.countedCash)} />
          <ValueRow
            label={t("pos.shifts.difference")}
            value={formatMoney(report.cashDifference)}
            isStrong
          />
        </>
      )}
    </Card>
  );
}

export function ShiftFigures({ report }: { report: ShiftReport }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatTime } = useWorkspace();
  return (
    <>
      <Section title={t("pos.shifts.drawer")}>
        <DrawerCard report={report} />
      </Section>
      <Section title={t("pos.shifts.byMethod")}>
        <RowGroup>
          {report.methodTotals.map(({ method, salesTotal, refundsTotal }) => (
            <ListRow
              key={method}
              title={t(`pos.methods.${method}`)}
              subtitle={
                new Big(refundsTotal).gt(0)
                  ? t("pos.shifts.methodDetail", {
                      sales: formatMoney(salesTotal),
                      refunds: formatMoney(refundsTotal)
                    })
                  : undefined
              }
              leading={<IconTile {...METHOD_STYLES[method]} />}
              trailing={
                <Text variant="rowTitle">
                  {formatMoney(new Big(salesTotal).minus(refundsTotal))}
                </Text>
              }
            />
          ))}
        </RowGroup>
      </Section>
      {sumDecimals([report.tipTotal, report.unpaidTips]).gt(0) && (
        <Section title={t("pos.shifts.tips")}>
          <Card>
            <ValueRow label={t("pos.shifts.tipTotal")} value={formatMoney(report.tipTotal)} />
            <ValueRow
              label={t("pos.shifts.unpaidTips")}
              value={formatMoney(report.unpaidTips)}
              isStrong
            />
            <Text variant="secondary">{t("pos.shifts.tipsHint")}</Text>
          </Card>
        </Section>
      )}
      {report.cashMovements.length > 0 && (
        <Section title={t("pos.shifts.movements")}>
          <RowGroup>
            {report.cashMovements.map(({ id, note, amount, createdAt }) => (
              <ListRow
                key={id}
                title={note}
                subtitle={formatTime(createdAt)}
                leading={
                  new Big(amount).gt(0) ? (
                    <IconTile icon="cash-plus" tone="green" />
                  ) : (
                    <IconTile icon="cash-minus" tone="orange" />
                  )
                }
                trailing={<Text variant="rowTitle">{formatMoney(amount)}</Text>}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
