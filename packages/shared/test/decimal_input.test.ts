import { describe, expect, it } from "vitest";
import { parseDecimalInput } from "../src";

describe("parseDecimalInput", () => {
  it.each([
    ["12.50", ".", "12.5"],
    ["12,50", ".", "12.5"],
    ["12.50", ",", "12.5"],
    ["1.250", ".", "1.25"],
    ["1,250", ",", "1.25"],
    ["0,250", ".", "0.25"],
    ["1,250.75", ".", "1250.75"],
    ["1.250,75", ",", "1250.75"],
    ["1 250,75", ",", "1250.75"],
    [".5", ".", "0.5"],
    ["7.", ".", "7"],
    [" -3 ", ".", "-3"]
  ])("reads %j with locale separator %j as %s", (text, separator, value) => {
    expect(parseDecimalInput(text, separator)).toEqual({ isValid: true, value });
  });

  it.each([
    ["1,250", "."],
    ["1.250", ","]
  ])("refuses %j as ambiguous with locale separator %j", (text, separator) => {
    expect(parseDecimalInput(text, separator)).toEqual({ isValid: false, reason: "ambiguous" });
  });

  it.each(["", "abc", "1.2.3", "1e5", "12 5", "."])("refuses %j as malformed", text => {
    expect(parseDecimalInput(text, ".")).toEqual({ isValid: false, reason: "malformed" });
  });
});
