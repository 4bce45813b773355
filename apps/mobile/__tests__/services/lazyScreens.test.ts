import { ROUTES } from "../../src/navigation/routes";

jest.mock("../../src/features/expenses/screens/ExpenseListScreen", () => {
  throw new Error("ExpenseListScreen was evaluated");
});

it("evaluates a screen's module only when its route asks for the component", () => {
  expect(() => ROUTES.ExpenseList.getComponent()).toThrow("ExpenseListScreen was evaluated");
});
