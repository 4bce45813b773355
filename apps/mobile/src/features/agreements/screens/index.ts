export { AgreementScreen } from "./AgreementScreen";
export { AgreementListScreen } from "./AgreementListScreen";
export { EditAgreementScreen } from "./EditAgreementScreen";
export { NewAgreementScreen } from "./NewAgreementScreen";
