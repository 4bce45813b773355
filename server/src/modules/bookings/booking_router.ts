import { bookingInputSchema, chargeInputSchema, checkOutInputSchema } from "@tradehall/shared";
import { createPageSchema } from "../../http/pagination";
import { defineRoute } from "../../http/route";
import { getBooking, getBookingFigures, listBookings } from "./booking_query_service";
import {
  bookingFiguresSchema,
  bookingListQuerySchema,
  bookingSchema,
  bookingSummarySchema,
  locationQuerySchema
} from "./booking_schemas";
import { cancelBooking, saveBooking } from "./booking_service";
import { checkIn, checkOut, removeCharge, saveCharge } from "./stay_service";

export const bookingRoutes = [
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/booking-figures",
    operationId: "getBookingFigures",
    summary: "Get today's figures for a location's rooms and units",
    access: "bookings.manage",
    query: locationQuerySchema,
    response: bookingFiguresSchema,
    handle: ({ context, member, query }) => getBookingFigures(context, member, query.locationId)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/bookings",
    operationId: "listBookings",
    summary: "List or search stays or leases",
    access: "bookings.manage",
    query: bookingListQuerySchema,
    response: createPageSchema(bookingSummarySchema),
    handle: ({ context, member, query }) => listBookings(context, member, query)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/bookings/{bookingId}",
    operationId: "getBooking",
    summary: "Get a stay or lease",
    access: "bookings.manage",
    response: bookingSchema,
    handle: ({ context, member, params }) => getBooking(context, member, params.bookingId)
  }),
  defineRoute({
    method: "put",
    path: "/businesses/{businessId}/bookings/{bookingId}",
    operationId: "saveBooking",
    summary: "Create or change a stay or lease. A lease also needs `sales.manage`",
    access: "bookings.manage",
    body: bookingInputSchema,
    handle: ({ context, member, params, body }) =>
      saveBooking(context, member, params.bookingId, body)
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/bookings/{bookingId}/cancellation",
    operationId: "cancelBooking",
    summary: "Cancel a stay or lease",
    access: "bookings.manage",
    handle: ({ context, member, params }) => cancelBooking(context, member, params.bookingId)
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/bookings/{bookingId}/check-in",
    operationId: "checkInStay",
    summary: "Check a guest in",
    access: "bookings.manage",
    handle: ({ context, member, params }) => checkIn(context, member, params.bookingId)
  }),
  defineRoute({
    method: "put",
    path: "/businesses/{businessId}/bookings/{bookingId}/charges/{chargeId}",
    operationId: "saveBookingCharge",
    summary: "Add or change a charge on a stay",
    access: "bookings.manage",
    body: chargeInputSchema,
    handle: ({ context, member, params, body }) => saveCharge(context, member, params, body)
  }),
  defineRoute({
    method: "delete",
    path: "/businesses/{businessId}/bookings/{bookingId}/charges/{chargeId}",
    operationId: "removeBookingCharge",
    summary: "Remove a charge from a stay",
    access: "bookings.manage",
    handle: ({ context, member, params }) => removeCharge(context, member, params)
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/bookings/{bookingId}/check-out",
    operationId: "checkOutStay",
    summary: "Check a guest out and issue the invoice. Also needs `sales.manage`",
    access: "bookings.manage",
    body: checkOutInputSchema,
    handle: ({ context, member, params, body }) => checkOut(context, member, params.bookingId, body)
  })
];
