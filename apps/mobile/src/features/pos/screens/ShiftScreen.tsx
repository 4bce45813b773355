import type { CashMovementFields } from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  Card,
  Column,
  QueryContent,
  Row,
  Screen,
  ScreenFooter,
  ScrollContent,
  Text
} from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { useWorkspace } from "../../business/workspace";
import { CashMovementSheet } from "../components/CashMovementSheet";
import { ShiftBadge } from "../components/ShiftBadge";
import { ShiftFigures } from "../components/ShiftFigures";
import { UnsyncedSalesBanner } from "../components/UnsyncedSalesBanner";
import { useShiftReportQuery, type ShiftReport } from "../shiftQueries";

export function ShiftScreen({ navigation, route }: ScreenProps<"Shift">): ReactElement {
  const { shiftId } = route.params;
  const { t } = useTranslation();
  const { formatMoney, formatDateTime, formatTime } = useWorkspace();
  const query = useShiftReportQuery(shiftId);
  const [direction, setDirection] = useState<CashMovementFields["direction"] | null>(null);

  function describePeriod({ openedAt, closedAt }: ShiftReport): string {
    return closedAt
      ? t("pos.shifts.period", { start: formatDateTime(openedAt), end: formatTime(closedAt) })
      : t("pos.shifts.opened", { time: formatDateTime(openedAt) });
  }

  return (
    <Screen title={t("pos.shifts.report")} subtitle={query.data?.cashierName} isGrouped>
      <QueryContent query={query}>
        {report => (
          <>
            <ScrollContent onRefresh={query.refetch}>
              <UnsyncedSalesBanner shiftId={shiftId} />
              <Card>
                <Column align="center" gap="xs">
                  <Text variant="secondary">
                    {t("pos.shifts.takings", {
                      sales: t("pos.shifts.sales", { count: report.saleCount })
                    })}
                  </Text>
                  <Text variant="amount">{formatMoney(report.netTotal)}</Text>
                  <ShiftBadge shift={report} />
                  <Text variant="secondary" align="center">
                    {describePeriod(report)}
                  </Text>
                </Column>
                {report.state === "open" && (
                  <Row gap="sm">
                    <Button
                      label={t("pos.shifts.cashIn")}
                      icon="cash-plus"
                      variant="tonal"
                      isFlexible
                      requiresConnection
                      onPress={() => setDirection("in")}
                    />
                    <Button
                      label={t("pos.shifts.cashOut")}
                      icon="cash-minus"
                      variant="tonal"
                      isFlexible
                      requiresConnection
                      onPress={() => setDirection("out")}
                    />
                  </Row>
                )}
              </Card>
              <ShiftFigures report={report} />
            </ScrollContent>
            {report.countedCash === null && (
              <ScreenFooter>
                <Button
                  label={t(report.state === "open" ? "pos.shifts.close" : "pos.shifts.count")}
                  requiresConnection
                  onPress={() => navigation.navigate("CloseShift", { shiftId })}
                />
              </ScreenFooter>
            )}
          </>
        )}
      </QueryContent>
      {direction && (
        <CashMovementSheet
          shiftId={shiftId}
          direction={direction}
          onClose={() => setDirection(null)}
        />
      )}
    </Screen>
  );
}
