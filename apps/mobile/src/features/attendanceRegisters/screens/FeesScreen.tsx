import { MAX_DOCUMENT_LINE_COUNT } from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Avatar,
  Banner,
  Button,
  EmptyState,
  Gutter,
  ListRow,
  PagedList,
  Screen,
  Sheet,
  Text,
  ValueRow
} from "../../../components/ui";
import { describeError } from "../../../i18n/describeError";
import { useStackNavigation } from "../../../navigation/hooks";
import { useGeneratedId } from "../../../services/appRuntime";
import { useWorkspace } from "../../business/workspace";
import { joinDetails } from "../../documents/documentDisplay";
import { useHrFormatters } from "../../hr/useHrFormatters";
import { useInvoiceFees, useUnbilledFeesQuery, type PayerFees } from "../classQueries";
import { useSessionTerms } from "../sessionDisplay";

function InvoiceSheet({ payer, onClose }: { payer: PayerFees; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { location, formatMoney, hasPermission } = useWorkspace();
  const { formatPeriod } = useHrFormatters();
  const terms = useSessionTerms();
  const id = useGeneratedId();
  const invoiceFees = useInvoiceFees();
  const canInvoice = hasPermission("sales.manage");

  function openInvoice(): void {
    onClose();
    navigation.navigate("Document", { side: "sales", documentId: id });
  }

  return (
    <Sheet
      title={t("attendanceRegisters.fees.invoiceTitle", { name: payer.name })}
      onClose={onClose}
    >
      <Gutter>
        <ValueRow label={t("attendanceRegisters.fees.period")} value={formatPeriod(payer)} />
        <ValueRow
          label={t(`attendanceRegisters.terms.${terms}.count`, { count: payer.feeCount })}
          value={formatMoney(payer.amount)}
          isStrong
        />
        <Text variant="secondary">{t("attendanceRegisters.fees.invoiceHint")}</Text>
        {payer.feeCount > MAX_DOCUMENT_LINE_COUNT && (
          <Banner
            tone="amber"
            message={t("attendanceRegisters.fees.lineLimit", { limit: MAX_DOCUMENT_LINE_COUNT })}
          />
        )}
        {!canInvoice && <Banner tone="amber" message={t("attendanceRegisters.fees.needsSales")} />}
        {invoiceFees.error && <Banner message={describeError(invoiceFees.error)} />}
        <Button
          label={t("bookings.issueInvoice")}
          isLoading={invoiceFees.isPending}
          isDisabled={!canInvoice}
          requiresConnection
          onPress={() =>
            invoiceFees.mutate(
              { id, locationId: location.id, payerContactId: payer.id },
              { onSuccess: openInvoice }
            )
          }
        />
      </Gutter>
    </Sheet>
  );
}

export function FeesScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useWorkspace();
  const { formatPeriod } = useHrFormatters();
  const terms = useSessionTerms();
  const [openPayer, setOpenPayer] = useState<PayerFees | null>(null);
  return (
    <Screen
      title={t(`attendanceRegisters.terms.${terms}.fees`)}
      subtitle={t("attendanceRegisters.fees.subtitle")}
    >
      <PagedList
        query={useUnbilledFeesQuery()}
        renderItem={payer => (
          <ListRow
            title={payer.name}
            subtitle={joinDetails([
              t(`attendanceRegisters.terms.${terms}.count`, { count: payer.feeCount }),
              formatPeriod(payer)
            ])}
            leading={<Avatar name={payer.name} size={44} />}
            trailing={<Text variant="rowTitle">{formatMoney(payer.amount)}</Text>}
            onPress={() => setOpenPayer(payer)}
          />
        )}
        emptyState={
          <EmptyState
            icon="cash-check"
            tone="blue"
            title={t("attendanceRegisters.fees.emptyTitle")}
            message={t("attendanceRegisters.fees.emptyMessage")}
          />
        }
      />
      {openPayer && <InvoiceSheet payer={openPayer} onClose={() => setOpenPayer(null)} />}
    </Screen>
  );
}
