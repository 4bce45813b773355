import { describe, expect, it } from "vitest";
import { getDefaultModules, getRolePermissions, hasPermission } from "../src";

function buildHolder(roleKind, activeModules = getDefaultModules("retail")) {
  return { permissions: getRolePermissions(roleKind, []), business: { activeModules } };
}

describe("hasPermission", () => {
  it("denies an owner a permission of an inactive module", () => {
    expect(hasPermission(buildHolder("owner", []), "pos.sell")).toBe(false);
  });

  it("grants a permission of a core module when no optional module is active", () => {
    expect(hasPermission(buildHolder("owner", []), "products.manage")).toBe(true);
  });

  it("denies a manager business.own", () => {
    expect(hasPermission(buildHolder("manager"), "business.own")).toBe(false);
  });

  it.each(["pos.refund", "pos.discount", "products.viewCost", "reports.view"])(
    "denies a cashier %s",
    permission => {
      expect(hasPermission(buildHolder("cashier"), permission)).toBe(false);
    }
  );
});
