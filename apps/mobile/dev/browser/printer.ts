import type { Printer } from "../../src/platform/printer";

export const browserPrinter: Printer = {};
