import type { RouteTable } from "../../navigation/types";
import type { ProductStatus } from "./queries";
import { EditProductScreen } from "./screens/EditProductScreen";
import { NewProductScreen } from "./screens/NewProductScreen";
import { ProductDetailScreen } from "./screens/ProductDetailScreen";
import { ProductListScreen } from "./screens/ProductListScreen";
import { ShelfLabelsScreen } from "./screens/ShelfLabelsScreen";

declare module "../../navigation/types" {
  interface RouteParams {
    ProductList: { status?: ProductStatus } | undefined;
    NewProduct: { barcode?: string } | undefined;
    ProductDetail: { productId: string };
    EditProduct: { productId: string };
    ShelfLabels: { productId?: string } | undefined;
  }
}

export const productRoutes = {
  ProductList: { path: "products", component: ProductListScreen, access: "products.view" },
  ShelfLabels: { path: "shelf-labels", component: ShelfLabelsScreen, access: "products.view" },
  NewProduct: { path: "products/new", component: NewProductScreen, access: "products.manage" },
  ProductDetail: {
    path: "products/:productId",
    component: ProductDetailScreen,
    access: "products.view"
  },
  EditProduct: {
    path: "products/:productId/edit",
    component: EditProductScreen,
    access: "products.manage"
  }
} satisfies RouteTable;
