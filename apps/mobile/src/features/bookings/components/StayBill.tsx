import { addCalendarDays, calculateLineAmount } from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Banner,
  Button,
  Gutter,
  IconTile,
  ListRow,
  RowGroup,
  Section,
  Sheet,
  Text,
  useFeedback
} from "../../../components/ui";
import { describeError } from "../../../i18n/describeError";
import { useStackNavigation } from "../../../navigation/hooks";
import { useGeneratedId, useIsOnline } from "../../../services/appRuntime";
import { useToday } from "../../business/useToday";
import { useWorkspace } from "../../business/workspace";
import { LineRow, TotalRows } from "../../documents/components/LineRows";
import { LineSheet } from "../../documents/components/LineSheet";
import type { LineValues } from "../../documents/documentFormValues";
import { useBookingQuery, useCheckOut, useSaveCharge, type Bill, type Booking } from "../queries";

type BillLine = Bill["nights"];

function toLineValues(line: BillLine): LineValues {
  return { ...line, unitsPerPack: "1", sourceLineNumber: null };
}

function BillLineRow({ line, onPress }: { line: BillLine; onPress?(): void }): ReactElement {
  const amount = calculateLineAmount(line, useWorkspace().business.currency).toFixed();
  return <LineRow line={toLineValues(line)} amount={amount} onPress={onPress} />;
}

interface ChargeSheetProps {
  bookingId: string;
  /** Omit to add a charge. */
  charge?: BillLine;
  onClose(): void;
}

function ChargeSheet({ bookingId, charge, onClose }: ChargeSheetProps): ReactElement {
  const { showErrorToast } = useFeedback();
  const newId = useGeneratedId();
  const { mutate } = useSaveCharge(bookingId, charge?.id ?? newId);
  const callbacks = { onSuccess: onClose, onError: showErrorToast };
  return (
    <LineSheet
      side="sales"
      line={charge && toLineValues(charge)}
      defaultDiscountPct="0"
      onSave={line => mutate(line, callbacks)}
      onRemove={() => mutate(null, callbacks)}
      onClose={onClose}
    />
  );
}

export function StayBill({ bookingId, bill }: { bookingId: string; bill: Bill }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [sheet, setSheet] = useState<{ charge?: BillLine } | null>(null);
  return (
    <Section title={t("bookings.bill")}>
      <RowGroup>
        <BillLineRow line={bill.nights} />
        {bill.charges.map(charge => (
          <BillLineRow
            key={charge.id}
            line={charge}
            onPress={isOnline ? () => setSheet({ charge }) : undefined}
          />
        ))}
        <ListRow
          title={t("bookings.addCharge")}
          titleTone="green"
          leading={<IconTile icon="plus" tone="green" />}
          trailing={null}
          disabled={!isOnline}
          onPress={() => setSheet({})}
        />
        <TotalRows totals={bill} />
      </RowGroup>
      {sheet && <ChargeSheet bookingId={bookingId} {...sheet} onClose={() => setSheet(null)} />}
    </Section>
  );
}

interface CheckOutSheetProps {
  booking: Booking;
  bill: Bill;
  onClose(): void;
}

export function CheckOutSheet({ booking, bill, onClose }: CheckOutSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatMoney } = useWorkspace();
  const invoiceId = useGeneratedId();
  const checkOut = useCheckOut(booking.id);
  const { refetch } = useBookingQuery(booking.id);
  const unusedCount = Number((booking.bill ?? bill).nights.qty) - Number(bill.nights.qty);
  const yesterday = addCalendarDays(useToday(), -1);
  const isOverstay = booking.stage === "current" && (booking.endDate ?? yesterday) < yesterday;

  function openInvoice(): void {
    onClose();
    navigation.navigate("Document", { side: "sales", documentId: invoiceId });
  }

  function issueInvoice(): void {
    // A refusal may mean that someone else has changed the bill.
    const callbacks = { onSuccess: openInvoice, onError: () => void refetch() };
    checkOut.mutate({ invoiceId, expectedTotal: bill.total }, callbacks);
  }

  return (
    <Sheet title={t("bookings.checkOutTitle", { name: booking.contactName })} onClose={onClose}>
      <BillLineRow line={bill.nights} />
      {bill.charges.length > 0 && (
        <Gutter>
          <Text color="textSecondary">
            {t("bookings.chargeCount", { count: bill.charges.length })}
          </Text>
        </Gutter>
      )}
      <TotalRows totals={bill} />
      <Gutter>
        {unusedCount > 0 && (
          <Banner tone="amber" message={t("bookings.earlyDeparture", { count: unusedCount })} />
        )}
        {isOverstay && <Banner tone="amber" message={t("bookings.lateDeparture")} />}
        {checkOut.error && <Banner message={describeError(checkOut.error)} />}
        <Button
          label={t("bookings.issueInvoice")}
          trailingLabel={formatMoney(bill.total)}
          isLoading={checkOut.isPending}
          requiresConnection
          onPress={issueInvoice}
        />
      </Gutter>
    </Sheet>
  );
}
