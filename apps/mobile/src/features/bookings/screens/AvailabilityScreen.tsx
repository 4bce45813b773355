import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
  Button,
  Column,
  DateField,
  EmptyState,
  Gutter,
  Icon,
  IconButton,
  ListSkeleton,
  QueryContent,
  Row,
  Screen,
  ScreenFooter,
  Sheet,
  Text,
  Touchable
} from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { size, spacing } from "../../../styles/theme";
import { useToday } from "../../business/useToday";
import { useWorkspace } from "../../business/workspace";
import { useHrFormatters } from "../../hr/useHrFormatters";
import { KIND_ICONS, useResourceKind } from "../bookingDisplay";
import { AvailabilityGrid } from "../components/AvailabilityGrid";
import { KindChips } from "../components/KindChips";
import { createGridPeriod, shiftGridDate } from "../gridPeriod";
import { useAvailabilityQuery } from "../queries";

export function AvailabilityScreen({
  navigation,
  route
}: ScreenProps<"Availability">): ReactElement {
  const { t } = useTranslation();
  const { location } = useWorkspace();
  const { formatPeriod } = useHrFormatters();
  const today = useToday();
  const kind = useResourceKind(route.params?.kind);
  const [firstDate, setFirstDate] = useState(today);
  const [isChoosingDate, setIsChoosingDate] = useState(false);
  const period = createGridPeriod(kind, firstDate);
  const { startDate, endDate } = period;
  const query = useAvailabilityQuery({ kind, locationId: location.id, startDate, endDate });
  const addAction = {
    label: t(`bookings.${kind}.add`),
    requiresConnection: true,
    onPress: () => navigation.navigate("NewResource", { kind })
  };

  function jumpToDate(date: string): void {
    setFirstDate(date);
    setIsChoosingDate(false);
  }

  return (
    <Screen
      title={t(`bookings.${kind}.plural`)}
      subtitle={location.name}
      actions={<IconButton icon="plus" {...addAction} />}
    >
      <KindChips value={kind} onChange={value => navigation.setParams({ kind: value })} />
      {query.data?.length !== 0 && (
        <Row style={styles.switcher}>
          <IconButton
            icon="chevron-left"
            label={t("bookings.grid.earlier")}
            onPress={() => setFirstDate(shiftGridDate(kind, firstDate, -1))}
          />
          <Touchable onPress={() => setIsChoosingDate(true)} style={styles.period}>
            <Text variant="rowTitle" align="center" style={styles.periodText}>
              {formatPeriod(period)}
            </Text>
            <Icon name="menu-down" />
          </Touchable>
          <IconButton
            icon="chevron-right"
            label={t("bookings.grid.later")}
            onPress={() => setFirstDate(shiftGridDate(kind, firstDate, 1))}
          />
        </Row>
      )}
      <Column isFlexible>
        <QueryContent query={query} skeleton={<ListSkeleton />}>
          {resources =>
            resources.length === 0 ? (
              <EmptyState
                icon={KIND_ICONS[kind]}
                title={t(`bookings.${kind}.emptyTitle`)}
                message={t(`bookings.${kind}.emptyMessage`)}
                action={addAction}
              />
            ) : (
              <AvailabilityGrid
                kind={kind}
                period={period}
                resources={resources}
                isLoading={query.isPlaceholderData}
                onRefresh={query.refetch}
              />
            )
          }
        </QueryContent>
      </Column>
      {!!query.data?.length && (
        <ScreenFooter>
          <Button
            label={t(`bookings.${kind}.book`)}
            requiresConnection
            onPress={() => navigation.navigate("NewBooking", { kind })}
          />
        </ScreenFooter>
      )}
      {isChoosingDate && (
        <Sheet title={t("bookings.grid.jump")} onClose={() => setIsChoosingDate(false)}>
          <Gutter>
            <DateField
              label={t("bookings.grid.firstDate")}
              value={firstDate}
              onChange={jumpToDate}
            />
            <Button
              label={t("bookings.grid.today")}
              variant="tonal"
              onPress={() => jumpToDate(today)}
            />
          </Gutter>
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  switcher: { paddingHorizontal: spacing.xs },
  period: {
    flex: 1,
    minHeight: size.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center"
  },
  periodText: { flexShrink: 1 }
});
