import { disconnectDevice, findButton, findField } from "../../support/device";
import {
  addToCart,
  chargeCart,
  chooseFromRegisterMenu,
  openCart,
  openShift,
  payExactCash
} from "../../support/register";

const register = { route: "Pos", login: "Owner", path: "/pos" };

async function fillCart(page) {
  await openShift(page);
  await addToCart(page, "Cheddar");
  await addToCart(page, "Croissant", 2);
  await addToCart(page, "Dark chocolate");
}

async function openCartThen(page, buttonName) {
  await fillCart(page);
  await openCart(page);
  await findButton(page, buttonName).click();
}

const shifts = { login: "Owner", path: "/shifts" };
const reviews = { login: "Owner", path: "/sale-reviews" };
const openCashierShift = page => findButton(page, /Tomás.*Open$/).click();

export const captures = [
  // These come first, because each register capture adds a shift to the list.
  { name: "pos-shifts", route: "ShiftList", ...shifts },
  { name: "pos-shift-open", route: "Shift", ...shifts, prepare: openCashierShift },
  {
    name: "pos-shift-closed",
    route: "Shift",
    ...shifts,
    prepare: page => findButton(page, /short$/).click()
  },
  {
    name: "pos-close-shift",
    route: "CloseShift",
    ...shifts,
    async prepare(page) {
      await openCashierShift(page);
      await findButton(page, "Close shift").click();
      await findField(page, "Counted cash").fill("150");
    }
  },
  { name: "pos-open-shift", ...register },
  { name: "pos", ...register, isMain: true, prepare: fillCart },
  {
    name: "pos-cart",
    ...register,
    prepare: page => fillCart(page).then(() => findButton(page, /^Cart/).click())
  },
  {
    name: "pos-payment",
    ...register,
    prepare: page => fillCart(page).then(() => chargeCart(page))
  },
  {
    name: "pos-receipt-offline",
    ...register,
    route: "Receipt",
    async prepare(page) {
      await fillCart(page);
      await disconnectDevice(page);
      await chargeCart(page);
      await findButton(page, "£20").click();
    }
  },
  { name: "pos-receipts", route: "ReceiptList", login: "Owner", path: "/receipts" },
  { name: "pos-line", ...register, prepare: page => openCartThen(page, "Edit Cheddar") },
  {
    name: "pos-held-carts",
    ...register,
    async prepare(page) {
      await openCartThen(page, "Hold cart");
      await findButton(page, "1 held cart").click();
    }
  },
  {
    name: "pos-scanning",
    ...register,
    prepare: page => fillCart(page).then(() => findButton(page, "Scan barcodes").click())
  },
  {
    name: "pos-split-payment",
    ...register,
    async prepare(page) {
      await fillCart(page);
      await chargeCart(page);
      await findButton(page, /^Split payment/).click();
      await findField(page, "Card").fill("5");
    }
  },
  {
    name: "pos-receipt-refunded",
    route: "Receipt",
    login: "Owner",
    path: "/receipts",
    prepare: page =>
      findButton(page, /efunded/)
        .first()
        .click()
  },
  {
    name: "pos-refund",
    ...register,
    route: "Refund",
    async prepare(page) {
      await openShift(page);
      await findButton(page, "Receipts").click();
      await findButton(page, /-0167-02/).click();
      await findButton(page, "Refund").click();
      await findButton(page, /^One more/)
        .first()
        .click();
    }
  },
  { name: "pos-reviews", route: "SaleReviewList", ...reviews },
  {
    name: "pos-review",
    route: "SaleReview",
    ...reviews,
    prepare: page =>
      findButton(page, /Flagged$/)
        .first()
        .click()
  },
  { name: "pos-sync-empty", route: "Sync", login: "Owner", path: "/sync" },
  {
    name: "pos-sync",
    ...register,
    route: "Sync",
    async prepare(page) {
      await fillCart(page);
      await disconnectDevice(page);
      await payExactCash(page);
      await findButton(page, "New sale").click();
      await chooseFromRegisterMenu(page, "Sync");
    }
  }
];
