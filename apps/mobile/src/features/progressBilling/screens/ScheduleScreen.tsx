import Big from "big.js";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  Card,
  Column,
  IconButton,
  IconTile,
  ListRow,
  ProgressBar,
  RowGroup,
  Screen,
  ScreenFooter,
  ScrollContent,
  Section,
  StatusBadge,
  Text,
  ValueRow
} from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useWorkspace } from "../../business/workspace";
import {
  DOCUMENT_ICON_STYLES,
  getInvoiceBadge,
  joinDetails
} from "../../documents/documentDisplay";
import { SettingsRow } from "../../settings/components/SettingsRow";
import { ScheduleGate } from "../components/ScheduleGate";
import type { Schedule } from "../queries";
import { getBilledFraction } from "../scheduleDisplay";

function SummaryCard({ schedule }: { schedule: Schedule }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useWorkspace();
  const { price, billedAmount, retainedAmount, heldAmount } = schedule;
  const releasedAmount = new Big(retainedAmount).minus(heldAmount);
  return (
    <Card>
      <Column>
        <Text variant="secondary">
          {t("progressBilling.billedOf", { price: formatMoney(price) })}
        </Text>
        <Text variant="amount">{formatMoney(billedAmount)}</Text>
      </Column>
      <ProgressBar
        label={t("progressBilling.billed")}
        fraction={getBilledFraction(schedule).toNumber()}
      />
      <Column gap="sm">
        <ValueRow
          label={t("progressBilling.unbilledAmount")}
          value={formatMoney(new Big(price).minus(billedAmount))}
        />
        <ValueRow
          label={t("progressBilling.heldAtRate", {
            percent: formatPercent(new Big(schedule.retentionPct).div(100))
          })}
          value={formatMoney(heldAmount)}
        />
        {releasedAmount.gt(0) && (
          <ValueRow
            label={t("progressBilling.invoiceKinds.release")}
            value={formatMoney(releasedAmount)}
          />
        )}
      </Column>
    </Card>
  );
}

function StageProgress({ stage }: { stage: Schedule["stages"][number] }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useWorkspace();
  const fraction = getBilledFraction(stage);
  return (
    <Column gap="sm">
      <ValueRow label={stage.name} value={formatMoney(stage.price)} isStrong />
      <ProgressBar label={stage.name} fraction={fraction.toNumber()} />
      <Text variant="secondary">
        {joinDetails([
          t("progressBilling.billedShare", { percent: formatPercent(fraction) }),
          fraction.gt(0) && fraction.lt(1) && formatMoney(stage.billedAmount)
        ])}
      </Text>
    </Column>
  );
}

function InvoiceRow({ invoice }: { invoice: Schedule["invoices"][number] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatMoney, formatDay } = useWorkspace();
  return (
    <ListRow
      title={invoice.number}
      subtitle={joinDetails([
        t(`progressBilling.invoiceKinds.${invoice.kind}`),
        formatDay(invoice.issueDate)
      ])}
      leading={<IconTile {...DOCUMENT_ICON_STYLES.invoice} />}
      trailing={
        <>
          <Text variant="rowTitle">{formatMoney(invoice.total)}</Text>
          <StatusBadge {...getInvoiceBadge(invoice.status)} />
        </>
      }
      onPress={() => navigation.navigate("Document", { side: "sales", documentId: invoice.id })}
    />
  );
}

function ScheduleView({
  schedule,
  onRefresh
}: {
  schedule: Schedule;
  onRefresh(): unknown;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const canInvoice = useWorkspace().hasPermission("sales.manage");
  const params = { projectId: schedule.id };
  const canBill = canInvoice && new Big(schedule.billedAmount).lt(schedule.price);
  const canRelease = canInvoice && new Big(schedule.heldAmount).gt(0);
  const releaseAction = {
    label: t("progressBilling.release.title"),
    requiresConnection: true,
    onPress: () => navigation.navigate("ReleaseRetention", params)
  };
  return (
    <Screen
      title={schedule.name}
      subtitle={schedule.contactName ?? undefined}
      isGrouped
      actions={
        <IconButton
          icon="pencil-outline"
          label={t("progressBilling.editStages")}
          requiresConnection
          onPress={() => navigation.navigate("EditBillingSchedule", params)}
        />
      }
    >
      <ScrollContent onRefresh={onRefresh}>
        <SummaryCard schedule={schedule} />
        <Section title={t("progressBilling.stages")}>
          <Card>
            {schedule.stages.map(stage => (
              <StageProgress key={stage.id} stage={stage} />
            ))}
          </Card>
        </Section>
        {schedule.invoices.length > 0 && (
          <Section title={t("documents.kinds.invoice.plural")}>
            <RowGroup>
              {schedule.invoices.map(invoice => (
                <InvoiceRow key={invoice.id} invoice={invoice} />
              ))}
            </RowGroup>
          </Section>
        )}
        <RowGroup>
          <SettingsRow
            icon="scale-balance"
            tone="violet"
            title={t("progressBilling.costs")}
            subtitle={t("progressBilling.costsHint")}
            onPress={() => navigation.navigate("Project", params, { pop: true })}
          />
        </RowGroup>
        {canRelease && canBill && <Button variant="tonal" {...releaseAction} />}
      </ScrollContent>
      {(canBill || canRelease) && (
        <ScreenFooter>
          {canBill ? (
            <Button
              label={t("progressBilling.bill.title")}
              requiresConnection
              onPress={() => navigation.navigate("BillProgress", params)}
            />
          ) : (
            <Button {...releaseAction} />
          )}
        </ScreenFooter>
      )}
    </Screen>
  );
}

export function ScheduleScreen({ route }: ScreenProps<"BillingSchedule">): ReactElement {
  return (
    <ScheduleGate projectId={route.params.projectId}>
      {(schedule, refetch) => <ScheduleView schedule={schedule} onRefresh={refetch} />}
    </ScheduleGate>
  );
}
