export { EditFormScreen } from "./EditFormScreen";
export { FillFormScreen } from "./FillFormScreen";
export { FormDetailScreen } from "./FormDetailScreen";
export { FormListScreen } from "./FormListScreen";
export { FormResponseScreen } from "./FormResponseScreen";
export { NewFormScreen } from "./NewFormScreen";
