import { findButton } from "./device";

/** Returns a capture's `prepare` step, which presses the first button of each name in turn. */
export function pressButtons(...names) {
  return async page => {
    for (const name of names) await findButton(page, name).first().click();
  };
}
