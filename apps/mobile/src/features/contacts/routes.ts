import type { ContactKind } from "@tradehall/shared";
import type { RouteTable } from "../../navigation/types";

declare module "../../navigation/types" {
  interface RouteParams {
    ContactList: undefined;
    NewContact: { kind?: ContactKind } | undefined;
    ContactDetail: { contactId: string };
    EditContact: { contactId: string };
  }
}

const loadScreens = (): typeof import("./screens") => require("./screens");

export const contactRoutes = {
  ContactList: {
    path: "contacts",
    getComponent: () => loadScreens().ContactListScreen,
    access: "contacts.view"
  },
  NewContact: {
    path: "contacts/new",
    getComponent: () => loadScreens().NewContactScreen,
    access: "contacts.create"
  },
  ContactDetail: {
    path: "contacts/:contactId",
    getComponent: () => loadScreens().ContactDetailScreen,
    access: "contacts.view"
  },
  EditContact: {
    path: "contacts/:contactId/edit",
    getComponent: () => loadScreens().EditContactScreen,
    access: "contacts.manage"
  }
} satisfies RouteTable;
