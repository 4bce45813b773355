import { disconnectDevice, findButton } from "../../support/device";
import { addToCart, chargeCart, openShift } from "../../support/register";

const register = { route: "Pos", login: "Owner", path: "/pos" };

async function fillCart(page) {
  await openShift(page);
  await addToCart(page, "Cheddar");
  await addToCart(page, "Croissant", 2);
  await addToCart(page, "Dark chocolate");
}

export const captures = [
  { name: "pos-open-shift", ...register },
  { name: "pos", ...register, prepare: fillCart },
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
  { name: "pos-receipts", route: "ReceiptList", login: "Owner", path: "/receipts" }
];
