import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Banner,
  Button,
  EmptyState,
  IconButton,
  IconTile,
  ListRow,
  QueryContent,
  RowGroup,
  Screen,
  ScreenFooter,
  ScrollContent,
  Section
} from "../../../components/ui";
import { useGoBack, useStackNavigation } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useWorkspace } from "../../business/workspace";
import { useHrFormatters } from "../../hr/useHrFormatters";
import { useConfirmedAction } from "../../settings/useConfirmedAction";
import { lacksRate, MemberPayRow, type MemberPay } from "../components/MemberPayRow";
import { RunSummaryCard } from "../components/RunSummaryCard";
import {
  useDeletePayrollRun,
  useFinalisePayrollRun,
  usePayrollRunQuery,
  type PayrollRun
} from "../queries";
import { usePayrollDownloads } from "../usePayrollDownloads";

function RunContent({ run, onRefresh }: { run: PayrollRun; onRefresh(): unknown }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const goBack = useGoBack();
  const { formatMoney } = useWorkspace();
  const { formatPeriod } = useHrFormatters();
  const { openPayslip } = usePayrollDownloads();
  const runConfirmedAction = useConfirmedAction();
  const finaliseRun = useFinalisePayrollRun(run.id);
  const deleteRun = useDeletePayrollRun(run.id);
  const isDraft = run.status === "draft";
  const missingRateCount = run.members.filter(lacksRate).length;

  function openMember({ membershipId, name }: MemberPay): void {
    if (isDraft) navigation.navigate("PayRate", { membershipId, name, date: run.startDate });
    else openPayslip(run, membershipId);
  }

  function confirmFinalisation(): Promise<void> {
    const count = run.flaggedRecordCount;
    const sentences = [
      t("payroll.finaliseMessage"),
      count > 0 && t("payroll.flaggedWarning", { count })
    ];
    return runConfirmedAction({
      title: t("payroll.finaliseTitle", { amount: formatMoney(run.total) }),
      message: sentences.filter(Boolean).join(" "),
      confirmLabel: t("payroll.finaliseConfirm"),
      isDestructive: false,
      run: () => finaliseRun.mutateAsync({ expectedTotal: run.total }, { onError: onRefresh })
    });
  }

  function confirmDeletion(): Promise<void> {
    return runConfirmedAction({
      title: t("payroll.deleteTitle", { period: formatPeriod(run) }),
      message: t("payroll.deleteMessage"),
      confirmLabel: t("payroll.deleteConfirm"),
      run: () => deleteRun.mutateAsync().then(goBack)
    });
  }

  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        <RunSummaryCard run={run} />
        {run.flaggedRecordCount > 0 && (
          <RowGroup>
            <ListRow
              title={t("hr.attention.flagged", { count: run.flaggedRecordCount })}
              subtitle={t("hr.attention.flaggedHint")}
              leading={<IconTile icon="clock-alert-outline" tone="red" />}
              onPress={() => navigation.navigate("Timesheets")}
            />
          </RowGroup>
        )}
        {run.members.length === 0 ? (
          <EmptyState
            icon="clock-outline"
            tone="amber"
            title={t("payroll.noHoursTitle")}
            message={t("payroll.noHoursMessage")}
          />
        ) : (
          <Section title={t(isDraft ? "payroll.draftMembers" : "payroll.finalMembers")}>
            <RowGroup>
              {run.members.map(pay => (
                <MemberPayRow key={pay.membershipId} pay={pay} onPress={() => openMember(pay)} />
              ))}
            </RowGroup>
          </Section>
        )}
        {isDraft && (
          <Button
            label={t("payroll.delete")}
            variant="danger"
            isLoading={deleteRun.isPending}
            requiresConnection
            onPress={confirmDeletion}
          />
        )}
      </ScrollContent>
      {isDraft && (
        <ScreenFooter>
          {missingRateCount > 0 && (
            <Banner message={t("payroll.missingRates", { count: missingRateCount })} />
          )}
          <Button
            label={t("payroll.finalise")}
            isDisabled={missingRateCount > 0 || run.members.length === 0}
            isLoading={finaliseRun.isPending}
            requiresConnection
            onPress={confirmFinalisation}
          />
        </ScreenFooter>
      )}
      {run.status === "final" && (
        <ScreenFooter>
          <Button
            label={t("payroll.markPaid")}
            requiresConnection
            onPress={() => navigation.navigate("PayWages", { runId: run.id })}
          />
        </ScreenFooter>
      )}
    </>
  );
}

export function PayrollRunScreen({ route }: ScreenProps<"PayrollRun">): ReactElement {
  const { t } = useTranslation();
  const { formatPeriod } = useHrFormatters();
  const { openCsv } = usePayrollDownloads();
  const query = usePayrollRunQuery(route.params.runId);
  const { data } = query;
  return (
    <Screen
      title={t("payroll.runTitle")}
      subtitle={data && formatPeriod(data)}
      isGrouped
      actions={
        data && (
          <IconButton
            icon="tray-arrow-down"
            label={t("reports.export")}
            requiresConnection
            onPress={() => openCsv(data)}
          />
        )
      }
    >
      <QueryContent query={query}>
        {run => <RunContent run={run} onRefresh={query.refetch} />}
      </QueryContent>
    </Screen>
  );
}
