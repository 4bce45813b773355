import { guardSide } from "../guardSide";
import { DocumentListScreen } from "./DocumentListScreen";
import { DocumentScreen } from "./DocumentScreen";
import { EditDocumentScreen } from "./EditDocumentScreen";
import { NewDocumentScreen } from "./NewDocumentScreen";
import { OpeningBalanceScreen } from "./OpeningBalanceScreen";
import { PaymentScreen } from "./PaymentScreen";
import { RecordPaymentScreen } from "./RecordPaymentScreen";
import { StatementScreen } from "./StatementScreen";

export { DeliverOrderScreen } from "./DeliverOrderScreen";
export { SalesScreen } from "./DocumentListScreen";

export const GuardedDocumentListScreen = guardSide("view", DocumentListScreen);
export const GuardedDocumentScreen = guardSide("view", DocumentScreen);
export const GuardedEditDocumentScreen = guardSide("manage", EditDocumentScreen);
export const GuardedNewDocumentScreen = guardSide("manage", NewDocumentScreen);
export const GuardedOpeningBalanceScreen = guardSide("manage", OpeningBalanceScreen);
export const GuardedPaymentScreen = guardSide("view", PaymentScreen);
export const GuardedRecordPaymentScreen = guardSide("manage", RecordPaymentScreen);
export const GuardedStatementScreen = guardSide("view", StatementScreen);
