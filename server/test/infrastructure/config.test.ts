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

  it("refuses REDIS_URL without a bucket", () => {
    expect(() => parseConfig({ ...ENVIRONMENT, REDIS_URL: "redis://localhost" })).toThrow(
      "S3_BUCKET_URL"
    );
  });

  it("refuses an S3_BUCKET_URL that names no bucket", () => {
    const settings = {
      S3_BUCKET_URL: "http://localhost:8333",
      S3_ACCESS_KEY: "a",
      S3_SECRET_KEY: "b"
    };
    expect(() => parseConfig({ ...ENVIRONMENT, ...settings })).toThrow("bucket's name");
  });

  it("removes the trailing slash of PUBLIC_URL", () => {
    expect(parseConfig(ENVIRONMENT).PUBLIC_URL).toBe("https://api.example.test");
  });

  it("listens on loopback by default", () => {
    expect(parseConfig(ENVIRONMENT).HOST).toBe("127.0.0.1");
  });
});
