import { expect, it } from "vitest";
import { ROUTES } from "../../src/modules";
import { OPERATIONS, resolveSchema } from "./operations";

/** Returns every schema within `schema`, with the keys that lead to it. An array's key is 0. */
function listFields(unresolvedSchema, keys = []) {
  const schema = resolveSchema(unresolvedSchema);
  const children = [
    ...Object.entries(schema.properties ?? {}),
    ...(schema.items ? [[0, schema.items]] : [])
  ];
  return [
    { keys, schema },
    ...(schema.anyOf ?? schema.oneOf ?? []).flatMap(variant => listFields(variant, keys)),
    ...children.flatMap(([key, child]) => listFields(child, [...keys, key]))
  ];
}

const FIELDS = OPERATIONS.flatMap(operation =>
  listFields(operation.schema).map(field => ({
    ...field,
    operation,
    name: `${operation.operationId} ${field.keys.join(".")}`
  }))
);

function isLimited({ type, maxLength, maxItems, format, pattern, enum: values }) {
  if ([type].flat().includes("array")) return maxItems !== undefined;
  return ![type].flat().includes("string") || Boolean(maxLength ?? format ?? pattern ?? values);
}

it("states a limit for every string and array of a body", () => {
  const unlimitedFields = FIELDS.filter(
    ({ keys, schema }) => keys[0] === "body" && !isLimited(schema)
  );
  expect(unlimitedFields.map(field => field.name)).toEqual([]);
});

const TOP_LEVEL_ARRAYS = FIELDS.filter(
  ({ keys, schema }) => keys.length === 2 && keys[0] === "body" && schema.maxItems
);

// Reporting each of 100,000 invalid items would take seconds.
it.each(TOP_LEVEL_ARRAYS)(
  "refuses an oversized $name without validating its items",
  ({ operation, keys: [, key] }) => {
    const route = ROUTES.find(({ operationId }) => operationId === operation.operationId);
    const { error } = route.body.safeParse({ [key]: Array(100_000).fill({}) });
    expect(error.issues.filter(issue => issue.path[0] === key).map(issue => issue.code)).toEqual([
      "too_big"
    ]);
  }
);
