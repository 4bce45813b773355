import type { Product } from "../../src/modules/catalog/catalog_schemas";
import type { DemoBusiness } from "./businesses";
import type { DemoPeople } from "./people";

/** The records on which each feature builds its own demo data. */
export interface DemoData {
  people: DemoPeople;
  grocery: DemoBusiness;
  groceryProducts: Product[];
  dairy: DemoBusiness;
  dairyProducts: Product[];
}
