import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Divider,
  EmptyState,
  IconTile,
  ListRow,
  PagedList,
  Screen,
  Text
} from "../../../components/ui";
import { useWorkspace } from "../../business/workspace";
import { useHrFormatters } from "../../hr/useHrFormatters";
import { PayRateRow } from "../components/PayRateRow";
import { RunBadge } from "../components/RunBadge";
import { useOwnPayslipsQuery } from "../queries";
import { usePayrollDownloads } from "../usePayrollDownloads";

export function PayslipsScreen(): ReactElement {
  const { t } = useTranslation();
  const { member, formatMoney } = useWorkspace();
  const { formatMinutes, formatPeriod } = useHrFormatters();
  const { openPayslip } = usePayrollDownloads();
  return (
    <Screen title={t("payroll.payslips.title")} subtitle={t("payroll.subtitle")}>
      <PagedList
        query={useOwnPayslipsQuery()}
        header={
          <>
            <PayRateRow membershipId={member.membershipId} />
            <Divider />
          </>
        }
        renderItem={payslip => (
          <ListRow
            title={formatPeriod(payslip)}
            subtitle={formatMinutes(payslip.minutes)}
            leading={<IconTile icon="file-pdf-box" tone="green" />}
            trailing={
              <>
                <Text variant="rowTitle">{formatMoney(payslip.gross)}</Text>
                <RunBadge status={payslip.status} />
              </>
            }
            onPress={() => openPayslip(payslip, member.membershipId)}
          />
        )}
        emptyState={
          <EmptyState
            icon="file-account-outline"
            tone="amber"
            title={t("payroll.payslips.emptyTitle")}
            message={t("payroll.payslips.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}
