import { randomUUID } from "node:crypto";
import {
  CORE_MODULES,
  getPermissionModule,
  OPTIONAL_MODULES,
  PERMISSIONS
} from "@tradehall/shared";
import { describe, expect, it } from "vitest";
import { LOCATION_INPUT_PATTERN } from "../src/http/api_router";
import { isMemberAccess } from "../src/http/route";
import { ROUTES } from "../src/modules";
import {
  addMemberWithPermissions,
  addTestLocation,
  addTestMember,
  createTestBusiness,
  removeTestMember,
  setActiveModules
} from "./support/businesses";
import { createClient } from "./support/test_server";

const signedInRoutes = ROUTES.filter(route => !["public", "linkToken"].includes(route.access));
const memberRoutes = ROUTES.filter(route => isMemberAccess(route.access));
const permissionRoutes = memberRoutes.filter(route => route.access !== "member");
const optionalModuleRoutes = permissionRoutes.filter(
  route => !CORE_MODULES.includes(getPermissionModule(route.access))
);
const locationInputs = memberRoutes.flatMap(route =>
  Object.entries({
    params: route.path.match(/(?<={)\w+/g),
    query: Object.keys(route.query?.shape ?? {}),
    body: Object.keys(route.body?.shape ?? {})
  }).flatMap(([source, names]) =>
    names.filter(name => LOCATION_INPUT_PATTERN.test(name)).map(name => ({ route, source, name }))
  )
);

async function createBusinessWithAllModules() {
  const business = await createTestBusiness();
  await setActiveModules(business, OPTIONAL_MODULES);
  return business;
}

async function requestRefusal(
  client,
  route,
  businessId,
  { params = {}, query = {}, body = {} } = {}
) {
  const path = route.path.replace(
    /{(\w+)}/g,
    (_match, name) => ({ businessId, ...params })[name] ?? randomUUID()
  );
  const response = await client[route.method](path)
    .query(query)
    .send(route.body ? body : undefined);
  return `${response.status} ${response.body.code}`;
}

describe("every route", () => {
  it("has a unique operationId", () => {
    expect(new Set(ROUTES.map(route => route.operationId)).size).toBe(ROUTES.length);
  });

  it.each(signedInRoutes)("$operationId returns 401 without a token", async route => {
    expect(await requestRefusal(createClient(), route, randomUUID())).toBe("401 UNAUTHENTICATED");
  });

  it.each(memberRoutes)(
    "$operationId returns 403 to the owner of another business",
    async route => {
      const [business, otherBusiness] = await Promise.all([
        createBusinessWithAllModules(),
        createTestBusiness()
      ]);
      expect(await requestRefusal(otherBusiness.owner.client, route, business.id)).toBe(
        "403 NOT_A_MEMBER"
      );
    }
  );

  it.each(memberRoutes)("$operationId returns 403 to a removed member", async route => {
    const business = await createBusinessWithAllModules();
    const manager = await addTestMember(business, "manager");
    await removeTestMember(business, manager);
    expect(await requestRefusal(manager.client, route, business.id)).toBe("403 NOT_A_MEMBER");
  });

  it.each(permissionRoutes)("$operationId returns 403 without $access", async route => {
    const business = await createBusinessWithAllModules();
    const member = await addMemberWithPermissions(
      business,
      PERMISSIONS.filter(permission => permission !== route.access)
    );
    expect(await requestRefusal(member.client, route, business.id)).toBe("403 PERMISSION_DENIED");
  });

  it.each(optionalModuleRoutes)(
    "$operationId returns 403 while its module is inactive",
    async route => {
      const business = await createTestBusiness();
      await setActiveModules(
        business,
        OPTIONAL_MODULES.filter(module => module !== getPermissionModule(route.access))
      );
      expect(await requestRefusal(business.owner.client, route, business.id)).toBe(
        "403 MODULE_INACTIVE"
      );
    }
  );

  it.each(locationInputs)(
    "$route.operationId returns 403 when $name is another location",
    async ({ route, source, name }) => {
      const business = await createBusinessWithAllModules();
      const member = await addTestMember(business, "owner", [business.locationId]);
      const input = { [source]: { [name]: await addTestLocation(business) } };
      expect(await requestRefusal(member.client, route, business.id, input)).toBe(
        "403 LOCATION_DENIED"
      );
    }
  );
});
