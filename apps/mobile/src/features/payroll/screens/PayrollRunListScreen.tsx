import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  EmptyState,
  IconButton,
  IconTile,
  ListRow,
  PagedList,
  Screen,
  Text
} from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { useWorkspace } from "../../business/workspace";
import { useHrFormatters } from "../../hr/useHrFormatters";
import { RunBadge } from "../components/RunBadge";
import { usePayrollRunListQuery } from "../queries";

export function PayrollRunListScreen({ navigation }: ScreenProps<"PayrollRunList">): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDay } = useWorkspace();
  const { formatPeriod } = useHrFormatters();
  const addAction = {
    label: t("payroll.start"),
    requiresConnection: true,
    onPress: () => navigation.navigate("NewPayrollRun")
  };
  return (
    <Screen
      title={t("payroll.title")}
      subtitle={t("payroll.subtitle")}
      actions={<IconButton icon="plus" {...addAction} />}
    >
      <PagedList
        query={usePayrollRunListQuery()}
        renderItem={run => (
          <ListRow
            title={formatPeriod(run)}
            subtitle={t(`payroll.statusHints.${run.status}`, {
              date: run.paidDate && formatDay(run.paidDate)
            })}
            leading={<IconTile icon="cash-multiple" tone="amber" />}
            trailing={
              <>
                {run.total !== null && <Text variant="rowTitle">{formatMoney(run.total)}</Text>}
                <RunBadge status={run.status} />
              </>
            }
            onPress={() => navigation.navigate("PayrollRun", { runId: run.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon="cash-multiple"
            tone="amber"
            title={t("payroll.emptyTitle")}
            message={t("payroll.emptyMessage")}
            action={addAction}
          />
        }
      />
    </Screen>
  );
}
