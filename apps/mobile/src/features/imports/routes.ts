import type { RouteTable } from "../../navigation/types";

declare module "../../navigation/types" {
  interface RouteParams {
    ImportProducts: undefined;
    ImportContacts: undefined;
  }
}

const loadScreens = (): typeof import("./screens") => require("./screens");

export const importRoutes = {
  ImportProducts: {
    path: "products/import",
    getComponent: () => loadScreens().ImportProductsScreen,
    access: "products.manage"
  },
  ImportContacts: {
    path: "contacts/import",
    getComponent: () => loadScreens().ImportContactsScreen,
    access: "contacts.manage"
  }
} satisfies RouteTable;
