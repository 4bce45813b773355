import { createTestUser } from "./api";

export async function inviteTestUser(business, user, roleKind) {
  const roles = await business.owner.request("GET", `${business.path}/roles`);
  const { id } = await business.owner.request("POST", `${business.path}/members`, {
    userId: user.id,
    roleId: roles.find(role => role.kind === roleKind).id,
    locationIds: null
  });
  return id;
}

export async function addTestMember(business, roleKind, name = "Grace Hopper") {
  const user = await createTestUser(name);
  const membershipId = await inviteTestUser(business, user, roleKind);
  await user.request("POST", `/me/invitations/${membershipId}/answer`, { isAccepted: true });
  return { ...user, membershipId };
}
