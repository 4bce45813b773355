import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Column, Icon, Row, StatusBadge, Text, Touchable } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { radius, size, spacing } from "../../../styles/theme";
import { useTheme } from "../../../styles/ThemeProvider";
import { useToday } from "../../business/useToday";
import { useWorkspace } from "../../business/workspace";
import { joinDetails } from "../../documents/documentDisplay";
import { STAGE_TONES, useBookingDateFormatter } from "../bookingDisplay";
import { listGridSegments, type GridPeriod, type GridSegment } from "../gridPeriod";
import type { ResourceAvailability } from "../queries";

// In columns. A narrower part of a month would clip the icon.
const MIN_ICON_WIDTH = 0.5;

interface SegmentProps {
  resource: ResourceAvailability;
  segment: GridSegment;
}

function SegmentButton({
  resource,
  segment: { booking, startDate, width }
}: SegmentProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { colors, tones } = useTheme();
  const { formatDay } = useWorkspace();
  const formatDates = useBookingDateFormatter();
  const today = useToday();
  const { id: resourceId, kind, name } = resource;
  if (!booking) {
    const isThisMonth = kind === "unit" && startDate.slice(0, 7) === today.slice(0, 7);
    const firstDate = isThisMonth && startDate < today ? today : startDate;
    return (
      <Touchable
        accessibilityLabel={t("bookings.grid.free", { name, date: formatDay(startDate) })}
        disabled={resource.isArchived}
        onPress={() =>
          navigation.navigate("NewBooking", { kind, resourceId, startDate: firstDate })
        }
        style={[styles.segment, styles.free, { backgroundColor: colors.inputBackground }]}
      >
        {!resource.isArchived && width >= MIN_ICON_WIDTH && (
          <Icon name="plus" size={16} color="textSecondary" />
        )}
      </Touchable>
    );
  }
  const tone = STAGE_TONES[booking.stage];
  const stage = t(`bookings.${kind}.stages.${booking.stage}`);
  return (
    <Touchable
      accessibilityLabel={[booking.contactName, name, formatDates(kind, booking), stage].join(", ")}
      onPress={() => navigation.navigate("Booking", { bookingId: booking.id })}
      style={[styles.segment, { backgroundColor: tones[tone].tint }]}
    >
      <Column style={styles.label}>
        <Text variant="label" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {booking.contactName}
        </Text>
        <Text variant="tabLabel" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {stage}
        </Text>
      </Column>
    </Touchable>
  );
}

interface AvailabilityRowProps {
  resource: ResourceAvailability;
  period: GridPeriod;
  /** `resource.bookings` still belong to the previous period. */
  isLoading: boolean;
}

/** The name stands above the days, so that each of them is wide enough for a thumb. */
export function AvailabilityRow({
  resource,
  period,
  isLoading
}: AvailabilityRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatRoundMoney } = useWorkspace();
  const segments = isLoading ? [] : listGridSegments(period, resource.bookings);
  return (
    <Column style={styles.row}>
      <Touchable
        accessibilityLabel={resource.name}
        onPress={() => navigation.navigate("Resource", { resourceId: resource.id })}
        style={styles.heading}
      >
        <Text variant="rowTitle" numberOfLines={1} style={styles.name}>
          {resource.name}
        </Text>
        <Text variant="secondary" numberOfLines={1} style={styles.details}>
          {joinDetails([resource.category, formatRoundMoney(resource.rate)])}
        </Text>
        {resource.isArchived && <StatusBadge label={t("bookings.archived")} tone="amber" />}
        <Icon name="chevron-right" size={20} color="textSecondary" />
      </Touchable>
      <Row style={styles.segments}>
        {segments.map(segment => (
          <View key={segment.startDate} style={{ flex: segment.width }}>
            <SegmentButton resource={resource} segment={segment} />
          </View>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.md },
  heading: {
    minHeight: size.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xs
  },
  name: { flexShrink: 1 },
  details: { flex: 1 },
  segments: { minHeight: size.touchTarget },
  segment: {
    height: size.touchTarget,
    marginHorizontal: 1.5,
    borderRadius: radius.tile,
    justifyContent: "center",
    overflow: "hidden"
  },
  free: { alignItems: "center" },
  label: { paddingHorizontal: 6 }
});
