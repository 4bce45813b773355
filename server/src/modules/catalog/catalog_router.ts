import { newProductInputSchema, productInputSchema } from "@tradehall/shared";
import { createPageSchema } from "../../http/pagination";
import { defineRoute } from "../../http/route";
import { productListQuerySchema, productSchema } from "./catalog_schemas";
import { addProduct, editProduct, getProduct, listProducts } from "./catalog_service";

export const catalogRoutes = [
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/products",
    operationId: "listProducts",
    summary: "List or search products by name, with their stock",
    access: "products.view",
    query: productListQuerySchema,
    response: createPageSchema(productSchema),
    handle: ({ context, member, query }) => listProducts(context, member, query)
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/products",
    operationId: "addProduct",
    summary: "Add a product with its opening stock",
    access: "products.manage",
    body: newProductInputSchema,
    response: productSchema,
    handle: ({ context, member, body }) => addProduct(context, member, body)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/products/{productId}",
    operationId: "getProduct",
    summary: "Get a product with its stock",
    access: "products.view",
    response: productSchema,
    handle: ({ context, member, params }) => getProduct(context, member, params.productId)
  }),
  defineRoute({
    method: "put",
    path: "/businesses/{businessId}/products/{productId}",
    operationId: "editProduct",
    summary: "Edit a product",
    access: "products.manage",
    body: productInputSchema,
    response: productSchema,
    handle: ({ context, member, params, body }) =>
      editProduct(context, member, params.productId, body)
  })
];
