import type { DocumentSide } from "@tradehall/shared";
import type { RouteTable } from "../../navigation/types";

declare module "../../navigation/types" {
  interface RouteParams {
    EmailDocument: { side: DocumentSide; documentId: string };
    RemindCustomer: { documentId: string };
  }
}

const loadScreens = (): typeof import("./screens") => require("./screens");

export const sendingRoutes = {
  EmailDocument: {
    path: "documents/:side/:documentId/email",
    getComponent: () => loadScreens().GuardedEmailDocumentScreen,
    access: "member"
  },
  RemindCustomer: {
    path: "invoices/:documentId/remind",
    getComponent: () => loadScreens().RemindCustomerScreen,
    access: "sales.manage"
  }
} satisfies RouteTable;
