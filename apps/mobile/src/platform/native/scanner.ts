import type { Scanner } from "../scanner";

export const nativeScanner: Scanner = {};
