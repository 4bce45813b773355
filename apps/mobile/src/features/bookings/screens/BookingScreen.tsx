import { countCalendarDays } from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Avatar,
  Banner,
  Button,
  Card,
  Column,
  IconButton,
  IconTile,
  ListRow,
  RowGroup,
  Screen,
  ScreenFooter,
  ScrollContent,
  Section,
  SplitRow,
  StatusBadge,
  Text,
  useFeedback,
  ValueRow
} from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useToday } from "../../business/useToday";
import { useWorkspace } from "../../business/workspace";
import { DOCUMENT_ICON_STYLES, getInvoiceBadge } from "../../documents/documentDisplay";
import { QueryScreen } from "../../settings/components/QueryScreen";
import { useConfirmedAction } from "../../settings/useConfirmedAction";
import { KIND_ICONS, useBookingDateFormatter } from "../bookingDisplay";
import { StageBadge } from "../components/BookingRow";
import { CheckOutSheet, StayBill } from "../components/StayBill";
import { useBookingQuery, useBookingStep, type Booking } from "../queries";

function SummaryCard({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDay } = useWorkspace();
  const { kind, startDate, endDate, nextRent, overdueSince } = booking;
  const dates = useBookingDateFormatter()(kind, booking);
  const rate = formatMoney(booking.rate);
  const isStay = kind === "room" && endDate;
  return (
    <Card>
      <Column gap="xs">
        <SplitRow trailing={<StageBadge booking={booking} />}>
          <Text variant="secondary">{dates}</Text>
        </SplitRow>
        <Text variant="amount">
          {isStay
            ? t("bookings.nightCount", { count: countCalendarDays({ startDate, endDate }) })
            : rate}
        </Text>
        <Text color="textSecondary">
          {isStay
            ? t("bookings.room.rateText", { rate })
            : t("bookings.rentDayText", { day: booking.rentDay })}
        </Text>
      </Column>
      {nextRent && (
        <ValueRow
          label={t("bookings.nextRent", { date: formatDay(nextRent.date) })}
          value={formatMoney(nextRent.total)}
        />
      )}
      {overdueSince && (
        <Banner
          message={t("bookings.arrearsBanner", {
            amount: formatMoney(booking.arrearsAmount),
            date: formatDay(overdueSince)
          })}
        />
      )}
      {booking.notes ? <Text>{booking.notes}</Text> : null}
    </Card>
  );
}

function InvoiceSection({ invoices }: Pick<Booking, "invoices">): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatMoney, formatDay, hasPermission } = useWorkspace();
  return (
    <Section title={t("bookings.invoices")}>
      <RowGroup>
        {invoices.map(({ id, number, issueDate, total, status }) => (
          <ListRow
            key={id}
            title={number}
            subtitle={formatDay(issueDate)}
            leading={<IconTile {...DOCUMENT_ICON_STYLES.invoice} />}
            trailing={
              <>
                <Text variant="rowTitle">{formatMoney(total)}</Text>
                <StatusBadge {...getInvoiceBadge(status)} />
              </>
            }
            onPress={
              hasPermission("sales.view")
                ? () => navigation.navigate("Document", { side: "sales", documentId: id })
                : undefined
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function BookingFooter({
  booking,
  onCheckOut
}: {
  booking: Booking;
  onCheckOut(): void;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { showErrorToast } = useFeedback();
  const canInvoice = useWorkspace().hasPermission("sales.manage");
  const checkIn = useBookingStep(booking.id, "check-in");
  const today = useToday();
  const { kind, stage, contactId, locationId } = booking;

  function findAction(): { label: string; onPress(): void } | false {
    if (kind === "room" && stage === "upcoming" && booking.startDate <= today) {
      const onPress = (): void => checkIn.mutate(undefined, { onError: showErrorToast });
      return { label: t("bookings.checkIn"), onPress };
    }
    if (!canInvoice) return false;
    if (booking.checkOutBill) {
      const label = t(stage === "ended" ? "bookings.invoiceAgain" : "bookings.checkOut");
      return { label, onPress: onCheckOut };
    }
    return (
      booking.invoices.some(({ status }) => status !== "paid" && status !== "cancelled") && {
        label: t("bookings.recordPayment"),
        onPress: () =>
          navigation.navigate("RecordPayment", { side: "sales", contactId, locationId })
      }
    );
  }

  const action = findAction();
  if (!action) return null;
  return (
    <ScreenFooter>
      <Button {...action} isLoading={checkIn.isPending} requiresConnection />
    </ScreenFooter>
  );
}

function BookingDetails({
  booking,
  onRefresh
}: {
  booking: Booking;
  onRefresh(): unknown;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const runConfirmed = useConfirmedAction();
  const { id: bookingId, kind, stage, contactId, contactName, resourceId, checkOutBill } = booking;
  const cancelBooking = useBookingStep(bookingId, "cancellation");
  // Holds the last bill, so that the sheet outlives a refetch that shows the stay as invoiced.
  const [openedBill, setOpenedBill] = useState<Booking["bill"]>(null);
  const isEditable = kind === "room" ? booking.bill !== null : stage !== "cancelled";
  const cancelLabel = t(`bookings.${kind}.cancel`);

  function confirmCancellation(): void {
    void runConfirmed({
      title: t(`bookings.${kind}.cancelTitle`, { name: contactName }),
      message: t("bookings.cancelMessage", { name: booking.resourceName }),
      confirmLabel: cancelLabel,
      cancelLabel: t("bookings.keep"),
      run: cancelBooking.mutateAsync
    });
  }

  return (
    <Screen
      title={contactName}
      subtitle={booking.resourceName}
      isGrouped
      actions={
        isEditable && (
          <IconButton
            icon="pencil-outline"
            label={t(`bookings.${kind}.change`)}
            requiresConnection
            onPress={() => navigation.navigate("EditBooking", { bookingId })}
          />
        )
      }
    >
      <ScrollContent onRefresh={onRefresh}>
        <SummaryCard booking={booking} />
        <RowGroup>
          <ListRow
            title={contactName}
            subtitle={t(`bookings.${kind}.contact`)}
            leading={<Avatar name={contactName} size={38} />}
            onPress={() => navigation.push("ContactDetail", { contactId })}
          />
          <ListRow
            title={booking.resourceName}
            subtitle={t(`bookings.${kind}.singular`)}
            leading={<IconTile icon={KIND_ICONS[kind]} tone="green" />}
            onPress={() => navigation.push("Resource", { resourceId })}
          />
        </RowGroup>
        {booking.bill && <StayBill bookingId={bookingId} bill={booking.bill} />}
        {booking.invoices.length > 0 && <InvoiceSection invoices={booking.invoices} />}
        {kind === "unit" && stage === "current" && (
          <Button
            label={t("bookings.endLease")}
            variant="tonal"
            requiresConnection
            onPress={() => navigation.navigate("EditBooking", { bookingId })}
          />
        )}
        {stage !== "cancelled" && !booking.isInvoiced && (
          <Button
            label={cancelLabel}
            variant="danger"
            requiresConnection
            onPress={confirmCancellation}
          />
        )}
      </ScrollContent>
      <BookingFooter booking={booking} onCheckOut={() => setOpenedBill(checkOutBill)} />
      {openedBill && (
        <CheckOutSheet
          booking={booking}
          bill={checkOutBill ?? openedBill}
          onClose={() => setOpenedBill(null)}
        />
      )}
    </Screen>
  );
}

export function BookingScreen({ route }: ScreenProps<"Booking">): ReactElement {
  const query = useBookingQuery(route.params.bookingId);
  return (
    <QueryScreen title={useTranslation().t("bookings.detailTitle")} query={query}>
      {booking => <BookingDetails booking={booking} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}
