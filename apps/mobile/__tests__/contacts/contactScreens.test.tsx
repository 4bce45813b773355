import { screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { buildMember, buildPage, BUSINESS_PATH } from "../support/fixtures";
import { pressButton, renderApp, typeText } from "../support/renderApp";

const CONTACTS_PATH = `${BUSINESS_PATH}/contacts`;
const MILL = {
  id: "00000000-0000-4000-8000-000000000011",
  name: "Mill Farm",
  kind: "supplier",
  phone: "+44 (0)7700 900123",
  email: "",
  address: "",
  taxNumber: "",
  tags: [],
  isArchived: false
};
const ORCHARD = { ...MILL, id: "00000000-0000-4000-8000-000000000012", name: "Orchard Row" };

it("shows the empty state without contacts", async () => {
  await renderApp({ path: "contacts", handlers: { [`GET ${CONTACTS_PATH}`]: buildPage([]) } });
  expect(await screen.findByText("No contacts yet")).toBeVisible();
});

it("searches the picker's cached contacts while offline", async () => {
  const { setOnline } = await renderApp({
    path: "products/new",
    handlers: { [`GET ${CONTACTS_PATH}`]: buildPage([MILL, ORCHARD]) }
  });
  await pressButton(/^Preferred supplier/);
  await screen.findByText("Mill Farm");
  await setOnline(false);
  await typeText("Search name, phone or email", "orch");
  await waitFor(() => expect(screen.queryByText("Mill Farm")).toBeNull());
  expect(screen.getByText("Orchard Row")).toBeOnTheScreen();
});

it("explains a malformed email beside its field", async () => {
  await renderApp({ path: "contacts/new" });
  await typeText("Email", "mill@");
  await pressButton("Save contact");
  expect(await screen.findByText(/Enter an email address like/)).toBeVisible();
});

it("offers a cashier no kind but customer", async () => {
  await renderApp({
    path: "contacts/new",
    handlers: { "GET /me/memberships": [buildMember("cashier")] }
  });
  await screen.findByLabelText("Name");
  expect(screen.queryByRole("radio", { name: "Supplier" })).toBeNull();
});

it("dials the phone number without its formatting", async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(undefined);
  await renderApp({
    path: `contacts/${MILL.id}`,
    handlers: { [`GET ${CONTACTS_PATH}/${MILL.id}`]: MILL }
  });
  await pressButton(/^Phone/);
  expect(Linking.openURL).toHaveBeenCalledWith("tel:+447700900123");
});
