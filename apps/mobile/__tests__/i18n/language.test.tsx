import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { DOCUMENT_ID, buildPurchaseOrder, renderDocument } from "../purchases/purchaseFixtures";
import { createFakeServices } from "../support/fakeServices";
import { BUSINESS_PATH } from "../support/fixtures";
import { pressButton, renderApp, typeText } from "../support/renderApp";

function buildDeviceOverride(locale) {
  return { device: { ...createFakeServices("").device, locale } };
}

function renderSettings(locale) {
  return renderApp({ path: "settings", serviceOverrides: buildDeviceOverride(locale) });
}

async function chooseFrench() {
  await pressButton(/^Language/);
  const option = await screen.findByRole("radio", { name: "Français" });
  await act(async () => void fireEvent.press(option));
}

describe("the app's language", () => {
  it("follows the device by default", async () => {
    await renderSettings("es-MX");
    expect(await screen.findByText("Ajustes")).toBeVisible();
  });

  it("is English on a device whose language is not supported", async () => {
    await renderSettings("de-DE");
    expect(await screen.findByText("Settings")).toBeVisible();
  });

  it("changes as soon as it is chosen in Settings", async () => {
    await renderSettings("en-GB");
    await chooseFrench();
    expect(await screen.findByText("Réglages")).toBeVisible();
  });
});

it("reads an amount that is typed with a decimal comma", async () => {
  const route = `POST ${BUSINESS_PATH}/money-movements`;
  const { server } = await renderApp({
    path: "accounts/record/contribution",
    serviceOverrides: buildDeviceOverride("fr-FR"),
    handlers: {
      [`GET ${BUSINESS_PATH}/accounts`]: [
        { key: "bank", type: "bank", name: null, locationId: null }
      ],
      [route]: {}
    }
  });
  await typeText("Montant", "1 250,5");
  await pressButton("Enregistrer");
  await waitFor(() => expect(server.getRequests(route)[0].body.amount).toBe("1250.5"));
});

it("drafts a document's email in the business's language, not the app's", async () => {
  await renderDocument(buildPurchaseOrder(), {
    path: `documents/purchases/${DOCUMENT_ID}/email`,
    serviceOverrides: buildDeviceOverride("es-ES")
  });
  expect(await screen.findByLabelText("Mensaje")).toHaveDisplayValue(/Here is our purchase order/);
});
