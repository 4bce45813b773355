import { screen } from "@testing-library/react-native";
import { MAX_FILE_BYTES } from "@tradehall/shared";
import { buildProblem } from "../support/fakeServer";
import { pressButton, renderApp } from "../support/renderApp";

const PHOTO = { uri: "file:///me.jpg", name: "me.jpg", type: "image/jpeg", sizeBytes: 100 };
const MEDIA = { id: "00000000-0000-4000-8000-000000000009", thumbnailUrl: "/media/9/thumbnail" };

async function chooseAvatar(uploadResponse, pickResult = { status: "picked", files: [PHOTO] }) {
  const app = await renderApp({
    path: "profile/edit",
    handlers: { "POST /media": uploadResponse }
  });
  app.services.media.pickFiles.mockResolvedValue(pickResult);
  await pressButton("Add photo");
  await pressButton("Choose from library");
  return app;
}

function neverRespond() {
  return new Promise(() => {});
}

describe("uploading a photo", () => {
  it("disables saving while it is in progress", async () => {
    await chooseAvatar(neverRespond);
    await screen.findByLabelText("Uploading me.jpg");
    expect(await screen.findByRole("button", { name: "Save", disabled: true })).toBeOnTheScreen();
  });

  it("enables saving again after it is cancelled", async () => {
    await chooseAvatar(neverRespond);
    await pressButton("Cancel me.jpg");
    expect(await screen.findByRole("button", { name: "Save", disabled: false })).toBeOnTheScreen();
  });

  it("succeeds on Retry after a failure", async () => {
    const { server } = await chooseAvatar(buildProblem("INTERNAL_ERROR"));
    await screen.findByText(/^Something went wrong/);
    server.handlers["POST /media"] = MEDIA;
    await pressButton("Retry me.jpg");
    expect(await screen.findByRole("button", { name: "Change photo" })).toBeOnTheScreen();
  });

  it("shows the limit for an oversized file without sending it", async () => {
    const { server } = await chooseAvatar(MEDIA, {
      status: "picked",
      files: [{ ...PHOTO, sizeBytes: MAX_FILE_BYTES + 1 }]
    });
    await screen.findByText("That file is too large. The limit is 25 MB.");
    expect(server.getRequests("POST /media")).toEqual([]);
  });

  it("offers the settings link when access is denied", async () => {
    await chooseAvatar(MEDIA, { status: "denied" });
    expect(await screen.findByRole("button", { name: "Open settings" })).toBeOnTheScreen();
  });
});
