import { findButton, findField } from "../../support/device";
import { denyCamera } from "../../support/scanner";

const productList = { login: "Owner", path: "/products" };

function openCheddar(page) {
  return findButton(page, /^Cheddar/).click();
}

export const captures = [
  { name: "product-new", route: "NewProduct", login: "Owner", path: "/products/new" },
  { name: "product-list", route: "ProductList", ...productList },
  {
    name: "product-low-stock",
    route: "ProductList",
    login: "Owner",
    path: "/products?status=lowStock"
  },
  {
    name: "product-scan-denied",
    route: "ProductList",
    ...productList,
    async prepare(page) {
      await denyCamera(page);
      await findButton(page, "Scan barcode").click();
    }
  },
  {
    name: "product-moves",
    route: "StockMoveList",
    ...productList,
    async prepare(page) {
      await openCheddar(page);
      await findButton(page, "See all moves").click();
    }
  },
  { name: "product-detail", route: "ProductDetail", ...productList, prepare: openCheddar },
  {
    name: "product-edit",
    route: "EditProduct",
    ...productList,
    async prepare(page) {
      await openCheddar(page);
      await findButton(page, "Edit product").click();
    }
  },
  {
    name: "product-new-errors",
    route: "NewProduct",
    login: "Owner",
    path: "/products/new",
    async prepare(page) {
      await findField(page, "Price, including tax").fill("1,250");
      await findButton(page, "Save product").click();
    }
  }
];
