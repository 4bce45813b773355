export { ImportContactsScreen, ImportProductsScreen } from "./ImportScreen";
