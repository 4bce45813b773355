import type { RouteTable } from "../../navigation/types";
import { ImportContactsScreen, ImportProductsScreen } from "./screens/ImportScreen";

declare module "../../navigation/types" {
  interface RouteParams {
    ImportProducts: undefined;
    ImportContacts: undefined;
  }
}

export const importRoutes = {
  ImportProducts: {
    path: "products/import",
    component: ImportProductsScreen,
    access: "products.manage"
  },
  ImportContacts: {
    path: "contacts/import",
    component: ImportContactsScreen,
    access: "contacts.manage"
  }
} satisfies RouteTable;
