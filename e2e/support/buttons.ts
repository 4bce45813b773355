import { findButton } from "./device";

/**
 * Returns a capture's `prepare` step. It presses the first button of each name in turn, and calls
 * each function among `steps` with the page. Without `steps` there is nothing to prepare.
 */
export function pressButtons(...steps) {
  if (steps.length === 0) return undefined;
  return async page => {
    for (const step of steps)
      await (typeof step === "function" ? step(page) : findButton(page, step).first().click());
  };
}
