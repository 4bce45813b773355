import http from "node:http";
import https from "node:https";
import { useAgent } from "request-filtering-agent";
import type { Config } from "../../config";
import type { Attempt } from "./webhook_schemas";

const REQUEST_TIMEOUT_MS = 5000;

class AddressRefusedError extends Error {}

/** The agent checks the address that it connects to, so a DNS change cannot slip past it. */
function createGuardedAgent(config: Config, url: string): http.Agent {
  return useAgent(url, {
    // The filter below replaces these two checks, so that a refusal has an error type of its own.
    allowPrivateIPAddress: true,
    allowMetaIPAddress: true,
    filter(address, { range }) {
      if (range === "unicast" || config.WEBHOOK_ALLOWED_ADDRESSES.includes(address)) return true;
      throw new AddressRefusedError(`address ${address} is in the ${range} range`);
    }
  });
}

function describeResponse(responseStatus = 0): Attempt {
  if (responseStatus >= 200 && responseStatus < 300) return { responseStatus, failure: null };
  return {
    responseStatus,
    failure: responseStatus >= 300 && responseStatus < 400 ? "redirect" : "errorStatus"
  };
}

function describeFailure(error: Error): Attempt {
  if (error instanceof AddressRefusedError)
    return { responseStatus: null, failure: "addressRefused" };
  return { responseStatus: null, failure: error.name === "AbortError" ? "timeout" : "unreachable" };
}

/** Reaches public addresses only. It follows no redirect and reads no response body. */
export function sendOutboundRequest(
  config: Config,
  url: string,
  {
    body,
    ...options
  }: { method: "HEAD" | "POST"; headers?: http.OutgoingHttpHeaders; body?: string }
): Promise<Attempt> {
  const client = new URL(url).protocol === "https:" ? https : http;
  const agent = createGuardedAgent(config, url);
  return new Promise(resolve => {
    client
      .request(url, { ...options, agent, signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) })
      .on("response", response => resolve(describeResponse(response.destroy().statusCode)))
      .on("error", error => resolve(describeFailure(error)))
      .end(body);
  });
}
