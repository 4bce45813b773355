import { test as baseTest, expect } from "@playwright/test";
import { closeDevices } from "../../support/calls";

/** Fails a test whose page throws or logs an error. */
export const test = baseTest.extend({
  async page({ page, browser }, use) {
    const errors = [];
    page.on("pageerror", error => errors.push(error.message));
    page.on("console", message => {
      // Chromium itself logs each refused request, which the offline and error states need.
      if (message.type() === "error" && !message.text().startsWith("Failed to load resource"))
        errors.push(message.text());
    });
    await use(page);
    await closeDevices({ browser });
    expect(errors).toEqual([]);
  }
});
