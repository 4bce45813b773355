import { issueActivationCode } from "../../src/modules/team/plan_service";
import { clock, context } from "./test_server";

export function describeResponse(response) {
  return [response.status, response.body.code].filter(Boolean).join(" ");
}

export async function getRoleId(business, kind) {
  const { body } = await business.owner.client.get(`${business.path}/roles`).expect(200);
  return body.find(role => role.kind === kind).id;
}

export async function inviteUser(
  business,
  user,
  { inviter = business.owner, kind = "cashier", ...overrides } = {}
) {
  return inviter.client.post(`${business.path}/members`).send({
    userId: user.userId,
    roleId: await getRoleId(business, kind),
    locationIds: null,
    ...overrides
  });
}

export function answerInvitation(user, invitationId, isAccepted) {
  return user.client.post(`/me/invitations/${invitationId}/answer`).send({ isAccepted });
}

export async function getMembership(user) {
  return (await user.client.get("/me/memberships").expect(200)).body[0];
}

export async function getMemberPath(business, user) {
  return `${business.path}/members/${(await getMembership(user)).membershipId}`;
}

export function createActivationCode() {
  return issueActivationCode(context.pool, clock.getNow());
}

export function redeemCode(business, code) {
  return business.owner.client.post(`${business.path}/plan/activation`).send({ code });
}

export async function upgradeToPro(business) {
  await redeemCode(business, await createActivationCode()).expect(204);
}

export async function listNotifications(user) {
  return (await user.client.get("/me/notifications").expect(200)).body.items;
}
