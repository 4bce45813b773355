import { pressButtons } from "../../support/buttons";

const rooms = { login: "Hotel", path: "/availability" };
const units = { login: "Landlord", path: "/availability" };
const GUEST = /^Amelia Hart/;
const UNIT = "Flat 1, Elm Court";

export const captures = [
  { name: "bookings-hotel-home", route: "Workspace", login: "Hotel", path: "/workspace" },
  { name: "bookings-property-home", route: "Workspace", login: "Landlord", path: "/workspace" },
  { name: "bookings-rooms", route: "Availability", ...rooms },
  { name: "bookings-units", route: "Availability", ...units },
  { name: "bookings-empty", route: "Availability", login: "School", path: "/availability" },
  { name: "bookings-stays", route: "BookingList", login: "Hotel", path: "/bookings" },
  {
    name: "bookings-arrears",
    route: "BookingList",
    login: "Landlord",
    path: "/bookings?view=arrears"
  },
  {
    name: "bookings-new-stay",
    route: "NewBooking",
    ...rooms,
    prepare: pressButtons(/^Room 4, free/)
  },
  { name: "bookings-new-lease", route: "NewBooking", login: "Landlord", path: "/bookings/new" },
  { name: "bookings-stay", route: "Booking", ...rooms, prepare: pressButtons(GUEST) },
  {
    name: "bookings-check-out",
    route: "Booking",
    ...rooms,
    prepare: pressButtons(GUEST, "Check out")
  },
  { name: "bookings-lease", route: "Booking", ...units, prepare: pressButtons(/^Marcus Bell/) },
  {
    name: "bookings-change",
    route: "EditBooking",
    ...rooms,
    prepare: pressButtons(GUEST, "Change booking")
  },
  { name: "bookings-new-room", route: "NewResource", login: "Hotel", path: "/spaces/new" },
  { name: "bookings-unit", route: "Resource", ...units, prepare: pressButtons(UNIT) },
  {
    name: "bookings-report-repair",
    route: "Resource",
    ...units,
    prepare: pressButtons(UNIT, "Report a repair")
  },
  {
    name: "bookings-edit-unit",
    route: "EditResource",
    ...units,
    prepare: pressButtons(UNIT, "Edit unit")
  },
  { name: "bookings-repairs", route: "Repairs", login: "Landlord", path: "/repairs" }
];
