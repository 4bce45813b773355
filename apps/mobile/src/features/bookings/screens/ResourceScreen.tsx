import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  Card,
  Column,
  IconButton,
  IconTile,
  Row,
  RowGroup,
  Screen,
  ScreenFooter,
  ScrollContent,
  Section,
  StatusBadge,
  Text
} from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { useWorkspace } from "../../business/workspace";
import { QueryScreen } from "../../settings/components/QueryScreen";
import { KIND_ICONS } from "../bookingDisplay";
import { BookingRow } from "../components/BookingRow";
import { RepairSection } from "../components/Repairs";
import { useBookingListQuery, useResourceQuery, type Resource } from "../queries";

const SHOWN_BOOKING_COUNT = 5;

function BookingSection({ resource }: { resource: Resource }): ReactElement | null {
  const { t } = useTranslation();
  const filter = { resourceId: resource.id, locationId: resource.locationId, kind: resource.kind };
  const current = useBookingListQuery({ ...filter, view: "current" }).data ?? [];
  const upcoming = useBookingListQuery({ ...filter, view: "upcoming" }).data ?? [];
  // Between two refetches, a booking that has just begun is in both lists.
  const next = upcoming.filter(booking => !current.some(({ id }) => id === booking.id));
  const bookings = [...current, ...next].slice(0, SHOWN_BOOKING_COUNT);
  if (bookings.length === 0) return null;
  return (
    <Section title={t("bookings.nowAndNext")}>
      <RowGroup>
        {bookings.map(booking => (
          <BookingRow key={booking.id} booking={booking} />
        ))}
      </RowGroup>
    </Section>
  );
}

export function ResourceScreen({ navigation, route }: ScreenProps<"Resource">): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useWorkspace();
  const { resourceId } = route.params;
  const query = useResourceQuery(resourceId);

  function renderResource(resource: Resource): ReactElement {
    const { kind, isArchived } = resource;
    return (
      <Screen
        title={resource.name}
        subtitle={resource.category}
        isGrouped
        actions={
          <IconButton
            icon="pencil-outline"
            label={t(`bookings.${kind}.edit`)}
            requiresConnection
            onPress={() => navigation.navigate("EditResource", { resourceId })}
          />
        }
      >
        <ScrollContent onRefresh={query.refetch}>
          <Card>
            <Row gap="lg">
              <IconTile icon={KIND_ICONS[kind]} tone="green" size={52} />
              <Column isFlexible align="flex-start">
                <Text variant="secondary">{t(`bookings.${kind}.rate`)}</Text>
                <Text variant="amount">{formatMoney(resource.rate)}</Text>
                {isArchived && <StatusBadge label={t("bookings.archived")} tone="amber" />}
              </Column>
            </Row>
          </Card>
          <BookingSection resource={resource} />
          <RepairSection resource={resource} />
        </ScrollContent>
        {!isArchived && (
          <ScreenFooter>
            <Button
              label={t(`bookings.${kind}.book`)}
              requiresConnection
              onPress={() => navigation.navigate("NewBooking", { resourceId })}
            />
          </ScreenFooter>
        )}
      </Screen>
    );
  }

  return (
    <QueryScreen title={t("bookings.resourceTitle")} query={query}>
      {renderResource}
    </QueryScreen>
  );
}
