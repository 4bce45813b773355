import type { ProductIcon } from "@tradehall/shared";
import type { IconName } from "../../components/ui";
import type { Tone } from "../../styles/theme";

export const PRODUCT_ICON_STYLES: Record<ProductIcon, { icon: IconName; tone: Tone }> = {
  box: { icon: "package-variant-closed", tone: "orange" },
  bread: { icon: "bread-slice-outline", tone: "amber" },
  pastry: { icon: "food-croissant", tone: "amber" },
  cake: { icon: "cake-variant-outline", tone: "red" },
  milk: { icon: "cup-outline", tone: "blue" },
  eggs: { icon: "egg-outline", tone: "orange" },
  cheese: { icon: "cheese", tone: "amber" },
  fruit: { icon: "food-apple-outline", tone: "red" },
  grapes: { icon: "fruit-grapes-outline", tone: "violet" },
  leaf: { icon: "leaf", tone: "green" },
  carrot: { icon: "carrot", tone: "orange" },
  meat: { icon: "food-drumstick-outline", tone: "red" },
  fish: { icon: "fish", tone: "blue" },
  meal: { icon: "silverware-fork-knife", tone: "green" },
  coffee: { icon: "coffee-outline", tone: "orange" },
  tea: { icon: "tea-outline", tone: "green" },
  bottle: { icon: "bottle-soda-classic-outline", tone: "green" },
  wine: { icon: "glass-wine", tone: "violet" },
  sweets: { icon: "candy-outline", tone: "violet" },
  flower: { icon: "flower-tulip-outline", tone: "red" },
  gift: { icon: "gift-outline", tone: "violet" },
  clothing: { icon: "tshirt-crew-outline", tone: "blue" },
  book: { icon: "book-open-variant-outline", tone: "amber" },
  cleaning: { icon: "spray-bottle", tone: "blue" },
  health: { icon: "pill", tone: "green" },
  device: { icon: "cellphone", tone: "blue" },
  tools: { icon: "tools", tone: "amber" },
  haircut: { icon: "content-cut", tone: "violet" },
  delivery: { icon: "truck-outline", tone: "blue" },
  time: { icon: "clock-outline", tone: "green" }
};
