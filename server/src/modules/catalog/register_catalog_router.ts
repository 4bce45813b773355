import { defineRoute } from "../../http/route";
import { registerCatalogPageSchema, registerCatalogQuerySchema } from "./catalog_schemas";
import { getRegisterCatalogPage } from "./register_catalog_service";

export const registerCatalogRoutes = [
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/catalog",
    operationId: "getRegisterCatalog",
    summary: "List the products and stock levels that changed since a device's last sync",
    access: "products.view",
    query: registerCatalogQuerySchema,
    response: registerCatalogPageSchema,
    handle: ({ context, member, query }) => getRegisterCatalogPage(context, member, query)
  })
];
