export { AccountDetailScreen } from "./AccountDetailScreen";
export { AccountListScreen } from "./AccountListScreen";
export { MoveMoneyScreen } from "./MoveMoneyScreen";
export { NewAccountScreen } from "./NewAccountScreen";
