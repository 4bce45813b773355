import { disconnectDevice, findButton } from "../../support/device";
import { scanBarcode } from "../../support/scanner";
import { countProduct, pickProduct, reviewCount } from "../../support/stock";

const login = "Owner";

async function countShelf(page) {
  await countProduct(page, "Apples", "61.5");
  await countProduct(page, "Gift hamper", "2");
  await countProduct(page, "Cheddar", "90");
}

export const captures = [
  { name: "stock", route: "Stock", login, path: "/stock" },
  {
    name: "stock-adjust",
    route: "AdjustStock",
    login,
    path: "/stock/adjust",
    prepare: page => pickProduct(page, /^Product:/, "Apples")
  },
  {
    name: "stock-transfer",
    route: "TransferStock",
    login,
    path: "/stock/transfer",
    prepare: page => pickProduct(page, "Add a product", "Cheddar")
  },
  {
    name: "stock-count",
    route: "StockCount",
    login,
    path: "/stock/count",
    async prepare(page) {
      await countProduct(page, "Apples", "61.5");
      await findButton(page, "Scan barcode").click();
      await scanBarcode(page, "DAI-106");
    }
  },
  {
    name: "stock-count-review",
    route: "StockCountReview",
    login,
    path: "/stock/count",
    async prepare(page) {
      await countShelf(page);
      await reviewCount(page);
    }
  },
  {
    name: "stock-count-queued",
    route: "Stock",
    login,
    path: "/stock",
    async prepare(page) {
      await findButton(page, "Count stock").click();
      await countShelf(page);
      await disconnectDevice(page);
      await reviewCount(page);
      await findButton(page, "Finish count").click();
    }
  },
  {
    name: "stock-operation",
    route: "StockOperation",
    login,
    path: "/stock",
    prepare: page => findButton(page, /^Count of/).click()
  }
];
