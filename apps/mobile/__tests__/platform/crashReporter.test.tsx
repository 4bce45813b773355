import * as Sentry from "@sentry/react-native";
import { screen } from "@testing-library/react-native";
import { createSentryCrashReporter } from "../../src/platform/native/crashReporter";
import { buildMember } from "../support/fixtures";
import { renderApp } from "../support/renderApp";

jest.mock("@sentry/react-native", () => ({ init: jest.fn(), captureException: jest.fn() }));

afterEach(() => jest.clearAllMocks());

it("does not start Sentry without a DSN", () => {
  createSentryCrashReporter("");
  expect(Sentry.init).not.toHaveBeenCalled();
});

it("reports a render error to Sentry and shows the recovery screen", async () => {
  // React logs the error that the boundary catches.
  const consoleError = jest.spyOn(console, "error").mockImplementation(() => undefined);
  await renderApp({
    handlers: { "GET /me/memberships": [buildMember("owner", { currency: "ZZZ" })] },
    serviceOverrides: {
      crashReporter: createSentryCrashReporter("https://key@sentry.example.test/1")
    }
  });
  await screen.findByText("Something went wrong");
  consoleError.mockRestore();
  expect(Sentry.captureException).toHaveBeenCalledWith(expect.any(RangeError));
});
