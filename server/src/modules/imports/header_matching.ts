import type { ImportField, ImportKind } from "@tradehall/shared";
import type { Cell, ColumnMapping } from "./source_table";

const MAX_HEADER_ROW_INDEX = 20;

/** The normalised headers that name each field, best first. */
const HEADER_NAMES: { [Kind in ImportKind]: Record<ImportField<Kind>, string> } = {
  products: {
    name: "name, product name, item name, title, product, item, nombre, producto, articulo, nom, produit, description, descripcion",
    variant: "variant, variant name, variation name, option 1 value, variante",
    price:
      "price, regular price, variant price, unit price, selling price, retail price, sales price, sale price, default price, precio, precio de venta, pvp, prix, prix de vente",
    sku: "sku, variant sku, item code, product code, code, reference, ref, codigo, referencia",
    barcode:
      "barcode, bar code, variant barcode, gtin, ean, upc, gtin upc ean or isbn, codigo de barras, code barres",
    category:
      "category, category name, categories, product category, department, categoria, categorie",
    cost: "cost, cost price, unit cost, cost per item, purchase price, default unit cost, supply price, coste, costo, precio de compra, cout, prix d achat",
    taxRate: "tax rate, vat rate, tax, vat, gst, iva, tva, impuesto",
    stock:
      "stock, quantity, qty, on hand, stock quantity, current quantity, variant inventory qty, opening stock, in stock, existencias, cantidad, en inventario, quantite",
    reorderLevel:
      "reorder level, reorder point, low stock, low stock amount, minimum stock, stock minimo, existencias bajas",
    unit: "unit, sold by, unidad, unite",
    type: "goods or service, item type"
  },
  contacts: {
    name: "name, full name, display name, contact name, customer name, supplier name, contact, customer, supplier, nombre, nom",
    firstName: "first name, given name, prenom",
    middleName: "middle name, additional name",
    lastName: "last name, family name, surname, apellido, apellidos",
    company:
      "company, company name, organization name, organization 1 name, organization, organisation, empresa, societe",
    kind: "kind, contact type, type, tipo",
    email:
      "email, e mail, email address, e mail address, e mail 1 value, correo, correo electronico, courriel",
    phone:
      "phone, phone number, telephone, mobile, mobile phone, phone 1 value, primary phone, business phone, home phone, tel, telefono, movil",
    address:
      "address, address 1 street, street, street address, business street, home street, address 1, address line 1, direccion, adresse",
    city: "city, town, address 1 city, business city, home city, ciudad, ville",
    postcode:
      "postcode, postal code, zip, zip code, address 1 postal code, business postal code, home postal code, codigo postal, code postal",
    taxNumber: "tax number, vat number, tax id, vat id, nif, cif",
    tags: "tags, labels, groups, categories, etiquetas"
  }
};

/**
 * Drops case, accents, punctuation, and qualifiers such as the store in "Price [High Street]".
 * A question mark stays, because "In stock?" holds a yes or no, not a quantity.
 */
function normalizeHeader(header: Cell): string {
  return String(header)
    .normalize("NFD")
    .toLowerCase()
    .replace(/\[.*?\]|\(.*?\)|[^a-z0-9?]/g, "");
}

/** Matches each field to the column with its best name, among the columns that `isUsable` accepts. */
export function matchHeaders(
  kind: ImportKind,
  headers: Cell[],
  isUsable: (columnIndex: number) => boolean = () => true
): ColumnMapping {
  const normalizedHeaders = headers.map((header, index) =>
    isUsable(index) ? normalizeHeader(header) : ""
  );
  const matches = Object.entries(HEADER_NAMES[kind]).flatMap(([field, names]) => {
    const columnIndexes = names
      .split(",")
      .map(name => normalizedHeaders.indexOf(normalizeHeader(name)));
    const columnIndex = columnIndexes.find(index => index >= 0);
    return columnIndex === undefined ? [] : [[field, columnIndex]];
  });
  return Object.fromEntries(matches);
}

/**
 * Returns the row near the top that names the most fields, so that title rows are passed over.
 * Between rows that name equally many, the first with several cells wins.
 */
export function findHeaderRow(
  kind: ImportKind,
  rows: Cell[][]
): { index: number; matchCount: number } {
  const candidates = rows.slice(0, MAX_HEADER_ROW_INDEX).map((cells, index) => ({
    index,
    matchCount: Object.keys(matchHeaders(kind, cells)).length,
    cellCount: Math.min(cells.filter(cell => cell !== "").length, 2)
  }));
  return (
    candidates.sort((a, b) => b.matchCount - a.matchCount || b.cellCount - a.cellCount)[0] ?? {
      index: 0,
      matchCount: 0
    }
  );
}
