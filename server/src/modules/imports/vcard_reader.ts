import libqp from "libqp";
import vCard from "vcf";
import { ApiError } from "../../http/api_error";
import type { SourceTable } from "./source_table";

const HEADERS = ["Name", "Company", "Email", "Phone", "Address", "Tags"];

/** Returns the components of the first property called `name`, decoded and unescaped. */
function readComponents(card: vCard, name: string, separator = ";"): string[] {
  const [property] = [card.get(name) ?? []].flat();
  if (!property) return [];
  const isQuotedPrintable = /quoted-printable/i.test(JSON.stringify(property.toJSON()[1]));
  const value = isQuotedPrintable
    ? libqp.decode(property.valueOf()).toString()
    : property.valueOf();
  return value.split(new RegExp(`(?<!\\\\)${separator}`)).map(component =>
    component
      .replace(/\\n|\r?\n/gi, ", ")
      .replace(/\\(.)/g, "$1")
      .trim()
  );
}

function joinComponents(components: (string | undefined)[], separator: string): string {
  return components.filter(Boolean).join(separator);
}

function readCard(card: vCard): string[] {
  const [familyName, givenName, middleName] = readComponents(card, "n");
  return [
    readComponents(card, "fn").join(";") ||
      joinComponents([givenName, middleName, familyName], " "),
    readComponents(card, "org")[0] ?? "",
    readComponents(card, "email")[0] ?? "",
    readComponents(card, "tel")[0]?.replace(/^tel:/i, "") ?? "",
    joinComponents(readComponents(card, "adr"), ", "),
    joinComponents(readComponents(card, "categories", ","), ", ")
  ];
}

/** Returns one row for each card. `text` must have LF line ends. */
export function readVcardTable(text: string): SourceTable {
  // vcf needs CRLF line ends, and does not join vCard 2.1's quoted-printable soft line breaks.
  const joinedText = text.replace(/^[^:\n]*QUOTED-PRINTABLE(?:.*=\n)+/gim, lines =>
    lines.replaceAll("=\n", "")
  );
  try {
    const cards = vCard.parse(joinedText.trim().replace(/\n+/g, "\r\n"));
    return {
      headers: HEADERS,
      defaultSeparator: ".",
      rows: cards.map((card, index) => ({ rowNumber: index + 1, cells: readCard(card) }))
    };
  } catch (error) {
    throw new ApiError("IMPORT_FORMAT_UNSUPPORTED", `vCard could not be read: ${String(error)}`);
  }
}
