import type { Tool } from "../business/workspaceEntries";
import { POS_TOOLS } from "../pos/workspaceEntries";
import { PRODUCT_TOOLS } from "../products/workspaceEntries";
import { TEAM_TOOLS } from "../team/workspaceEntries";

export const TOOLS: Tool[] = [...POS_TOOLS, ...PRODUCT_TOOLS, ...TEAM_TOOLS];
