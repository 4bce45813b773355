import { act, screen } from "@testing-library/react-native";
import { buildProblem, NO_RESPONSE } from "../support/fakeServer";
import { buildUser, SESSION } from "../support/fixtures";
import { pressButton, renderApp, typeText } from "../support/renderApp";

const FEED_EMPTY_TITLE = "Connect with people to see updates";

async function requestCode(handlers, email = "ada@example.test") {
  const app = await renderApp({
    isSignedIn: false,
    handlers: { "POST /auth/codes": null, ...handlers }
  });
  await typeText("Email address", email);
  await pressButton("Continue with email");
  return app;
}

async function submitCode(signInResponse, code = "12345678") {
  const app = await requestCode({ "POST /auth/signin": signInResponse });
  await typeText("Code", code);
  await pressButton("Sign in");
  return app;
}

afterEach(() => jest.useRealTimers());

describe("sign-in", () => {
  it("shows an error beside a malformed email address", async () => {
    await requestCode({}, "ada");
    expect(await screen.findByText("Enter an email address like name@example.com")).toBeVisible();
  });

  it("shows No connection when the server is unreachable", async () => {
    await requestCode({ "POST /auth/codes": NO_RESPONSE });
    expect(await screen.findByText(/^No connection/)).toBeVisible();
  });

  it("replaces the spinner with Retry after 15 seconds without a response", async () => {
    jest.useFakeTimers({
      advanceTimers: true,
      doNotFake: ["nextTick", "setImmediate", "queueMicrotask"]
    });
    await requestCode({ "POST /auth/codes": () => new Promise(() => {}) });
    await screen.findByRole("button", { name: "Continue with email", busy: true });
    await act(() => jest.advanceTimersByTimeAsync(15_000));
    expect(screen.getByRole("button", { name: "Retry" })).toBeEnabled();
  });

  it("keeps a refused code in its field beside the reason", async () => {
    await submitCode(buildProblem("SIGN_IN_CODE_INVALID", { field: "code" }));
    expect(await screen.findByText(/^That code is wrong/)).toBeVisible();
    expect(screen.getByLabelText("Code")).toHaveDisplayValue("12345678");
  });

  it("removes spaces from a pasted code", async () => {
    const { server } = await submitCode({ ...SESSION, user: buildUser() }, "1234 5678 ");
    await screen.findByText(FEED_EMPTY_TITLE);
    expect(server.getRequests("POST /auth/signin")[0].body.code).toBe("12345678");
  });

  it("stores the tokens in the keychain", async () => {
    const { services } = await submitCode({ ...SESSION, user: buildUser() });
    await screen.findByText(FEED_EMPTY_TITLE);
    expect(JSON.parse(await services.tokenStorage.readSecret()).tokens).toEqual(SESSION.tokens);
  });

  it("ignores a keychain entry left by an earlier installation", async () => {
    const { services, restartApp } = await renderApp();
    await screen.findByText(FEED_EMPTY_TITLE);
    services.openStorage("device").removeItem("installationId");
    restartApp();
    expect(await screen.findByLabelText("Email address")).toBeVisible();
  });
});

describe("after a 401", () => {
  const expiringUserHandler = {
    "GET /me": ({ accessToken }) =>
      accessToken === "access-2" ? buildUser() : buildProblem("UNAUTHENTICATED")
  };

  it("refreshes the tokens and repeats the request", async () => {
    await renderApp({
      handlers: {
        ...expiringUserHandler,
        "POST /auth/refresh": { accessToken: "access-2", refreshToken: "refresh-2" }
      }
    });
    expect(await screen.findByText(FEED_EMPTY_TITLE)).toBeVisible();
  });

  it("clears the tokens and shows sign-in when the refresh is refused", async () => {
    const { services } = await renderApp({
      handlers: { ...expiringUserHandler, "POST /auth/refresh": buildProblem("UNAUTHENTICATED") }
    });
    await screen.findByLabelText("Email address");
    expect(await services.tokenStorage.readSecret()).toBeNull();
  });

  it("keeps the tokens when the refresh gets no response", async () => {
    const { services } = await renderApp({
      handlers: { ...expiringUserHandler, "POST /auth/refresh": NO_RESPONSE }
    });
    await screen.findByText(/^No connection/);
    expect(await services.tokenStorage.readSecret()).toBe(JSON.stringify(SESSION));
  });
});
