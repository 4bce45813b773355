import type { PageBlock } from "@tradehall/shared";
import type { IconName } from "../../components/ui";

export const BLOCK_TYPES: {
  [Type in PageBlock["type"]]: { icon: IconName; blankBlock: Extract<PageBlock, { type: Type }> };
} = {
  heading: { icon: "format-header-1", blankBlock: { type: "heading", text: "" } },
  text: { icon: "text-long", blankBlock: { type: "text", text: "" } },
  image: { icon: "image-outline", blankBlock: { type: "image", mediaId: "", altText: "" } },
  productGrid: { icon: "view-grid-outline", blankBlock: { type: "productGrid", productIds: [] } },
  form: { icon: "form-select", blankBlock: { type: "form", formId: "" } }
};
