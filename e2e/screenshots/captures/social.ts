import { createTestUser } from "../../support/api";
import { findButton } from "../../support/device";
import { openAppAsNewUser } from "../../support/social";

function openPeople(page) {
  return page.getByRole("radio", { name: "People" }).click();
}

async function openPerson(page, name) {
  await openPeople(page);
  await page.getByRole("searchbox").fill(name);
  await findButton(page, new RegExp(`^${name}`)).click();
}

async function openPersonMenu(page) {
  await openPerson(page, "Ellen Marsh");
  await findButton(page, "More").click();
}

function openOwnBusiness(page) {
  return findButton(page, /Public page/).click();
}

const inDiscover = { login: "Owner", path: "/discover" };

export const captures = [
  { name: "social-discover", route: "Discover", ...inDiscover, prepare: openPeople },
  {
    name: "social-discover-businesses",
    route: "Discover",
    login: "Job seeker",
    path: "/discover",
    prepare: page => page.getByRole("radio", { name: "Businesses" }).click()
  },
  { name: "social-connections", route: "Connections", login: "Owner", path: "/connections" },
  {
    name: "social-requests",
    route: "Connections",
    login: "Owner",
    path: "/connections?list=received"
  },
  { name: "social-following", route: "Following", login: "Owner", path: "/following" },
  {
    name: "social-person",
    route: "PersonProfile",
    ...inDiscover,
    prepare: page => openPerson(page, "Ellen Marsh")
  },
  {
    name: "social-person-request",
    route: "PersonProfile",
    ...inDiscover,
    prepare: page => openPerson(page, "Owen Price")
  },
  { name: "social-person-menu", route: "PersonProfile", ...inDiscover, prepare: openPersonMenu },
  {
    name: "social-report",
    route: "ReportContent",
    ...inDiscover,
    async prepare(page) {
      await openPersonMenu(page);
      await findButton(page, "Report person").click();
    }
  },
  {
    name: "social-business",
    route: "BusinessProfile",
    login: "Owner",
    path: "/following",
    prepare: page => findButton(page, /^Valley Dairy/).click()
  },
  {
    name: "social-own-business",
    route: "BusinessProfile",
    login: "Owner",
    path: "/profile",
    prepare: openOwnBusiness
  },
  {
    name: "social-business-edit",
    route: "EditBusinessProfile",
    login: "Owner",
    path: "/profile",
    async prepare(page) {
      await openOwnBusiness(page);
      await findButton(page, "Edit page").click();
    }
  },
  {
    name: "social-blocked",
    route: "BlockedPeople",
    async prepare(page) {
      const [user, otherUser] = [await createTestUser(), await createTestUser("Victor Crane")];
      await user.request("PUT", `/me/blocks/${otherUser.id}`);
      await openAppAsNewUser(page, user, "/settings/blocked");
    }
  }
];
