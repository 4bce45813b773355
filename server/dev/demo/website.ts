import { randomUUID } from "node:crypto";
import type { PageBlock, SitePageInput } from "@tradehall/shared";
import type { ServerContext } from "../../src/context";
import { listAcceptingForms } from "../../src/modules/forms/form_service";
import { setModuleActive } from "../../src/modules/team/business_settings_service";
import { saveSite, saveSitePage, setPagePublished } from "../../src/modules/website/site_service";
import type { DemoData } from "./demo_data";
import { uploadPicture } from "./pictures";
import { drawBread, drawStall } from "./scenes";

export async function createDemoWebsite(
  context: ServerContext,
  { grocery: { owner }, groceryProducts }: DemoData
): Promise<void> {
  await setModuleActive(context, owner, "website", true);
  await saveSite(context, owner.business.id, { slug: "juniper-grocers", accent: "green" });
  const forms = await listAcceptingForms(context.pool, owner.business.id);

  async function createImageBlock(svg: string, altText: string): Promise<PageBlock> {
    return {
      type: "image",
      mediaId: (await uploadPicture(context, owner.userId, svg)).id,
      altText
    };
  }

  async function addPage(page: SitePageInput, isPublished: boolean): Promise<void> {
    const pageId = randomUUID();
    await saveSitePage(context, owner, pageId, page);
    await setPagePublished(context, owner, pageId, isPublished);
  }

  await addPage(
    {
      title: "Home",
      slug: "home",
      description: "Bread, dairy and vegetables from within twenty miles of Bristol.",
      blocks: [
        { type: "heading", text: "Good food from people we know" },
        await createImageBlock(drawBread(), "Loaves on the bakery shelves"),
        {
          type: "text",
          text: "We open at seven, when the bread is still warm. Milk and cheese come from Valley Dairy every morning."
        },
        { type: "heading", text: "In the shop this week" },
        { type: "productGrid", productIds: groceryProducts.slice(0, 8).map(product => product.id) },
        ...forms
          .filter(form => form.createsLead)
          .map<PageBlock>(form => ({ type: "form", formId: form.id }))
      ]
    },
    true
  );
  await addPage(
    {
      title: "Market stall",
      slug: "market-stall",
      description: "Saturdays from eight, in the Market Hall.",
      blocks: [
        await createImageBlock(drawStall(), "Our stall under its striped awning"),
        { type: "text", text: "Come early for the first apples of the week." }
      ]
    },
    true
  );
  await addPage(
    {
      title: "Spring menu",
      slug: "spring-menu",
      description: "",
      blocks: [{ type: "heading", text: "Wild garlic is back" }]
    },
    false
  );
}
