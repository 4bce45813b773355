import { findButton, findField } from "../../support/device";

const productList = { login: "Owner", path: "/products" };

function openCheddar(page) {
  return findButton(page, /^Cheddar/).click();
}

export const captures = [
  { name: "product-list", route: "ProductList", ...productList },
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
