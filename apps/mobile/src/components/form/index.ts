export * from "./fields";
export * from "./FormDecimalField";
export * from "./FormScreen";
export * from "./useFormSubmission";
export * from "./useSchemaForm";
