import { pressButtons } from "../../support/buttons";

const LANGUAGES = [
  { code: "fr", locale: "fr-FR", openShift: "Ouvrir la session", charge: /^Encaisser/ },
  { code: "es", locale: "es-ES", openShift: "Abrir turno", charge: /^Cobrar/ }
];

// Each row: the capture's name, its route, its login, the path to open and the buttons to press.
function listRows({ openShift, charge }) {
  const fillCart = [openShift, /Cheddar/, /Croissant/];
  return [
    ["workspace", "Workspace", "Owner", "/workspace"],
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
  listRows(language).map(([name, route, login, path, ...buttonNames]) => ({
    name: `${language.code}-${name}`,
    route,
    login,
    path,
    locale: language.locale,
    prepare: pressButtons(...buttonNames)
  }))
);
