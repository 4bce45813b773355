import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Avatar, ListRow, StatusBadge, Text } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { useWorkspace } from "../../business/workspace";
import { joinDetails } from "../../documents/documentDisplay";
import { STAGE_TONES, useBookingDateFormatter } from "../bookingDisplay";
import type { BookingSummary } from "../queries";

export function StageBadge({
  booking: { kind, stage }
}: {
  booking: BookingSummary;
}): ReactElement {
  const { t } = useTranslation();
  return <StatusBadge label={t(`bookings.${kind}.stages.${stage}`)} tone={STAGE_TONES[stage]} />;
}

export function BookingRow({ booking }: { booking: BookingSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatMoney, formatDay } = useWorkspace();
  const dates = useBookingDateFormatter()(booking.kind, booking);
  const { overdueSince } = booking;
  return (
    <ListRow
      title={booking.contactName}
      subtitle={joinDetails([
        booking.resourceName,
        overdueSince ? t("bookings.overdueSince", { date: formatDay(overdueSince) }) : dates
      ])}
      leading={<Avatar name={booking.contactName} size={44} />}
      trailing={
        overdueSince ? (
          <>
            <Text variant="rowTitle">{formatMoney(booking.arrearsAmount)}</Text>
            <StatusBadge label={t("documents.statuses.overdue")} tone="red" />
          </>
        ) : (
          <StageBadge booking={booking} />
        )
      }
      onPress={() => navigation.push("Booking", { bookingId: booking.id })}
    />
  );
}
