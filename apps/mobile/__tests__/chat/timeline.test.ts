import { findMentionedUserIds, splitText } from "../../src/features/chat/mentions";
import { hasNewerMessages, mergeChanges, mergeMessages } from "../../src/features/chat/timeline";

function buildMessage(number, overrides = {}) {
  return {
    number,
    sequence: number,
    text: `m${number}`,
    replyTo: null,
    isDeleted: false,
    ...overrides
  };
}

function buildTimeline(messages, members = []) {
  return { messages, sequence: 0, conversation: { lastNumber: messages.at(-1).number, members } };
}

const getTexts = timeline => timeline.messages.map(message => message.text);

describe("mergeMessages", () => {
  it("orders by number, whatever the order of arrival", () => {
    const timeline = mergeMessages(
      buildTimeline([buildMessage(2)]),
      [4, 1, 3].map(number => buildMessage(number))
    );
    expect(getTexts(timeline)).toEqual(["m1", "m2", "m3", "m4"]);
  });

  it("ignores an older version of a message", () => {
    const timeline = buildTimeline([buildMessage(1, { sequence: 5, text: "edited" })]);
    expect(getTexts(mergeMessages(timeline, [buildMessage(1)]))).toEqual(["edited"]);
  });

  it("reports a gap instead of hiding it", () => {
    const timeline = mergeMessages(buildTimeline([buildMessage(1)]), [buildMessage(3)]);
    expect([getTexts(timeline), hasNewerMessages(timeline)]).toEqual([["m1"], true]);
  });

  it("erases the quote of a deleted message", () => {
    const reply = buildMessage(2, { replyTo: { number: 1, text: "m1", isDeleted: false } });
    const deletion = buildMessage(1, { sequence: 3, text: "", isDeleted: true });
    expect(
      mergeMessages(buildTimeline([buildMessage(1), reply]), [deletion]).messages[1].replyTo
    ).toMatchObject({ text: "", isDeleted: true });
  });
});

it("keeps a read mark that arrived during a catch-up request", () => {
  const buildWithMark = readNumber =>
    buildTimeline([buildMessage(1)], [{ partyId: "ben", deliveredNumber: 1, readNumber }]);
  expect(mergeChanges(buildWithMark(1), buildWithMark(0)).conversation.members[0].readNumber).toBe(
    1
  );
});

it("mentions the member with the longest matching name only", () => {
  const members = [
    { partyId: "short", name: "Ann" },
    { partyId: "long", name: "Ann Lee (HR)" }
  ];
  expect(findMentionedUserIds("Ask @Ann Lee (HR) or @Anna", members)).toEqual(["long"]);
});

it("leaves a sentence's full stop out of a link", () => {
  expect(splitText("See https://example.test/menu.", [])).toEqual([
    { kind: "plain", text: "See " },
    { kind: "link", text: "https://example.test/menu" },
    { kind: "plain", text: "." }
  ]);
});
