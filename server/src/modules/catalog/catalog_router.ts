import { editedProductInputSchema, newProductInputSchema } from "@tradehall/shared";
import { z } from "zod";
import { createPageSchema } from "../../http/pagination";
import { defineRoute } from "../../http/route";
import { productListQuerySchema, productSchema } from "./catalog_schemas";
import {
  addProduct,
  editProduct,
  getProduct,
  listProducts,
  setProductArchived
} from "./catalog_service";

export const catalogRoutes = [
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/products",
    operationId: "listProducts",
    summary: "List or search products, with their stock",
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
    body: editedProductInputSchema,
    response: productSchema,
    handle: ({ context, member, params, body }) =>
      editProduct(context, member, params.productId, body)
  }),
  defineRoute({
    method: "put",
    path: "/businesses/{businessId}/products/{productId}/archived",
    operationId: "setProductArchived",
    summary: "Archive or restore a product",
    access: "products.manage",
    body: z.object({ isArchived: z.boolean() }),
    response: productSchema,
    handle: ({ context, member, params, body }) =>
      setProductArchived(context, member, params.productId, body.isArchived)
  })
];
