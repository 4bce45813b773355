import type { ServerContext } from "../../src/context";
import type { DemoData } from "./demo_data";

export async function createDemoBillsOfMaterials(
  _context: ServerContext,
  _demo: DemoData
): Promise<void> {}
