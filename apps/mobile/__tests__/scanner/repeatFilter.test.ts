import {
  createRepeatFilter,
  MAX_MISSED_FRAME_COUNT
} from "../../src/features/scanner/repeatFilter";

function filterFrames(frames) {
  const filterRepeats = createRepeatFilter();
  return frames.flatMap(codes => filterRepeats(codes));
}

it("reports a code once while it stays in view", () => {
  expect(filterFrames(Array(100).fill(["A"]))).toEqual(["A"]);
});

it("does not repeat a code that a few frames missed", () => {
  expect(filterFrames([["A"], [], [], ["A"]])).toEqual(["A"]);
});

it("reports a code again after it has left the view", () => {
  expect(filterFrames([["A"], ...Array(MAX_MISSED_FRAME_COUNT).fill([]), ["A"]])).toEqual([
    "A",
    "A"
  ]);
});

it("reports a second code at once", () => {
  expect(filterFrames([["A"], ["A", "B"]])).toEqual(["A", "B"]);
});

it("treats the 12-digit and 13-digit readings of a UPC-A as one code", () => {
  expect(filterFrames([["036000291452"], ["0036000291452"]])).toEqual(["036000291452"]);
});
