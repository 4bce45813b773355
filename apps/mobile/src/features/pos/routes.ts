import type { RouteTable } from "../../navigation/types";

declare module "../../navigation/types" {
  interface RouteParams {
    Pos: undefined;
    ReceiptList: undefined;
    Receipt: { saleId: string; isNewSale?: boolean; isOrderPayment?: boolean };
    Refund: { saleId: string };
    ShiftList: undefined;
    Shift: { shiftId: string };
    CloseShift: { shiftId: string };
    SaleReviewList: undefined;
    SaleReview: { saleId: string };
    Sync: undefined;
  }
}

const loadScreens = (): typeof import("./screens") => require("./screens");

export const posRoutes = {
  Pos: { path: "pos", getComponent: () => loadScreens().PosScreen, access: "pos.sell" },
  ReceiptList: {
    path: "receipts",
    getComponent: () => loadScreens().ReceiptListScreen,
    access: "pos.sell"
  },
  Receipt: {
    path: "receipts/:saleId",
    getComponent: () => loadScreens().ReceiptScreen,
    access: "pos.sell"
  },
  Refund: {
    path: "receipts/:saleId/refund",
    getComponent: () => loadScreens().RefundScreen,
    access: "pos.refund"
  },
  ShiftList: {
    path: "shifts",
    getComponent: () => loadScreens().ShiftListScreen,
    access: "pos.sell"
  },
  Shift: {
    path: "shifts/:shiftId",
    getComponent: () => loadScreens().ShiftScreen,
    access: "pos.sell"
  },
  CloseShift: {
    path: "shifts/:shiftId/close",
    getComponent: () => loadScreens().CloseShiftScreen,
    access: "pos.sell"
  },
  SaleReviewList: {
    path: "sale-reviews",
    getComponent: () => loadScreens().SaleReviewListScreen,
    access: "pos.manage"
  },
  SaleReview: {
    path: "sale-reviews/:saleId",
    getComponent: () => loadScreens().SaleReviewScreen,
    access: "pos.manage"
  },
  // It has no access rule, because a removed member's sales are still on the device.
  Sync: { path: "sync", getComponent: () => loadScreens().SyncScreen }
} satisfies RouteTable;
