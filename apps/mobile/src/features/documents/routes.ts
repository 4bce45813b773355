import type { DocumentKind, DocumentSide } from "@tradehall/shared";
import type { RouteTable } from "../../navigation/types";
import type { PaymentMode } from "./components/PaymentForm";
import { guardSide } from "./guardSide";
import type { DocumentFilter } from "./queries";
import { DeliverOrderScreen } from "./screens/DeliverOrderScreen";
import { DocumentListScreen, SalesScreen } from "./screens/DocumentListScreen";
import { DocumentScreen } from "./screens/DocumentScreen";
import { EditDocumentScreen } from "./screens/EditDocumentScreen";
import { NewDocumentScreen } from "./screens/NewDocumentScreen";
import { OpeningBalanceScreen } from "./screens/OpeningBalanceScreen";
import { PaymentScreen } from "./screens/PaymentScreen";
import { RecordPaymentScreen } from "./screens/RecordPaymentScreen";
import { StatementScreen } from "./screens/StatementScreen";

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

export const documentRoutes = {
  Sales: { path: "sales", component: SalesScreen, access: "sales.view" },
  Documents: {
    path: "documents/:side",
    component: guardSide("view", DocumentListScreen),
    access: "member"
  },
  Document: {
    path: "documents/:side/:documentId",
    component: guardSide("view", DocumentScreen),
    access: "member"
  },
  NewDocument: {
    path: "documents/:side/new/:kind",
    component: guardSide("manage", NewDocumentScreen),
    access: "member"
  },
  EditDocument: {
    path: "documents/:side/:documentId/edit",
    component: guardSide("manage", EditDocumentScreen),
    access: "member"
  },
  DeliverOrder: {
    path: "orders/:documentId/deliver",
    component: DeliverOrderScreen,
    access: "sales.manage"
  },
  OpeningBalance: {
    path: "opening-balances/:side",
    component: guardSide("manage", OpeningBalanceScreen),
    access: "member"
  },
  RecordPayment: {
    path: "payments/:side/new/:contactId",
    component: guardSide("manage", RecordPaymentScreen),
    access: "member"
  },
  Payment: {
    path: "payments/:side/:paymentId",
    component: guardSide("view", PaymentScreen),
    access: "member"
  },
  Statement: {
    path: "statements/:side/:contactId",
    component: guardSide("view", StatementScreen),
    access: "member"
  }
} satisfies RouteTable;
