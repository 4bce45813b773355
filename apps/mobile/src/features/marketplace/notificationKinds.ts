import type { IconName } from "../../components/ui";
import type { Tone } from "../../styles/theme";
import type {
  NotificationKindDefinition,
  NotificationKindTable
} from "../notifications/notificationKindDefinition";

function defineOrderKind(icon: IconName, tone: Tone): NotificationKindDefinition {
  return {
    icon,
    tone,
    requiresMembership: false,
    openSubject: (navigation, orderId) => navigation.navigate("MarketOrder", { orderId })
  };
}

function defineDocumentKind(icon: IconName, tone: Tone): NotificationKindDefinition {
  return {
    icon,
    tone,
    requiresMembership: false,
    openSubject: (navigation, documentId) => navigation.navigate("TradeDocument", { documentId })
  };
}

export const MARKETPLACE_NOTIFICATIONS = {
  orderPlaced: defineOrderKind("package-variant-closed-plus", "green"),
  orderConfirmed: defineOrderKind("check-circle-outline", "blue"),
  orderReduced: defineOrderKind("alert-circle-outline", "amber"),
  orderShipped: defineOrderKind("truck-outline", "blue"),
  orderReady: defineOrderKind("storefront-outline", "blue"),
  orderDelivered: defineOrderKind("package-variant-closed-check", "green"),
  orderCancelled: defineOrderKind("cancel", "red"),
  orderRated: defineOrderKind("star-outline", "amber"),
  quotationReceived: defineDocumentKind("file-document-edit-outline", "violet"),
  invoiceReceived: defineDocumentKind("file-document-outline", "blue")
} satisfies NotificationKindTable;
