export { AvailabilityScreen } from "./AvailabilityScreen";
export { EditBookingScreen, NewBookingScreen } from "./BookingFormScreens";
export { BookingListScreen } from "./BookingListScreen";
export { BookingScreen } from "./BookingScreen";
export { RepairsScreen } from "./RepairsScreen";
export { EditResourceScreen, NewResourceScreen } from "./ResourceFormScreens";
export { ResourceScreen } from "./ResourceScreen";
