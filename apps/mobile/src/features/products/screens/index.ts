export { EditProductScreen } from "./EditProductScreen";
export { NewProductScreen } from "./NewProductScreen";
export { ProductDetailScreen } from "./ProductDetailScreen";
export { ProductListScreen } from "./ProductListScreen";
export { ShelfLabelsScreen } from "./ShelfLabelsScreen";
