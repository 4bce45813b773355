import type { ValidationRule } from "@tradehall/shared";
import i18next from "i18next";
import {
  get,
  set,
  useForm,
  type DefaultValues,
  type FieldValues,
  type Resolver,
  type UseFormReturn
} from "react-hook-form";
import type { z } from "zod";

/** A schema that exists only in the app can pass its translated text as `params.message`. */
function describeIssue(issue: z.core.$ZodIssue): string {
  if (issue.input == null || issue.input === "") return i18next.t("common.validation.required");
  switch (issue.code) {
    case "too_big":
      return i18next.t(
        issue.origin === "array" ? "common.validation.tooMany" : "common.validation.tooLong",
        { maximum: issue.maximum }
      );
    case "too_small":
      return i18next.t("common.validation.required");
    case "invalid_format":
      return i18next.t(
        issue.format === "email" ? "common.validation.email" : "common.validation.invalid"
      );
    case "custom": {
      const rule: ValidationRule | undefined = issue.params?.rule;
      return (
        issue.params?.message ??
        i18next.t(`common.validation.${rule ?? "invalid"}`, { replace: issue.params })
      );
    }
    default:
      return i18next.t("common.validation.invalid");
  }
}

function createResolver<Values extends FieldValues>(schema: z.ZodType<Values>): Resolver<Values> {
  return values => {
    const result = schema.safeParse(values, { reportInput: true });
    if (result.success) return { values: result.data, errors: {} };
    const errors = {};
    for (const issue of result.error.issues) {
      const path = issue.path.join(".");
      if (!get(errors, path))
        set(errors, path, { type: issue.code, message: describeIssue(issue) });
    }
    return { values: {}, errors };
  };
}

/** A form validated by the same zod schema that the server uses, with errors in the user's words. */
export function useSchemaForm<Values extends FieldValues>(
  schema: z.ZodType<Values>,
  defaultValues: NoInfer<DefaultValues<Values>>
): UseFormReturn<Values> {
  return useForm<Values>({ resolver: createResolver(schema), defaultValues });
}
