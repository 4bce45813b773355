import { useQuery, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";
import type { EditedProductInput, NewProductInput } from "@tradehall/shared";
import { useApi } from "../../services/account";
import type { Schemas } from "../../services/api/types";
import { usePagedQuery, type PagedQuery } from "../../services/usePagedQuery";
import { useBusinessMutation } from "../business/useBusinessMutation";
import { useWorkspace } from "../business/workspace";

export type Product = Schemas["Product"];

export const PRODUCT_STATUSES = ["active", "lowStock", "archived"] as const;
export type ProductStatus = (typeof PRODUCT_STATUSES)[number];

export function useProductListQuery(status: ProductStatus, search: string): PagedQuery<Product> {
  const api = useApi();
  const { businessId, location } = useWorkspace();
  return usePagedQuery({
    queryKey: [businessId, "products", status, location.id],
    search,
    fetchPage: (cursor, signal) =>
      api.get("/businesses/{businessId}/products", {
        path: { businessId },
        query: { status, search, cursor, locationId: location.id },
        signal
      })
  });
}

export function useProductQuery(productId: string): UseQueryResult<Product> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useQuery({
    queryKey: [businessId, "product", productId],
    queryFn: ({ signal }) =>
      api.get("/businesses/{businessId}/products/{productId}", {
        path: { businessId, productId },
        signal
      })
  });
}

export function useAddProduct(): UseMutationResult<Product, Error, NewProductInput> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(body =>
    api.post("/businesses/{businessId}/products", { path: { businessId }, body })
  );
}

export function useEditProduct(
  productId: string
): UseMutationResult<Product, Error, EditedProductInput> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(body =>
    api.put("/businesses/{businessId}/products/{productId}", {
      path: { businessId, productId },
      body
    })
  );
}

export function useSetProductArchived(): UseMutationResult<
  Product,
  Error,
  { productId: string; isArchived: boolean }
> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(({ productId, isArchived }) =>
    api.put("/businesses/{businessId}/products/{productId}/archived", {
      path: { businessId, productId },
      body: { isArchived }
    })
  );
}
