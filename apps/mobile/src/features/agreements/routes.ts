import type { RouteTable } from "../../navigation/types";
import { AgreementScreen } from "./screens/AgreementScreen";
import { AgreementListScreen } from "./screens/AgreementListScreen";
import { EditAgreementScreen } from "./screens/EditAgreementScreen";
import { NewAgreementScreen } from "./screens/NewAgreementScreen";

declare module "../../navigation/types" {
  interface RouteParams {
    AgreementList: undefined;
    NewAgreement: { projectId?: string } | undefined;
    Agreement: { agreementId: string };
    EditAgreement: { agreementId: string };
  }
}

export const agreementsRoutes = {
  AgreementList: { path: "agreements", component: AgreementListScreen, access: "projects.manage" },
  NewAgreement: {
    path: "agreements/new",
    component: NewAgreementScreen,
    access: "projects.manage"
  },
  Agreement: {
    path: "agreements/:agreementId",
    component: AgreementScreen,
    access: "projects.manage"
  },
  EditAgreement: {
    path: "agreements/:agreementId/edit",
    component: EditAgreementScreen,
    access: "projects.manage"
  }
} satisfies RouteTable;
