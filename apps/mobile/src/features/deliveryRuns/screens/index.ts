export { ProofScreen } from "./ProofScreen";
export { EditRunScreen, NewRunScreen } from "./RunFormScreens";
export { OwnRunListScreen, RunListScreen } from "./RunListScreens";
export { RunScreen } from "./RunScreen";
export { StopScreen } from "./StopScreen";
