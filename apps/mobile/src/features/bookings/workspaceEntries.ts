import type { BookingView, ResourceKind } from "@tradehall/shared";
import { useTranslation } from "react-i18next";
import { useStackNavigation } from "../../navigation/hooks";
import { useWorkspace } from "../business/workspace";
import type { TodayFigure, Tool } from "../business/workspaceEntries";
import { useBookingFigures } from "./queries";

const TOOL = {
  tone: "green",
  permission: "bookings.manage",
  secondaryIndustries: ["education", "care"]
} as const;

export const BOOKINGS_TOOLS: Tool[] = [
  {
    ...TOOL,
    labelKey: "bookings.room.plural",
    labelKeyByIndustry: { property: "bookings.unit.plural" },
    icon: "door",
    route: "Availability"
  },
  {
    ...TOOL,
    labelKey: "bookings.room.bookings",
    labelKeyByIndustry: { property: "bookings.unit.bookings" },
    icon: "key-outline",
    route: "BookingList"
  },
  {
    ...TOOL,
    labelKey: "bookings.repairs.title",
    icon: "wrench-outline",
    tone: "orange",
    route: "Repairs",
    module: "projects"
  }
];

export function useBookingsTodayFigures(): TodayFigure[] {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatNumber, formatPercent, formatRoundMoney } = useWorkspace();
  const figures = useBookingFigures();
  if (!figures) return [];
  const { roomCount, bookedRoomCount, unitCount } = figures;
  const openList = (kind: ResourceKind, view: BookingView) => () =>
    navigation.navigate("BookingList", { kind, view });
  const openGrid = (kind: ResourceKind) => () => navigation.navigate("Availability", { kind });

  const roomFigures: TodayFigure[] = [
    {
      label: t("bookings.today.arrivals"),
      value: formatNumber(figures.arrivalCount),
      icon: "login",
      tone: "blue",
      onPress: openList("room", "arriving")
    },
    {
      label: t("bookings.today.departures"),
      value: formatNumber(figures.departureCount),
      icon: "logout",
      tone: "violet",
      onPress: openList("room", "departing")
    },
    {
      label: t("bookings.today.occupancy"),
      value: formatPercent((bookedRoomCount / (roomCount || 1)).toFixed(2)),
      icon: "bed-outline",
      tone: "green",
      onPress: openGrid("room")
    },
    {
      label: t("bookings.today.freeRooms"),
      value: formatNumber(roomCount - bookedRoomCount),
      icon: "door-open",
      tone: "amber",
      onPress: openGrid("room")
    }
  ];
  const unitFigures: TodayFigure[] = [
    {
      label: t("bookings.today.rentDue"),
      value: formatRoundMoney(figures.rentDueAmount),
      icon: "calendar-clock-outline",
      tone: "blue",
      onPress: openList("unit", "current")
    },
    {
      label: t("bookings.today.arrears"),
      value: formatRoundMoney(figures.arrearsAmount),
      icon: "alert-circle-outline",
      tone: "red",
      onPress: openList("unit", "arrears")
    },
    {
      label: t("bookings.today.vacantUnits"),
      value: formatNumber(figures.vacantUnitCount),
      icon: "home-city-outline",
      tone: "amber",
      onPress: openGrid("unit")
    },
    {
      label: t("bookings.today.openRepairs"),
      value: formatNumber(figures.openRepairCount),
      icon: "wrench-outline",
      tone: "orange",
      onPress: () => navigation.navigate("Repairs")
    }
  ];
  // A location with both kinds shows the first two figures of each.
  const shownCount = roomCount > 0 && unitCount > 0 ? 2 : 4;
  return [
    ...roomFigures.slice(0, roomCount > 0 ? shownCount : 0),
    ...unitFigures.slice(0, unitCount > 0 ? shownCount : 0)
  ];
}
