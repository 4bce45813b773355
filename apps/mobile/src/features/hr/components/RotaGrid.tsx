import { getWeekRange, listCalendarDays } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { Avatar, Column, Divider, Row, Text, useRefreshControl } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { spacing } from "../../../styles/theme";
import type { Rota, RotaWeek } from "../rotaQueries";
import { getDayState, sumShiftMinutes } from "../rotaRules";
import { useHrFormatters } from "../useHrFormatters";
import { useToday } from "../../business/useToday";
import { RotaCell } from "./RotaCell";

interface RotaGridProps {
  rota: Rota;
  week: RotaWeek;
  onRefresh(): unknown;
}

/** Each member's name stands above their seven days, so that the week fits a phone's width. */
export function RotaGrid({ rota, week, onRefresh }: RotaGridProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const today = useToday();
  const { formatMinutes, formatShortDay, formatShortWeekday } = useHrFormatters();
  const refreshControl = useRefreshControl(onRefresh);
  const dates = listCalendarDays(getWeekRange(week.date));

  function renderMember({ membershipId, name, avatarUrl }: Rota["members"][number]): ReactElement {
    const shifts = rota.shifts.filter(shift => shift.membershipId === membershipId);
    return (
      <Column gap="sm" style={styles.member}>
        <Row gap="sm">
          <Avatar name={name} url={avatarUrl} size={28} />
          <Column isFlexible>
            <Text variant="rowTitle" numberOfLines={1}>
              {name}
            </Text>
          </Column>
          <Text variant="label">{formatMinutes(sumShiftMinutes(shifts))}</Text>
        </Row>
        <Row gap="xs" align="flex-start">
          {dates.map(date => (
            <RotaCell
              key={date}
              label={`${name}, ${formatShortDay(date)}`}
              shifts={shifts.filter(shift => shift.date === date)}
              state={getDayState(rota, membershipId, date)}
              onPress={shift =>
                navigation.navigate("RotaShift", {
                  locationId: week.locationId,
                  date,
                  membershipId,
                  shiftId: shift?.id
                })
              }
            />
          ))}
        </Row>
      </Column>
    );
  }

  return (
    <>
      <Row gap="xs" style={styles.days}>
        {dates.map(date => {
          const color = date === today ? "primary" : undefined;
          return (
            <Column key={date} isFlexible align="center">
              <Text variant="label" color={color} maxFontSizeMultiplier={1.3}>
                {formatShortWeekday(date)}
              </Text>
              <Text variant="rowTitle" color={color} maxFontSizeMultiplier={1.3}>
                {Number(date.slice(8))}
              </Text>
            </Column>
          );
        })}
      </Row>
      <Divider />
      <FlatList
        data={rota.members}
        keyExtractor={member => member.membershipId}
        renderItem={({ item }) => renderMember(item)}
        ItemSeparatorComponent={Divider}
        refreshControl={refreshControl}
        ListFooterComponent={
          <Text variant="secondary" align="center" style={styles.member}>
            {t(rota.shifts.every(shift => shift.isPublished) ? "hr.rota.hint" : "hr.rota.legend")}
          </Text>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  days: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  member: { padding: spacing.md }
});
