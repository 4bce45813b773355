import { configSchema, parseConfig, type Config } from "../src/config";
import { DEV_DATABASE_URL } from "./database";

export function createDevConfig(overrides: Record<string, string | undefined>): Config {
  return parseConfig({
    DATABASE_URL: DEV_DATABASE_URL,
    SMTP_URL: "smtp://mailbox.invalid",
    MAIL_FROM: "Tradehall <no-reply@tradehall.test>",
    TOKEN_SECRET: "development-only-secret-of-32-characters",
    PUBLIC_URL: `http://localhost:${configSchema.shape.PORT.parse(overrides.PORT)}`,
    LOG_LEVEL: "warn",
    UPGRADE_CONTACT: "sales@tradehall.test",
    REQUESTS_PER_IP_PER_MINUTE: "1000000",
    SIGN_IN_REQUESTS_PER_IP_PER_HOUR: "1000000",
    SIGN_IN_CODES_PER_ADDRESS_PER_HOUR: "1000000",
    DOCUMENT_LINK_REQUESTS_PER_IP_PER_MINUTE: "1000000",
    CONNECTOR_TESTS_PER_IP_PER_HOUR: "1000000",
    PUBLIC_FORM_RESPONSES_PER_IP_PER_HOUR: "1000000",
    ...overrides
  });
}
