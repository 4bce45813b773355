import type { DocumentKind, DocumentSide } from "@tradehall/shared";
import type { RouteTable } from "../../navigation/types";
import type { PaymentMode } from "./components/PaymentForm";
import type { DocumentFilter } from "./queries";

declare module "../../navigation/types" {
  interface RouteParams {
    Sales: undefined;
    Documents: { side: DocumentSide } & DocumentFilter;
    Document: { side: DocumentSide; documentId: string };
    /** `originalId` is continued if `kind` is its next kind, and duplicated otherwise. */
    NewDocument: {
      side: DocumentSide;
      kind: DocumentKind;
      contactId?: string;
      originalId?: string;
    };
    EditDocument: { side: DocumentSide; documentId: string };
    DeliverOrder: { documentId: string };
    OpeningBalance: { side: DocumentSide };
    RecordPayment: {
      side: DocumentSide;
      contactId: string;
      locationId?: string;
      itemId?: string;
      mode?: PaymentMode;
    };
    Payment: { side: DocumentSide; paymentId: string };
    Statement: { side: DocumentSide; contactId: string };
  }
}

const loadScreens = (): typeof import("./screens") => require("./screens");

export const documentRoutes = {
  Sales: { path: "sales", getComponent: () => loadScreens().SalesScreen, access: "sales.view" },
  Documents: {
    path: "documents/:side",
    getComponent: () => loadScreens().GuardedDocumentListScreen,
    access: "member"
  },
  Document: {
    path: "documents/:side/:documentId",
    getComponent: () => loadScreens().GuardedDocumentScreen,
    access: "member"
  },
  NewDocument: {
    path: "documents/:side/new/:kind",
    getComponent: () => loadScreens().GuardedNewDocumentScreen,
    access: "member"
  },
  EditDocument: {
    path: "documents/:side/:documentId/edit",
    getComponent: () => loadScreens().GuardedEditDocumentScreen,
    access: "member"
  },
  DeliverOrder: {
    path: "orders/:documentId/deliver",
    getComponent: () => loadScreens().DeliverOrderScreen,
    access: "sales.manage"
  },
  OpeningBalance: {
    path: "opening-balances/:side",
    getComponent: () => loadScreens().GuardedOpeningBalanceScreen,
    access: "member"
  },
  RecordPayment: {
    path: "payments/:side/new/:contactId",
    getComponent: () => loadScreens().GuardedRecordPaymentScreen,
    access: "member"
  },
  Payment: {
    path: "payments/:side/:paymentId",
    getComponent: () => loadScreens().GuardedPaymentScreen,
    access: "member"
  },
  Statement: {
    path: "statements/:side/:contactId",
    getComponent: () => loadScreens().GuardedStatementScreen,
    access: "member"
  }
} satisfies RouteTable;
