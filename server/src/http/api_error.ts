import { HTTP_STATUS_BY_ERROR_CODE, type ErrorCode } from "@tradehall/shared";
import { z } from "zod";

const ERROR_CODES = Object.keys(HTTP_STATUS_BY_ERROR_CODE).sort() as ErrorCode[];

export const errorCodeSchema = z.enum(ERROR_CODES).meta({ id: "ErrorCode" });

export const problemSchema = z
  .object({
    status: z.int(),
    code: errorCodeSchema,
    detail: z.string().describe("For developers. Users see the app's translation of `code`."),
    field: z.string().optional().describe("The dotted path of the input that caused the error."),
    parameters: z
      .record(z.string(), z.string())
      .optional()
      .describe("Values for the translated message.")
  })
  .meta({ id: "Problem" });
export type Problem = z.infer<typeof problemSchema>;

/** An expected refusal. It reaches the client as application/problem+json. */
export class ApiError extends Error {
  readonly problem: Problem;

  constructor(code: ErrorCode, detail: string, extras: Pick<Problem, "field" | "parameters"> = {}) {
    super(detail);
    this.problem = { status: HTTP_STATUS_BY_ERROR_CODE[code], code, detail, ...extras };
  }
}

export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const issues = result.error.issues
    .slice(0, 10)
    .map(issue => ({ ...issue, field: issue.path.join(".") }));
  const detail = issues.map(issue => `${issue.field || "input"}: ${issue.message}`).join("; ");
  throw new ApiError("VALIDATION_FAILED", detail, { field: issues[0]?.field || undefined });
}

/** Returns `record`, or throws NOT_FOUND naming `description`, such as `productId ${id}`. */
export function requireRecord<Row>(record: Row | null | undefined, description: string): Row {
  if (record == null) throw new ApiError("NOT_FOUND", `${description} does not exist`);
  return record;
}
