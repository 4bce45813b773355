import { screen, waitFor } from "@testing-library/react-native";
import { buildProblem } from "../support/fakeServer";
import { pressButton, typeText } from "../support/renderApp";
import {
  buildPurchaseOrder,
  DOCUMENT_ID,
  getDocumentApiPath,
  renderDocument
} from "./purchaseFixtures";

const ORDER = buildPurchaseOrder();
const API_PATH = getDocumentApiPath(ORDER);

describe("sending a document", () => {
  it("passes its link to the share sheet", async () => {
    const printer = { shareLink: jest.fn() };
    const url = "https://example.test/shared/document?token=t";
    await renderDocument(ORDER, {
      handlers: { [`PUT ${API_PATH}/link`]: { url } },
      serviceOverrides: { printer }
    });
    await pressButton("Send");
    await pressButton(/^Share link/);
    await waitFor(() => expect(printer.shareLink).toHaveBeenCalledWith(url, "PO-2026-0001"));
  });

  it("offers only the PDF of a draft", async () => {
    await renderDocument(buildPurchaseOrder({ status: "draft", number: null }));
    await pressButton("PDF");
    expect(await screen.findByText("Share PDF")).toBeVisible();
    expect(screen.queryByText("Email")).toBeNull();
  });

  it("shows an email that could not be sent", async () => {
    const event = {
      id: DOCUMENT_ID,
      kind: "email",
      recipient: "a@example.test",
      mailStatus: "failed"
    };
    await renderDocument(ORDER, { sending: { events: [event] } });
    expect(await screen.findByText("Email not sent")).toBeVisible();
  });

  it("keeps the message when the daily limit refuses the email", async () => {
    await renderDocument(ORDER, {
      path: `documents/purchases/${DOCUMENT_ID}/email`,
      handlers: {
        [`POST ${API_PATH}/emails`]: buildProblem("EMAIL_LIMIT_REACHED", {
          parameters: { limit: "200" }
        })
      }
    });
    await typeText("Message", "By Friday, please");
    await pressButton("Send email");
    expect(await screen.findByText(/You can email 200 documents/)).toBeVisible();
    expect(screen.getByLabelText("Message")).toHaveDisplayValue("By Friday, please");
  });
});
