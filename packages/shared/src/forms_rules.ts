export const FORM_FIELD_TYPES = [
  "shortText",
  "longText",
  "number",
  "date",
  "singleChoice",
  "multipleChoice",
  "checkbox",
  "email",
  "phone"
] as const;
export type FormFieldType = (typeof FORM_FIELD_TYPES)[number];

export const MAX_FORM_COUNT = 100;
export const MAX_FORM_FIELD_COUNT = 50;
export const MAX_FORM_OPTION_COUNT = 30;
export const MAX_ANSWER_LENGTHS = { shortText: 200, longText: 2000 };

export function isChoiceType(type: FormFieldType): boolean {
  return type === "singleChoice" || type === "multipleChoice";
}
