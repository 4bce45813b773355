import type { ContactKind } from "@tradehall/shared";
import type { RouteTable } from "../../navigation/types";
import { ContactDetailScreen } from "./screens/ContactDetailScreen";
import { ContactListScreen } from "./screens/ContactListScreen";
import { EditContactScreen } from "./screens/EditContactScreen";
import { NewContactScreen } from "./screens/NewContactScreen";

declare module "../../navigation/types" {
  interface RouteParams {
    ContactList: undefined;
    NewContact: { kind?: ContactKind } | undefined;
    ContactDetail: { contactId: string };
    EditContact: { contactId: string };
  }
}

export const contactRoutes = {
  ContactList: { path: "contacts", component: ContactListScreen, access: "contacts.view" },
  NewContact: { path: "contacts/new", component: NewContactScreen, access: "contacts.create" },
  ContactDetail: {
    path: "contacts/:contactId",
    component: ContactDetailScreen,
    access: "contacts.view"
  },
  EditContact: {
    path: "contacts/:contactId/edit",
    component: EditContactScreen,
    access: "contacts.manage"
  }
} satisfies RouteTable;
