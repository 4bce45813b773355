import type { DocumentSide } from "@tradehall/shared";
import type { RouteTable } from "../../navigation/types";
import { guardSide } from "../documents/guardSide";
import { EmailDocumentScreen, RemindCustomerScreen } from "./screens/EmailDocumentScreen";

declare module "../../navigation/types" {
  interface RouteParams {
    EmailDocument: { side: DocumentSide; documentId: string };
    RemindCustomer: { documentId: string };
  }
}

export const sendingRoutes = {
  EmailDocument: {
    path: "documents/:side/:documentId/email",
    component: guardSide("manage", EmailDocumentScreen),
    access: "member"
  },
  RemindCustomer: {
    path: "invoices/:documentId/remind",
    component: RemindCustomerScreen,
    access: "sales.manage"
  }
} satisfies RouteTable;
