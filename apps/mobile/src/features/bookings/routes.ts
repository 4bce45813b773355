import type { BookingView, ResourceKind } from "@tradehall/shared";
import type { RouteTable } from "../../navigation/types";
import { AvailabilityScreen } from "./screens/AvailabilityScreen";
import { EditBookingScreen, NewBookingScreen } from "./screens/BookingFormScreens";
import { BookingListScreen } from "./screens/BookingListScreen";
import { BookingScreen } from "./screens/BookingScreen";
import { RepairsScreen } from "./screens/RepairsScreen";
import { EditResourceScreen, NewResourceScreen } from "./screens/ResourceFormScreens";
import { ResourceScreen } from "./screens/ResourceScreen";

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

export const bookingsRoutes = {
  Availability: { path: "availability", component: AvailabilityScreen, access },
  BookingList: { path: "bookings", component: BookingListScreen, access },
  NewBooking: { path: "bookings/new", component: NewBookingScreen, access },
  Booking: { path: "bookings/:bookingId", component: BookingScreen, access },
  EditBooking: { path: "bookings/:bookingId/edit", component: EditBookingScreen, access },
  NewResource: { path: "spaces/new", component: NewResourceScreen, access },
  Resource: { path: "spaces/:resourceId", component: ResourceScreen, access },
  EditResource: { path: "spaces/:resourceId/edit", component: EditResourceScreen, access },
  Repairs: { path: "repairs", component: RepairsScreen, access }
} satisfies RouteTable;
