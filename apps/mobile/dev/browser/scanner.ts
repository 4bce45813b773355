import type { Scanner } from "../../src/platform/scanner";

export const browserScanner: Scanner = {};
