import type { BookingView, ResourceKind } from "@tradehall/shared";
import type { RouteTable } from "../../navigation/types";

declare module "../../navigation/types" {
  interface RouteParams {
    Availability: { kind?: ResourceKind } | undefined;
    BookingList: { kind?: ResourceKind; view?: BookingView } | undefined;
    NewBooking: { kind?: ResourceKind; resourceId?: string; startDate?: string } | undefined;
    Booking: { bookingId: string };
    EditBooking: { bookingId: string };
    NewResource: { kind?: ResourceKind } | undefined;
    Resource: { resourceId: string };
    EditResource: { resourceId: string };
    Repairs: undefined;
  }
}

const access = "bookings.manage";

const loadScreens = (): typeof import("./screens") => require("./screens");

export const bookingsRoutes = {
  Availability: {
    path: "availability",
    getComponent: () => loadScreens().AvailabilityScreen,
    access
  },
  BookingList: { path: "bookings", getComponent: () => loadScreens().BookingListScreen, access },
  NewBooking: { path: "bookings/new", getComponent: () => loadScreens().NewBookingScreen, access },
  Booking: { path: "bookings/:bookingId", getComponent: () => loadScreens().BookingScreen, access },
  EditBooking: {
    path: "bookings/:bookingId/edit",
    getComponent: () => loadScreens().EditBookingScreen,
    access
  },
  NewResource: { path: "spaces/new", getComponent: () => loadScreens().NewResourceScreen, access },
  Resource: {
    path: "spaces/:resourceId",
    getComponent: () => loadScreens().ResourceScreen,
    access
  },
  EditResource: {
    path: "spaces/:resourceId/edit",
    getComponent: () => loadScreens().EditResourceScreen,
    access
  },
  Repairs: { path: "repairs", getComponent: () => loadScreens().RepairsScreen, access }
} satisfies RouteTable;
