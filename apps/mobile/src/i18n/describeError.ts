import i18next from "i18next";
import { getProblem, type RequestProblem } from "../services/api/requestError";

export function describeProblem({ code, parameters }: RequestProblem): string {
  // A newer server can send a code that this release does not know.
  return i18next.t(`errors.${code}`, {
    replace: parameters,
    defaultValue: i18next.t("errors.INTERNAL_ERROR")
  });
}

/** Returns what went wrong, in the user's words. */
export function describeError(error: unknown): string {
  const problem = getProblem(error);
  return problem ? describeProblem(problem) : i18next.t("errors.INTERNAL_ERROR");
}
