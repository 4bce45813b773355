export { ContactDetailScreen } from "./ContactDetailScreen";
export { ContactListScreen } from "./ContactListScreen";
export { EditContactScreen } from "./EditContactScreen";
export { NewContactScreen } from "./NewContactScreen";
