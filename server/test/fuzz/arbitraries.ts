// Turns a JSON schema into fast-check values: mostly ordinary, so that requests get past
// validation, with edge cases and wrong types mixed in.
import fc from "fast-check";
import { resolveSchema } from "./operations";

// The server refuses loopback addresses, so a fuzzed webhook opens no connection.
const WEBHOOK_URL = "https://127.0.0.1/hook";

const WRONG_VALUES = [null, true, -1, 1.5, 1e21, "", "\0", "\ud800", "NaN", [], {}, [null]];
const EDGE_TEXTS = [
  "%_\\",
  "'; --",
  "a & (b | !:*",
  "<b>{{x}}</b>",
  "=1+1",
  "😀 ẞ İ",
  "a\r\nb",
  " "
];
const [YEAR_ZERO_DATE, YEAR_ZERO_TIME] = ["0000-01-01", "0000-01-01T00:00:00Z"];
const FORGED_CURSORS = [
  [YEAR_ZERO_TIME],
  [YEAR_ZERO_DATE],
  [YEAR_ZERO_DATE, YEAR_ZERO_TIME],
  ["\0"],
  [-1e30]
].map(keys =>
  Buffer.from(JSON.stringify([...keys, "00000000-0000-4000-8000-000000000000"])).toString(
    "base64url"
  )
);
const VALUES_BY_FORMAT = {
  date: {
    ordinary: ["2026-06-01", "2026-06-15", "2026-06-16", "2026-06-30"],
    edge: ["0000-01-01", "0001-01-01", "1900-01-01", "2024-02-29", "2099-12-31", "9999-12-31"]
  },
  "date-time": {
    ordinary: ["2026-06-15T11:00:00.000Z", "2026-06-16T09:30:00.000Z"],
    edge: ["0000-01-01T00:00:00Z", "1970-01-01T00:00:00Z", "9999-12-31T23:59:59.999999Z"]
  },
  decimal: {
    ordinary: ["1"],
    edge: ["0", "0.001", "0.000001", "2.5", "007", "100", "999999999", "999999999999"]
  },
  time: { ordinary: ["09:00", "17:30"], edge: ["00:00", "23:59", "24:00"] },
  email: { ordinary: ["ada@example.test"], edge: ["a+b@example.test", "@"] },
  uri: { ordinary: [WEBHOOK_URL], edge: ["not an address"] }
};
const ORDINARY_TEXTS_BY_NAME = {
  currency: ["GBP", "JPY"],
  timeZone: ["Europe/London", "Pacific/Kiritimati"],
  accountKey: ["bank", "card"],
  toAccountKey: ["bank", "card"],
  search: ["", "a", "milk"]
};

function mixValues(ordinary, edge) {
  return fc.oneof({ arbitrary: ordinary, weight: 8 }, { arbitrary: edge, weight: 1 });
}

function chooseValue({ ordinary, edge }) {
  return mixValues(fc.constantFrom(...ordinary), fc.constantFrom(...edge));
}

function createStringArbitrary(schema, name, listIds) {
  if (schema.format === "uuid") {
    const ids = listIds(name);
    if (name === "businessId") return fc.constantFrom(...ids);
    const newId = fc.noBias(fc.uuid({ version: 4 }));
    if (ids.length === 0) return newId;
    // A property named `id` is usually a client-generated id, and an existing one is the edge case.
    return name === "id"
      ? mixValues(newId, fc.constantFrom(...ids))
      : mixValues(fc.constantFrom(...ids), newId);
  }
  if (name === "cursor") return chooseValue({ ordinary: [""], edge: FORGED_CURSORS });
  if (schema.format) return chooseValue(VALUES_BY_FORMAT[schema.format]);
  const ordinary = ORDINARY_TEXTS_BY_NAME[name];
  if (schema.pattern && !ordinary) return fc.stringMatching(new RegExp(schema.pattern));
  return chooseValue({
    ordinary: ordinary ?? ["Sample", "oat-milk"],
    edge: [...EDGE_TEXTS, "W".repeat(schema.maxLength ?? 1000)]
  });
}

function createValidArbitrary(schema, name, listIds) {
  const variants = schema.anyOf ?? schema.oneOf;
  if (variants)
    return fc.oneof(...variants.map(variant => createArbitrary(variant, name, listIds)));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (Array.isArray(schema.type))
    return fc.oneof(
      ...schema.type.map(type => createValidArbitrary({ ...schema, type }, name, listIds))
    );
  const { minimum = 0, maximum = Number.MAX_SAFE_INTEGER, minItems = 0 } = schema;
  switch (schema.type) {
    case "string":
      return createStringArbitrary(schema, name, listIds);
    case "integer":
    case "number":
      return chooseValue({ ordinary: [Math.max(minimum, 1)], edge: [minimum, maximum] });
    case "boolean":
      return fc.boolean();
    case "array":
      return fc.array(createArbitrary(schema.items, name.replace(/s$/, ""), listIds), {
        minLength: minItems,
        maxLength: Math.min(minItems + 1, schema.maxItems ?? Infinity)
      });
    case "object":
      return fc
        .record(
          Object.fromEntries(
            Object.entries(schema.properties ?? {}).map(([key, property]) => [
              key,
              schema.required?.includes(key)
                ? createArbitrary(property, key, listIds)
                : fc.oneof(fc.constant(undefined), createArbitrary(property, key, listIds))
            ])
          )
        )
        .map(record =>
          Object.fromEntries(Object.entries(record).filter(([, value]) => value !== undefined))
        );
    default:
      return fc.constant(null);
  }
}

/** `listIds` returns the ids of existing records for a property's name, such as `productId`. */
export function createArbitrary(schema, name, listIds) {
  const valid = createValidArbitrary(resolveSchema(schema), name, listIds);
  if (["", "params", "query"].includes(name)) return valid;
  return fc.oneof(
    { arbitrary: valid, weight: 60 },
    { arbitrary: fc.constantFrom(...WRONG_VALUES), weight: 1 }
  );
}
