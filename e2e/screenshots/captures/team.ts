import { createTestBusiness } from "../../support/api";
import { pressButtons } from "../../support/buttons";
import { findButton, findText, openAppAs } from "../../support/device";

function openAsNewOwner(path) {
  return async page => {
    const { owner } = await createTestBusiness();
    await page.evaluate(() => localStorage.removeItem("device:installationId"));
    await openAppAs(page, owner, path);
  };
}

async function searchPeople(page) {
  await page.getByPlaceholder("Name or email address").fill("Ellen");
  await findText(page, "Ellen Marsh").waitFor();
}

const ownerCaptures = [
  { name: "team", route: "Team", path: "/team" },
  {
    name: "team-member",
    route: "TeamMember",
    path: "/team",
    prepare: pressButtons(/^Noor Haddad/)
  },
  {
    name: "team-member-access",
    route: "EditMemberAccess",
    path: "/team",
    prepare: pressButtons(/^Noor Haddad/, "Change access")
  },
  { name: "team-search", route: "InviteeSearch", path: "/team/invite", prepare: searchPeople },
  {
    name: "team-invite",
    route: "InviteMember",
    path: "/team/invite",
    prepare: page => searchPeople(page).then(() => findButton(page, /^Ellen Marsh/).click())
  },
  { name: "team-transfer", route: "TransferOwnership", path: "/team/ownership" },
  { name: "roles", route: "RoleList", path: "/roles" },
  { name: "role-new", route: "NewRole", path: "/roles/new" },
  {
    name: "role-custom",
    route: "RoleDetail",
    path: "/roles",
    prepare: pressButtons(/^Stock keeper/)
  },
  { name: "activity", route: "Activity", path: "/activity" },
  { name: "business-settings", route: "BusinessSettings", path: "/business" },
  { name: "business-details", route: "BusinessDetails", path: "/business/details" },
  { name: "business-modules", route: "Modules", path: "/business/modules" },
  { name: "business-close", route: "CloseBusiness", path: "/business/close" },
  { name: "locations", route: "LocationList", path: "/locations" },
  {
    name: "location-edit",
    route: "EditLocation",
    path: "/locations",
    prepare: pressButtons(/^Market Hall/)
  }
];

export const captures = [
  ...ownerCaptures.map(capture => ({ ...capture, login: "Owner" })),
  { name: "plan-prompt", route: "NewLocation", login: "Supplier", path: "/locations/new" },
  { name: "plan-free", route: "Plan", login: "Supplier", path: "/business/plan" },
  {
    name: "invitation",
    route: "Invitation",
    login: "Job seeker",
    path: "/workspace",
    prepare: pressButtons(/^Juniper Grocers/)
  },
  { name: "workspace-setup", route: "Workspace", prepare: openAsNewOwner("/workspace") }
];
