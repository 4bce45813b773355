import {
  MAX_PERSISTED_CACHE_LENGTH,
  MEMBERSHIPS_QUERY_KEY,
  serializeWithinLimit
} from "../../src/services/queryCache";

function buildQuery(queryKey, dataUpdatedAt, shareOfLimit) {
  return {
    queryKey,
    state: { dataUpdatedAt, data: "x".repeat(MAX_PERSISTED_CACHE_LENGTH * shareOfLimit) }
  };
}

function listPersistedKeys(queries) {
  const text = serializeWithinLimit({
    timestamp: 0,
    buster: "1",
    clientState: { mutations: [], queries }
  });
  return JSON.parse(text).clientState.queries.map(query => query.queryKey[0]);
}

it("drops the least recently loaded query past the limit", () => {
  const queries = [
    buildQuery(["old"], 1, 0.4),
    buildQuery(["new"], 3, 0.4),
    buildQuery(["middle"], 2, 0.4)
  ];
  expect(listPersistedKeys(queries)).toEqual(["new", "middle"]);
});

it("keeps the memberships however old they are", () => {
  const queries = [buildQuery(["new"], 2, 0.6), buildQuery(MEMBERSHIPS_QUERY_KEY, 1, 0.6)];
  expect(listPersistedKeys(queries)).toEqual(MEMBERSHIPS_QUERY_KEY);
});

it("keeps older queries when one query alone exceeds the limit", () => {
  expect(listPersistedKeys([buildQuery(["huge"], 2, 1), buildQuery(["small"], 1, 0.1)])).toEqual([
    "small"
  ]);
});
