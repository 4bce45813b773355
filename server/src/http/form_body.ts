import { promisify } from "node:util";
import express, { type Request, type Response } from "express";

const MAX_BODY_BYTES = 256 * 1024;

const parseBody = promisify(express.urlencoded({ limit: MAX_BODY_BYTES, parameterLimit: 2000 }));

/** Reads the fields of a posted HTML form. */
export async function readFormBody(
  request: Request,
  response: Response
): Promise<Record<string, unknown>> {
  await parseBody(request, response);
  return request.body ?? {};
}
