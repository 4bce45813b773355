import { findButton, findText } from "../../support/device";

export const captures = [
  {
    name: "workspace",
    isMain: true,
    route: "Workspace",
    login: "Owner",
    path: "/workspace",
    prepare: page => findText(page, "Sales today").waitFor()
  },
  { name: "workspace-search-empty", route: "WorkspaceSearch", login: "Owner", path: "/search" },
  {
    name: "workspace-search",
    route: "WorkspaceSearch",
    login: "Owner",
    path: "/search",
    async prepare(page) {
      await page.getByRole("searchbox").fill("ca");
      await findText(page, "Contacts").waitFor();
    }
  },
  { name: "workspace-cashier", route: "Workspace", login: "Cashier", path: "/workspace" },
  { name: "workspace-invited", route: "Workspace", login: "Job seeker", path: "/workspace" },
  {
    name: "workspace-switcher",
    route: "Workspace",
    login: "Owner",
    path: "/workspace",
    prepare: page => findButton(page, /^Juniper Grocers/).click()
  },
  {
    name: "business-create",
    route: "CreateBusiness",
    login: "Job seeker",
    path: "/businesses/new"
  },
  { name: "access-denied", route: "NewProduct", login: "Cashier", path: "/products/new" }
];
