import { describe, expect, it } from "vitest";
import { parseConfig } from "../../src/config";

const ENVIRONMENT = {
  DATABASE_URL: "postgres://localhost/tradehall",
  SMTP_URL: "smtp://localhost",
  MAIL_FROM: "no-reply@example.test",
  PUBLIC_URL: "https://api.example.test/",
  TOKEN_SECRET: "s".repeat(32)
};

describe("parseConfig", () => {
  it.each(Object.keys(ENVIRONMENT))("names %s when it is missing", name => {
    expect(() => parseConfig({ ...ENVIRONMENT, [name]: undefined })).toThrow(name);
  });

  it("refuses a TOKEN_SECRET under 32 characters", () => {
    expect(() => parseConfig({ ...ENVIRONMENT, TOKEN_SECRET: "short" })).toThrow("TOKEN_SECRET");
  });

  it("removes the trailing slash of PUBLIC_URL", () => {
    expect(parseConfig(ENVIRONMENT).PUBLIC_URL).toBe("https://api.example.test");
  });

  it("listens on loopback by default", () => {
    expect(parseConfig(ENVIRONMENT).HOST).toBe("127.0.0.1");
  });
});
