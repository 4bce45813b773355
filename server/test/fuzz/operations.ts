import openApi from "../../openapi.json";

export function resolveSchema(schema) {
  return schema.$ref ? openApi.components.schemas[schema.$ref.split("/").at(-1)] : schema;
}

function buildParameterSchema(parameters, location) {
  const selected = parameters.filter(parameter => parameter.in === location);
  return {
    type: "object",
    properties: Object.fromEntries(selected.map(({ name, schema }) => [name, schema])),
    required: selected.filter(parameter => parameter.required).map(parameter => parameter.name)
  };
}

/** Every HTTP operation, with one JSON schema for its `{ params, query, body }`. */
export const OPERATIONS = Object.entries(openApi.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, { operationId, parameters = [], requestBody }]) => {
    const bodySchema = requestBody?.content["application/json"]?.schema;
    const properties = {
      params: buildParameterSchema(parameters, "path"),
      query: buildParameterSchema(parameters, "query"),
      ...(bodySchema && { body: bodySchema })
    };
    const schema = { type: "object", properties, required: Object.keys(properties) };
    return { operationId, method, path, schema };
  })
);

export const SOCKET_EVENTS = Object.entries(openApi.components.schemas.ClientEvents.properties).map(
  ([type, event]) => ({ type, schema: event.properties.payload })
);

// An address cannot hold an unpaired surrogate.
function toAddressText(value) {
  return (typeof value === "object" ? JSON.stringify(value) : String(value)).toWellFormed();
}

export function sendOperation(client, { method, path }, { params, query, body }) {
  const filledPath = path.replace(/{(\w+)}/g, (_match, name) =>
    encodeURIComponent(toAddressText(params[name]))
  );
  const queryEntries = Object.entries(query).flatMap(([name, value]) =>
    [value].flat().map(item => [name, toAddressText(item)])
  );
  const request = client[method](filledPath).query(new URLSearchParams(queryEntries).toString());
  return body === undefined ? request : request.type("json").send(JSON.stringify(body));
}
