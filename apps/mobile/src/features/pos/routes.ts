import type { RouteTable } from "../../navigation/types";
import { CloseShiftScreen } from "./screens/CloseShiftScreen";
import { PosScreen } from "./screens/PosScreen";
import { ReceiptListScreen } from "./screens/ReceiptListScreen";
import { ReceiptScreen } from "./screens/ReceiptScreen";
import { RefundScreen } from "./screens/RefundScreen";
import { SaleReviewListScreen } from "./screens/SaleReviewListScreen";
import { SaleReviewScreen } from "./screens/SaleReviewScreen";
import { ShiftListScreen } from "./screens/ShiftListScreen";
import { ShiftScreen } from "./screens/ShiftScreen";
import { SyncScreen } from "./screens/SyncScreen";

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

export const posRoutes = {
  Pos: { path: "pos", component: PosScreen, access: "pos.sell" },
  ReceiptList: { path: "receipts", component: ReceiptListScreen, access: "pos.sell" },
  Receipt: { path: "receipts/:saleId", component: ReceiptScreen, access: "pos.sell" },
  Refund: { path: "receipts/:saleId/refund", component: RefundScreen, access: "pos.refund" },
  ShiftList: { path: "shifts", component: ShiftListScreen, access: "pos.sell" },
  Shift: { path: "shifts/:shiftId", component: ShiftScreen, access: "pos.sell" },
  CloseShift: { path: "shifts/:shiftId/close", component: CloseShiftScreen, access: "pos.sell" },
  SaleReviewList: { path: "sale-reviews", component: SaleReviewListScreen, access: "pos.manage" },
  SaleReview: { path: "sale-reviews/:saleId", component: SaleReviewScreen, access: "pos.manage" },
  // It has no access rule, because a removed member's sales are still on the device.
  Sync: { path: "sync", component: SyncScreen }
} satisfies RouteTable;
