import type { Printer } from "../printer";

export const nativePrinter: Printer = {};
