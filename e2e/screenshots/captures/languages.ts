import { pressButtons } from "../../support/buttons";
import { findButton } from "../../support/device";

const LANGUAGES = [
  { code: "fr", locale: "fr-FR", openShift: "Ouvrir la session", charge: /^Encaisser/ },
  { code: "es", locale: "es-ES", openShift: "Abrir turno", charge: /^Cobrar/ }
];

const scrollToTools = page =>
  findButton(page, "Contacts")
    .or(findButton(page, "Contactos"))
    .evaluate(tile => tile.scrollIntoView());

// Each row: the capture's name, its route, its login, the path to open and the steps to take.
function listRows({ openShift, charge }) {
  const fillCart = [openShift, /Cheddar/, /Croissant/];
  return [
    ["workspace", "Workspace", "Owner", "/workspace"],
    ["tools", "Workspace", "Owner", "/workspace", scrollToTools],
    ["pos", "Pos", "Owner", "/pos", ...fillCart],
    ["pos-payment", "Pos", "Owner", "/pos", ...fillCart, charge],
    ["invoice", "Document", "Owner", "/sales", /^Harbour Café.*INV-/],
    ["conversation", "Conversation", "Owner", "/chats", /^Valley Dairy/],
    ["listing", "Listing", "Owner", "/discover", /^Salted butter/],
    ["contact", "ContactDetail", "Owner", "/contacts", /^Harbour Café/],
    ["lead", "Lead", "Owner", "/leads", /Harbour Café.*Weekly bread order/],
    ["table", "OpenOrder", "Restaurant", "/floor", /^Table 2/],
    ["stay", "Booking", "Hotel", "/availability", /^Amelia Hart/],
    ["lesson", "Session", "School", "/schedule", /^Piano beginners/]
  ];
}

export const captures = LANGUAGES.flatMap(language =>
  listRows(language).map(([name, route, login, path, ...steps]) => ({
    name: `${language.code}-${name}`,
    route,
    login,
    path,
    locale: language.locale,
    prepare: pressButtons(...steps)
  }))
);
