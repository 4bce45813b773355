import { z } from "zod";

const countSchema = z.coerce.number().int().positive();
const listSchema = z
  .string()
  .default("")
  .transform(text => text.split(/[\s,]+/).filter(Boolean));

function createOptionalUrlSchema(protocol: RegExp): z.ZodType<string, string | undefined> {
  return z.union([z.url({ protocol }), z.literal("")]).default("");
}

export const configSchema = z
  .object({
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
    DATABASE_POOL_SIZE: countSchema.default(10),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string().min(3),
    TOKEN_SECRET: z.string().min(32),
    PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform(url => url.replace(/\/+$/, "")),
    UPGRADE_CONTACT: z.string().max(200).default(""),
    STORAGE_DIRECTORY: z.string().min(1).default("storage"),
    REDIS_URL: createOptionalUrlSchema(/^rediss?$/),
    S3_BUCKET_URL: createOptionalUrlSchema(/^https?$/).refine(
      url => !url || /^https?:\/\/[^/]+\/[^/]+\/?$/.test(url),
      "Expected the bucket's name as the path"
    ),
    S3_REGION: z.string().min(1).default("us-east-1"),
    S3_ACCESS_KEY: z.string().default(""),
    S3_SECRET_KEY: z.string().default(""),
    ICE_SERVER_URLS: listSchema.pipe(z.array(z.string().regex(/^(stun|turn)s?:/))),
    TURN_SECRET: z.string().default(""),
    WEBHOOK_ALLOWED_ADDRESSES: listSchema.pipe(z.array(z.union([z.ipv4(), z.ipv6()]))),
    HOST: z.string().default("127.0.0.1"),
    PORT: z.coerce.number().int().min(0).max(65535).default(4000),
    TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
    LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
    REQUESTS_PER_IP_PER_MINUTE: countSchema.default(3000),
    SIGN_IN_REQUESTS_PER_IP_PER_HOUR: countSchema.default(120),
    SIGN_IN_CODES_PER_ADDRESS_PER_HOUR: countSchema.default(10),
    DOCUMENT_LINK_REQUESTS_PER_IP_PER_MINUTE: countSchema.default(60),
    PUBLIC_FORM_RESPONSES_PER_IP_PER_HOUR: countSchema.default(60),
    CONNECTOR_TESTS_PER_IP_PER_HOUR: countSchema.default(30),
    DOCUMENT_EMAILS_PER_BUSINESS_PER_DAY: countSchema.default(200)
  })
  .refine(
    config => config.TURN_SECRET || !config.ICE_SERVER_URLS.some(url => url.startsWith("turn")),
    {
      path: ["TURN_SECRET"],
      message: "Required when ICE_SERVER_URLS names a TURN server"
    }
  )
  .refine(config => !config.S3_BUCKET_URL || (config.S3_ACCESS_KEY && config.S3_SECRET_KEY), {
    path: ["S3_BUCKET_URL"],
    message: "Needs S3_ACCESS_KEY and S3_SECRET_KEY"
  })
  .refine(config => !config.REDIS_URL || config.S3_BUCKET_URL, {
    path: ["S3_BUCKET_URL"],
    message: "Required with REDIS_URL, since instances cannot read each other's disks"
  });

export type Config = z.infer<typeof configSchema>;

/** Throws one error that names every missing or invalid variable. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const result = configSchema.safeParse(environment);
  if (!result.success) throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  return result.data;
}
