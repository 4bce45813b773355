import type { DeliveryFailureReason } from "@tradehall/shared";

/** The tracking notes that a marketplace buyer reads. */
export const TRACKING_TEXT = {
  outForDelivery: (driverName: string): string => `Out for delivery with ${driverName}.`,
  delivered: (receiverName: string): string => `Delivered. Received by ${receiverName}.`,
  postponed: "Delivery postponed. A new date will be arranged.",
  failures: {
    nobodyIn: "Not delivered: nobody was in.",
    addressNotFound: "Not delivered: the driver could not find the address.",
    refused: "Not delivered: the delivery was refused.",
    damaged: "Not delivered: the goods were damaged on the way.",
    outOfTime: "Not delivered: the driver ran out of time.",
    orderCancelled: "Not delivered: the driver was told that the order is cancelled.",
    other: "Not delivered. Contact the seller for details."
  } satisfies Record<DeliveryFailureReason, string>
};
