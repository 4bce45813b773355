import { afterAll, beforeEach } from "vitest";
import { clock, stopTestServer } from "./test_server";

beforeEach(clock.resetTime);
afterAll(stopTestServer);
