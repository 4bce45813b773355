import { FlashList } from "@shopify/flash-list";
import type { DateRange, ResourceKind } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Column, Divider, Row, Text, useRefreshControl } from "../../../components/ui";
import { useLocale } from "../../../i18n/language";
import { radius, spacing } from "../../../styles/theme";
import { useTheme } from "../../../styles/ThemeProvider";
import { useToday } from "../../business/useToday";
import { overlapsRange, type GridPeriod } from "../gridPeriod";
import type { ResourceAvailability } from "../queries";
import { AvailabilityRow } from "./AvailabilityRow";

interface AvailabilityGridProps {
  kind: ResourceKind;
  period: GridPeriod;
  resources: ResourceAvailability[];
  isLoading: boolean;
  onRefresh(): unknown;
}

const HEADING_FORMATS: Record<ResourceKind, Intl.DateTimeFormatOptions[]> = {
  room: [{ weekday: "short" }, { day: "numeric" }],
  unit: [{ year: "numeric" }, { month: "short" }]
};

function ColumnHeadings({
  kind,
  period,
  resources,
  isLoading
}: AvailabilityGridProps): ReactElement {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const locale = useLocale();
  const today = useToday();
  const formats = HEADING_FORMATS[kind].map(
    options => new Intl.DateTimeFormat(locale, { ...options, timeZone: "UTC" })
  );

  function renderHeading(column: DateRange): ReactElement {
    const [caption, title] = formats.map(format => format.format(new Date(column.startDate)));
    const isNow = column.startDate <= today && today <= column.endDate;
    const count = resources.filter(
      ({ isArchived, bookings }) =>
        !isArchived && !bookings.some(span => overlapsRange(span, column))
    ).length;
    const textProps = { tone: isNow ? "green" : undefined, maxFontSizeMultiplier: 1.2 } as const;
    return (
      <Column
        key={column.startDate}
        isFlexible
        align="center"
        style={[styles.heading, isNow && { backgroundColor: tones.green.tint }]}
      >
        <Text variant="tabLabel" color="textSecondary" {...textProps}>
          {caption}
        </Text>
        <Text variant="rowTitle" {...textProps}>
          {title}
        </Text>
        <Text variant="tabLabel" color="textSecondary" numberOfLines={1} {...textProps}>
          {isLoading ? " " : t("bookings.grid.freeCount", { count })}
        </Text>
      </Column>
    );
  }

  return <Row style={styles.headings}>{period.columns.map(renderHeading)}</Row>;
}

/** Mounts only the rows near the screen, under column headings that stay in view. */
export function AvailabilityGrid(props: AvailabilityGridProps): ReactElement {
  const { period, resources, isLoading, onRefresh } = props;
  return (
    <>
      <ColumnHeadings {...props} />
      <Divider />
      <FlashList
        data={resources}
        keyExtractor={resource => resource.id}
        renderItem={({ item }) => (
          <AvailabilityRow resource={item} period={period} isLoading={isLoading} />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={useRefreshControl(onRefresh)}
        contentContainerStyle={styles.rows}
      />
    </>
  );
}

const styles = StyleSheet.create({
  headings: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  heading: { borderRadius: radius.tile, paddingVertical: spacing.xs },
  rows: { paddingBottom: spacing.lg }
});
