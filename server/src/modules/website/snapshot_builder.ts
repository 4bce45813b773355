import type { PageBlock } from "@tradehall/shared";
import type { ServerContext } from "../../context";
import type { Database } from "../../db/query";
import { createLocalizer, type Localizer } from "../../i18n/localizer";
import type { Business } from "../businesses/business_schemas";
import { findBusinessForm } from "../forms/form_service";
import { loadMediaById } from "../uploads/media_service";
import { selectGridProducts, type GridProduct } from "./site_repository";
import type { PageRecord, Snapshot, SnapshotBlock } from "./site_schemas";

export type PricingSettings = Pick<
  Business,
  "id" | "locale" | "currency" | "isTaxRegistered" | "pricesIncludeTax"
>;

export function listImageIds(blocks: readonly (PageBlock | SnapshotBlock)[]): string[] {
  return blocks.flatMap(block => (block.type === "image" ? block.mediaId : []));
}

export function listProductIds(blocks: PageBlock[]): string[] {
  return blocks.flatMap(block => (block.type === "productGrid" ? block.productIds : []));
}

/** Includes the photos of its products. */
export function listPictureIds({ blocks }: Snapshot): string[] {
  const products = blocks.flatMap(block => (block.type === "productGrid" ? block.products : []));
  return [...listImageIds(blocks), ...products.flatMap(product => product.photoId ?? [])];
}

function formatPrice(
  business: PricingSettings,
  { t, formatMoney }: Localizer,
  { price, unit, isTaxed }: GridProduct
): string {
  const isTaxAdded = isTaxed && business.isTaxRegistered && !business.pricesIncludeTax;
  return [
    formatMoney(price),
    unit !== "each" && t(`perUnit.${unit}`),
    isTaxAdded && t("site.plusTax")
  ]
    .filter(Boolean)
    .join(" ");
}

/** A block whose products are all archived, or whose form is deleted, is left out. */
export async function buildSnapshot(
  database: Database,
  context: ServerContext,
  business: PricingSettings,
  page: PageRecord
): Promise<Snapshot> {
  const localizer = createLocalizer(business);
  const imagesById = await loadMediaById(context, listImageIds(page.blocks), database);
  const products = await selectGridProducts(database, business.id, listProductIds(page.blocks));
  const formBlock = page.blocks.find(block => block.type === "form");
  const form = formBlock && (await findBusinessForm(database, business.id, formBlock.formId));

  function resolveBlock(block: PageBlock): SnapshotBlock[] {
    switch (block.type) {
      case "image": {
        const image = imagesById.get(block.mediaId);
        return image?.width && image.height
          ? [{ ...block, width: image.width, height: image.height }]
          : [];
      }
      case "productGrid": {
        const gridProducts = block.productIds
          .flatMap(productId => products.find(product => product.id === productId) ?? [])
          .map(product => ({
            name: product.name,
            priceText: formatPrice(business, localizer, product),
            photoId: product.photoId
          }));
        return gridProducts.length > 0 ? [{ type: block.type, products: gridProducts }] : [];
      }
      case "form": {
        if (!form) return [];
        const { id, title, description, version, fields } = form;
        return [{ type: block.type, form: { id, title, description, version, fields } }];
      }
      default:
        return [block];
    }
  }

  return {
    slug: page.slug,
    title: page.title,
    description: page.description,
    blocks: page.blocks.flatMap(resolveBlock)
  };
}
