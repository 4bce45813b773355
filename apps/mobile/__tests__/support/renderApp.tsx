import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { App } from "../../src/App";
import { startFakeServer } from "./fakeServer";
import { createFakeServices } from "./fakeServices";
import { buildDefaultHandlers } from "./defaultHandlers";
import { SESSION } from "./fixtures";

function launchApp(services, path) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`tradehall://${path}`);
  render(<App services={services} />);
}

/** Renders the entire app at the deep link `path`, against a fake server. */
export async function renderApp({
  path = "feed",
  handlers = {},
  isSignedIn = true,
  serviceOverrides = {}
} = {}) {
  const server = await startFakeServer({ ...buildDefaultHandlers(), ...handlers });
  const services = createFakeServices(server.url, serviceOverrides);
  if (isSignedIn) {
    services.openStorage("device").setItem("installationId", services.device.generateId());
    await services.tokenStorage.writeSecret(JSON.stringify(SESSION));
  }
  launchApp(services, path);

  return {
    server,
    chatServer: server.chatServer,
    services,
    setOnline: isOnline => act(async () => services.connectivity.setOnline(isOnline)),
    restartApp(nextPath = path) {
      screen.unmount();
      launchApp(services, nextPath);
    }
  };
}

export async function pressButton(name) {
  const button = await screen.findByRole("button", { name, disabled: false });
  await act(async () => void fireEvent.press(button));
}

export async function chooseOption(name) {
  const option = await screen.findByRole("radio", { name });
  await act(async () => void fireEvent.press(option));
}

export async function typeText(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}
