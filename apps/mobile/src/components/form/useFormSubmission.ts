import { useRef } from "react";
import {
  get,
  useFormState,
  type FieldValues,
  type Path,
  type UseFormReturn
} from "react-hook-form";
import { describeError } from "../../i18n/describeError";
import { getProblem } from "../../services/api/requestError";
import { useServices } from "../../services/appRuntime";

export interface FormSubmission {
  submitForm(): Promise<void>;
  isSubmitting: boolean;
  /** A failure that belongs to no field. */
  errorMessage: string | undefined;
}

/** Submits at most once at a time, and shows a refusal beside the field that the server names. */
export function useFormSubmission<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  onSubmit: (values: Values) => Promise<unknown>
): FormSubmission {
  const { crashReporter } = useServices();
  const { isSubmitting, errors } = useFormState({ control: form.control });
  const isSubmittingRef = useRef(false);

  async function submitValues(values: Values): Promise<void> {
    try {
      await onSubmit(values);
    } catch (error) {
      const problem = getProblem(error);
      if (!problem) crashReporter.reportError(error);
      const field = problem?.field;
      const isFormField = field !== undefined && get(values, field) !== undefined;
      form.setError(
        isFormField ? (field as Path<Values>) : "root",
        { message: describeError(error) },
        { shouldFocus: true }
      );
    }
  }

  async function submitForm(): Promise<void> {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    await form.handleSubmit(submitValues)();
    isSubmittingRef.current = false;
  }

  return { submitForm, isSubmitting, errorMessage: errors.root?.message };
}
