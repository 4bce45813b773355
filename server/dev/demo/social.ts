import { randomUUID } from "node:crypto";
import type { ServerContext } from "../../src/context";
import { addComment } from "../../src/modules/feed/comment_service";
import { setPostLiked } from "../../src/modules/feed/like_service";
import { createPost, createStory } from "../../src/modules/feed/post_service";
import { recordStoryView } from "../../src/modules/feed/story_service";
import { followBusiness } from "../../src/modules/social/business_profile_service";
import { requestConnection } from "../../src/modules/social/connection_service";
import { changePublicProfile } from "../../src/modules/team/public_profile_service";
import type { DemoData } from "./demo_data";
import { createPastContext } from "./past_context";
import { createDemoUser } from "./people";
import { uploadPicture } from "./pictures";
import { drawBread, drawCheese, drawCoffee, drawCrate, drawPasture, drawStall } from "./scenes";

const NEIGHBOURS = {
  amara: { email: "amara@harbourcafe.test", name: "Amara Kone", headline: "Runs Harbour Café" },
  owen: {
    email: "owen@pricefruit.test",
    name: "Owen Price",
    headline: "Apples and cider, Somerset"
  },
  lena: { email: "lena@vogel.test", name: "Lena Vogel", headline: "Florist and market trader" },
  ravi: {
    email: "ravi@mehtabooks.test",
    name: "Ravi Mehta",
    headline: "Bookkeeper for small shops"
  }
};

type Name = "maya" | "tomas" | "ellen" | "priya" | keyof typeof NEIGHBOURS;

interface DemoPost {
  author: Name;
  business?: "grocery" | "dairy";
  ageHours: number;
  text: string;
  scenes?: string[];
  /** Those who like a post, or have seen a story. */
  audience?: Name[];
  comments?: [author: Name, text: string][];
}

const CONNECTIONS: [Name, Name][] = [
  ["maya", "ellen"],
  ["maya", "tomas"],
  ["amara", "maya"],
  ["ellen", "amara"],
  ["priya", "amara"],
  ["priya", "tomas"],
  ["owen", "ellen"],
  ["lena", "amara"],
  ["lena", "ellen"],
  ["ravi", "amara"]
];

const POSTS: DemoPost[] = [
  {
    author: "maya",
    ageHours: 70,
    text: "Does anyone know a reliable refrigeration engineer near the centre? Our dairy cabinet has started humming.",
    audience: ["tomas"],
    comments: [["amara", "Ours came the same day. I'll message you his number."]]
  },
  {
    author: "priya",
    ageHours: 50,
    text: "Finished my pastry course, and I'm looking for early shifts in Bristol.",
    scenes: [drawCoffee()],
    audience: ["amara", "tomas"]
  },
  {
    author: "ellen",
    ageHours: 27,
    text: "First morning back on the top field. The herd could not get through the gate fast enough.",
    scenes: [drawPasture()],
    audience: ["maya", "amara", "owen"],
    comments: [["maya", "You can taste it in the milk."]]
  },
  {
    author: "ellen",
    business: "dairy",
    ageHours: 8,
    text: "The twelve-month cheddar is ready. We have forty wheels, and trade orders are open until Friday.",
    scenes: [drawCheese(), drawPasture()],
    audience: ["maya", "amara", "lena"]
  },
  {
    author: "maya",
    business: "grocery",
    ageHours: 2,
    text: "Our Market Hall stall opens on Saturday. Come early for warm sourdough and the first of Owen's apples.",
    scenes: [drawStall(), drawBread(), drawCrate("#D9412F", "#DDF4EE")],
    audience: ["ellen", "amara", "tomas", "priya", "lena"],
    comments: [
      ["ellen", "Good luck! The van will be with you by seven."],
      ["amara", "Save me two loaves, please."]
    ]
  }
];

const STORIES: DemoPost[] = [
  {
    author: "maya",
    ageHours: 6,
    text: "Out of the oven at six",
    scenes: [drawBread()],
    audience: ["ellen", "tomas", "amara"]
  },
  {
    author: "tomas",
    ageHours: 5,
    text: "Seville oranges are in",
    scenes: [drawCrate("#F29A2E", "#FFF1D6")],
    audience: ["maya"]
  },
  {
    author: "ellen",
    business: "dairy",
    ageHours: 4,
    text: "Cutting the first wheel",
    scenes: [drawCheese()]
  },
  { author: "amara", ageHours: 3, text: "New beans on the grinder today", scenes: [drawCoffee()] },
  { author: "amara", ageHours: 1, text: "Open until nine tonight for the harbour lights" }
];

async function createPeople(
  context: ServerContext,
  { people }: DemoData
): Promise<Record<Name, string>> {
  const createNeighbour = async (
    name: keyof typeof NEIGHBOURS,
    portraitIndex: number
  ): Promise<string> => (await createDemoUser(context, NEIGHBOURS[name], portraitIndex)).userId;
  return {
    maya: people.owner.userId,
    tomas: people.cashier.userId,
    ellen: people.supplier.userId,
    priya: people.jobSeeker.userId,
    amara: await createNeighbour("amara", 6),
    owen: await createNeighbour("owen", 7),
    lena: await createNeighbour("lena", 8),
    ravi: await createNeighbour("ravi", 9)
  };
}

export async function createDemoSocial(context: ServerContext, demo: DemoData): Promise<void> {
  const userIds = await createPeople(context, demo);
  const getContextAt = (ageHours: number): ServerContext =>
    createPastContext(context, ageHours / 24);

  for (const [requester, recipient] of CONNECTIONS) {
    await requestConnection(getContextAt(240), userIds[requester], userIds[recipient]);
    await requestConnection(getContextAt(239), userIds[recipient], userIds[requester]);
  }
  await requestConnection(getContextAt(3), userIds.priya, userIds.maya);
  await requestConnection(getContextAt(20), userIds.owen, userIds.maya);

  await changePublicProfile(context, demo.dairy.owner, {
    description: "Milk, butter and clothbound cheddar from our own herd since 1952.",
    logoMediaId: null
  });
  for (const name of ["maya", "amara", "lena"] as const)
    await followBusiness(context, userIds[name], demo.dairy.owner.business.id);
  for (const name of ["ellen", "amara", "priya", "lena"] as const)
    await followBusiness(context, userIds[name], demo.grocery.owner.business.id);

  async function publishItem(
    post: DemoPost,
    publish: typeof createPost | typeof createStory
  ): Promise<string> {
    const id = randomUUID();
    const authorId = userIds[post.author];
    const media = await Promise.all(
      (post.scenes ?? []).map(scene => uploadPicture(context, authorId, scene))
    );
    await publish(getContextAt(post.ageHours), authorId, {
      id,
      businessId: post.business ? demo[post.business].owner.business.id : null,
      text: post.text,
      mediaIds: media.map(item => item.id)
    });
    return id;
  }

  for (const post of POSTS) {
    const postId = await publishItem(post, createPost);
    for (const name of post.audience ?? [])
      await setPostLiked(getContextAt(post.ageHours - 0.25), userIds[name], postId, true);
    for (const [index, [name, text]] of (post.comments ?? []).entries()) {
      await addComment(getContextAt(post.ageHours - (index + 1) / 2), userIds[name], postId, {
        id: randomUUID(),
        text
      });
    }
  }
  for (const story of STORIES) {
    const storyId = await publishItem(story, createStory);
    for (const name of story.audience ?? []) await recordStoryView(context, userIds[name], storyId);
  }
}
