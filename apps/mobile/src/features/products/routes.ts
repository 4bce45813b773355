import type { RouteTable } from "../../navigation/types";
import type { ProductStatus } from "./queries";

declare module "../../navigation/types" {
  interface RouteParams {
    ProductList: { status?: ProductStatus } | undefined;
    NewProduct: { barcode?: string } | undefined;
    ProductDetail: { productId: string };
    EditProduct: { productId: string };
    ShelfLabels: { productId?: string } | undefined;
  }
}

const loadScreens = (): typeof import("./screens") => require("./screens");

export const productRoutes = {
  ProductList: {
    path: "products",
    getComponent: () => loadScreens().ProductListScreen,
    access: "products.view"
  },
  ShelfLabels: {
    path: "shelf-labels",
    getComponent: () => loadScreens().ShelfLabelsScreen,
    access: "products.view"
  },
  NewProduct: {
    path: "products/new",
    getComponent: () => loadScreens().NewProductScreen,
    access: "products.manage"
  },
  ProductDetail: {
    path: "products/:productId",
    getComponent: () => loadScreens().ProductDetailScreen,
    access: "products.view"
  },
  EditProduct: {
    path: "products/:productId/edit",
    getComponent: () => loadScreens().EditProductScreen,
    access: "products.manage"
  }
} satisfies RouteTable;
