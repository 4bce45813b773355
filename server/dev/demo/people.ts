import { randomUUID } from "node:crypto";
import type { ServerContext } from "../../src/context";
import { runInTransaction } from "../../src/db/transaction";
import type { Caller } from "../../src/http/route";
import { createSession } from "../../src/modules/auth/session_service";
import { findOrCreateUser, updateProfile } from "../../src/modules/users/user_service";
import { drawPortrait, uploadPicture } from "./pictures";

export const DEMO_PEOPLE = {
  owner: {
    label: "Owner",
    email: "maya@juniper.test",
    name: "Maya Okafor",
    headline: "Owner of Juniper Grocers"
  },
  cashier: {
    label: "Cashier",
    email: "tomas@juniper.test",
    name: "Tomás Ortega",
    headline: "Cashier at Juniper Grocers"
  },
  supplier: {
    label: "Supplier",
    email: "ellen@valleydairy.test",
    name: "Ellen Marsh",
    headline: "Third-generation dairy farmer"
  },
  jobSeeker: {
    label: "Job seeker",
    email: "priya@raman.test",
    name: "Priya Raman",
    headline: "Barista and baker, open to work"
  }
};

export type DemoPeople = Record<keyof typeof DEMO_PEOPLE, Caller>;

export async function createDemoUser(
  context: ServerContext,
  person: { email: string; name: string; headline: string },
  portraitIndex: number
): Promise<Caller> {
  const caller = await runInTransaction(context.pool, async transaction => {
    const userId = await findOrCreateUser(transaction, person.email, context.clock.getNow());
    return createSession(transaction, context, userId, {
      installationId: randomUUID(),
      deviceName: "Pixel 9"
    });
  });
  const avatar = await uploadPicture(context, caller.userId, drawPortrait(portraitIndex));
  await updateProfile(context, caller.userId, { ...person, avatarMediaId: avatar.id });
  return caller;
}

export async function createDemoPeople(context: ServerContext): Promise<DemoPeople> {
  return {
    owner: await createDemoUser(context, DEMO_PEOPLE.owner, 0),
    cashier: await createDemoUser(context, DEMO_PEOPLE.cashier, 1),
    supplier: await createDemoUser(context, DEMO_PEOPLE.supplier, 2),
    jobSeeker: await createDemoUser(context, DEMO_PEOPLE.jobSeeker, 3)
  };
}
