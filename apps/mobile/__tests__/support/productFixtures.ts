import { LOCATION_ID } from "./fixtures";

export const PRODUCT_ID = "00000000-0000-4000-8000-000000000004";

export function buildProduct(overrides = {}) {
  return {
    id: PRODUCT_ID,
    sku: "MILK-1",
    name: "Oat milk",
    type: "good",
    category: "",
    icon: "milk",
    unit: "each",
    price: "10.00",
    taxRate: "0.2",
    tracksInventory: true,
    reorderLevel: null,
    barcode: null,
    isArchived: false,
    thumbnailUrl: null,
    photos: [],
    preferredSupplier: null,
    stockLevel: "5",
    stock: [{ locationId: LOCATION_ID, quantity: "5", oversoldQuantity: "0" }],
    ...overrides
  };
}
