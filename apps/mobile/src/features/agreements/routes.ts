import type { RouteTable } from "../../navigation/types";

declare module "../../navigation/types" {
  interface RouteParams {
    AgreementList: undefined;
    NewAgreement: { projectId?: string } | undefined;
    Agreement: { agreementId: string };
    EditAgreement: { agreementId: string };
  }
}

const loadScreens = (): typeof import("./screens") => require("./screens");

export const agreementsRoutes = {
  AgreementList: {
    path: "agreements",
    getComponent: () => loadScreens().AgreementListScreen,
    access: "projects.manage"
  },
  NewAgreement: {
    path: "agreements/new",
    getComponent: () => loadScreens().NewAgreementScreen,
    access: "projects.manage"
  },
  Agreement: {
    path: "agreements/:agreementId",
    getComponent: () => loadScreens().AgreementScreen,
    access: "projects.manage"
  },
  EditAgreement: {
    path: "agreements/:agreementId/edit",
    getComponent: () => loadScreens().EditAgreementScreen,
    access: "projects.manage"
  }
} satisfies RouteTable;
