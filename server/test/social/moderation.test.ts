import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { purgeDueAccounts } from "../../src/modules/account/account_service";
import {
  dismissReport,
  listOpenReports,
  removeReportedContent,
  restoreUser,
  suspendUser
} from "../../src/modules/moderation/operator_service";
import {
  addComment,
  createConnectedUsers,
  getBody,
  listIds,
  listNotificationKinds,
  publishPost
} from "../support/social";
import { describeResponse } from "../support/team";
import { clock, context, createClient, mailbox, runPendingJobs } from "../support/test_server";
import { createTestUser, signInUser } from "../support/users";

const { pool } = context;

function sendReport(user, subjectKind, subjectId) {
  return user.client
    .post("/content-reports")
    .send({ subjectKind, subjectId, reason: "spam", note: "" });
}

async function listReportsOf(subjectId) {
  return (await listOpenReports(pool)).filter(report => report.subjectId === subjectId);
}

async function createReport(user, subjectKind, subjectId) {
  await sendReport(user, subjectKind, subjectId).expect(204);
  return (await listReportsOf(subjectId))[0];
}

async function createReportedPost() {
  const [author, reader] = await createConnectedUsers();
  const post = await publishPost(author, { text: "Buy followers" });
  return { author, reader, post, report: await createReport(reader, "post", post.id) };
}

async function signInWithMailedCode({ email }) {
  await createClient().post("/auth/codes").send({ email }).expect(204);
  await runPendingJobs();
  const [code] = mailbox.listMail(email)[0].text.match(/\d{8}/);
  return createClient()
    .post("/auth/signin")
    .send({ email, code, installationId: randomUUID(), deviceName: "Phone" });
}

describe("a report", () => {
  it("keeps the reported text after the author deletes it", async () => {
    const { author, post } = await createReportedPost();
    await author.client.delete(post.path).expect(204);
    expect(await listReportsOf(post.id)).toMatchObject([
      { subjectText: "Buy followers", authorUserId: author.userId }
    ]);
  });

  it("is stored once for each reporter", async () => {
    const { reader, post } = await createReportedPost();
    await sendReport(reader, "post", post.id).expect(204);
    expect(await listReportsOf(post.id)).toHaveLength(1);
  });

  it("returns 404 for a post that the reporter cannot read", async () => {
    const post = await publishPost(await createTestUser());
    await sendReport(await createTestUser(), "post", post.id).expect(404);
  });

  it("is closed by a dismissal, which keeps the post", async () => {
    const { reader, post, report } = await createReportedPost();
    await dismissReport(pool, report.id, clock.getNow());
    expect(await listReportsOf(post.id)).toEqual([]);
    await reader.client.get(post.path).expect(200);
  });
});

describe("removing reported content", () => {
  it("deletes a post and tells its author", async () => {
    const { author, post, report } = await createReportedPost();
    await removeReportedContent(pool, report.id, clock.getNow());
    await author.client.get(post.path).expect(404);
    expect(await listNotificationKinds(author)).toContain("contentRemoved");
  });

  it("deletes a comment", async () => {
    const [author, reader] = await createConnectedUsers();
    const post = await publishPost(author);
    const report = await createReport(author, "comment", (await addComment(reader, post)).id);
    await removeReportedContent(pool, report.id, clock.getNow());
    expect(await listIds(author, `${post.path}/comments`)).toEqual([]);
  });

  it("clears a person's headline", async () => {
    const [person, reporter] = await createConnectedUsers();
    await person.client
      .put("/me/profile")
      .send({ name: "Ada", headline: "Buy followers", avatarMediaId: null })
      .expect(200);
    const report = await createReport(reporter, "person", person.userId);
    await removeReportedContent(pool, report.id, clock.getNow());
    expect(await getBody(person, "/me")).toMatchObject({ name: "Ada", headline: "" });
  });
});

describe("a suspension", () => {
  it("signs the user out and refuses their next sign-in", async () => {
    const user = await createTestUser();
    await suspendUser(pool, user.userId, clock.getNow());
    await user.client.get("/me").expect(401);
    expect(describeResponse(await signInWithMailedCode(user))).toBe("403 ACCOUNT_SUSPENDED");
  });

  it("hides the user's profile and posts", async () => {
    const { author, reader, post } = await createReportedPost();
    await suspendUser(pool, author.userId, clock.getNow());
    for (const path of [`/people/${author.userId}`, post.path])
      await reader.client.get(path).expect(404);
    expect(await listIds(reader, "/feed")).toEqual([]);
  });

  it("is undone by a restore", async () => {
    const { author, reader, post } = await createReportedPost();
    await suspendUser(pool, author.userId, clock.getNow());
    await restoreUser(pool, author.userId);
    expect((await signInWithMailedCode(author)).status).toBe(200);
    expect(await listIds(reader, "/feed")).toEqual([post.id]);
  });

  it("names an unknown userId", async () => {
    const userId = randomUUID();
    await expect(suspendUser(pool, userId, clock.getNow())).rejects.toThrow(
      `userId ${userId} does not exist`
    );
  });
});

describe("account deletion", () => {
  const requestDeletion = user =>
    user.client.post("/me/deletion").send({ confirmation: "DELETE" }).expect(204);

  it("hides the user's posts at once", async () => {
    const { author, reader, post } = await createReportedPost();
    await requestDeletion(author);
    await reader.client.get(post.path).expect(404);
    expect(await listIds(reader, "/feed")).toEqual([]);
  });

  it("purges the user's posts, comments and likes", async () => {
    const [author, leaver] = await createConnectedUsers();
    const post = await publishPost(author);
    await publishPost(leaver);
    await addComment(leaver, post);
    await leaver.client.put(`${post.path}/like`).expect(200);
    await requestDeletion(leaver);
    clock.advanceMinutes(29 * 24 * 60);
    await purgeDueAccounts(context);
    const { rows } = await pool.query(
      "SELECT id FROM posts WHERE author_id = $1 UNION SELECT id FROM comments WHERE author_id = $1",
      [leaver.userId]
    );
    expect(rows).toEqual([]);
    expect((await getBody(await signInUser(author.email), post.path)).likeCount).toBe(0);
  });
});
