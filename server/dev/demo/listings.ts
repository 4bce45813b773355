import type { ListingInput } from "@tradehall/shared";
import type { ServerContext } from "../../src/context";
import type { Product } from "../../src/modules/catalog/catalog_schemas";
import { editProduct } from "../../src/modules/catalog/catalog_service";
import type { Listing } from "../../src/modules/marketplace/listing_schemas";
import { saveListing } from "../../src/modules/marketplace/listing_service";
import type { DemoBusiness } from "./businesses";
import { uploadPicture } from "./pictures";
import { drawProduct, type DrawingName } from "./product_pictures";

type ListingRow = Partial<ListingInput> & { name: string; drawing?: DrawingName };

export const GROCERY_LISTINGS: ListingRow[] = [
  {
    name: "Rioja Crianza",
    category: "drinks",
    price: "10.50",
    minQty: "6",
    visibility: "connections"
  },
  { name: "Tulips, bunch", category: "home", visibility: "hidden" },
  {
    name: "Apples",
    description: "Somerset Cox and Russet, picked this week.",
    price: "2.40",
    minQty: "5"
  },
  {
    name: "House coffee",
    category: "drinks",
    description: "Roasted in Bristol. Whole beans, 250 g."
  },
  {
    name: "Sourdough",
    description: "Baked every morning, after a two-day prove.",
    price: "3.80",
    minQty: "4"
  }
];

export const DAIRY_LISTINGS: ListingRow[] = [
  {
    name: "Salted butter 250 g",
    drawing: "butter",
    allowsReselling: true,
    minQty: "10",
    description: "Churned on the farm, with Cornish sea salt."
  },
  {
    name: "Free-range eggs, six",
    drawing: "eggs",
    minQty: "12",
    description: "Large eggs from our own flock."
  },
  {
    name: "Farmhouse cheddar 250 g",
    drawing: "cheese",
    minQty: "8",
    allowsReselling: true,
    description: "Cloth-bound and matured for twelve months. Made with milk from our own herd."
  },
  {
    name: "Whole milk 1 L, crate of 12",
    drawing: "milk",
    allowsReselling: true,
    description:
      "Pasteurised and bottled on the day of milking. We deliver to Bristol on Tuesdays and Fridays."
  }
];

export function findProduct(products: Product[], name: string): Product {
  const product = products.find(candidate => candidate.name === name);
  if (!product) throw new Error(`demo product ${name} does not exist`);
  return product;
}

export async function createDemoListings(
  context: ServerContext,
  { owner }: DemoBusiness,
  products: Product[],
  rows: ListingRow[]
): Promise<Listing[]> {
  const listings: Listing[] = [];
  for (const { name, drawing, ...input } of rows) {
    const product = findProduct(products, name);
    if (drawing) {
      const photo = await uploadPicture(context, owner.userId, drawProduct(drawing));
      const changes = { cost: null, preferredSupplierId: null, photoIds: [photo.id] };
      await editProduct(context, owner, product.id, { ...product, ...changes });
    }
    listings.push(
      await saveListing(context, owner, product.id, {
        title: name,
        description: "",
        category: "food",
        price: product.price,
        minQty: "1",
        visibility: "public",
        allowsReselling: false,
        ...input
      })
    );
  }
  return listings;
}
