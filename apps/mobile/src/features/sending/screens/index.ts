import { guardSide } from "../../documents/guardSide";
import { EmailDocumentScreen } from "./EmailDocumentScreen";

export { RemindCustomerScreen } from "./EmailDocumentScreen";

export const GuardedEmailDocumentScreen = guardSide("manage", EmailDocumentScreen);
