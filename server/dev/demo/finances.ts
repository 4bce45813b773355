import { randomUUID } from "node:crypto";
import { TZDate } from "@date-fns/tz";
import type { ExpenseCategory, MoneyMovementInput } from "@tradehall/shared";
import { format, subDays } from "date-fns";
import type { ServerContext } from "../../src/context";
import { recordExpense } from "../../src/modules/expenses/expense_service";
import { moveMoney } from "../../src/modules/expenses/money_movement_service";
import type { DemoData } from "./demo_data";
import { uploadPicture } from "./pictures";

type ExpenseRow = [
  daysAgo: number,
  category: ExpenseCategory,
  description: string,
  amount: string,
  tax: string
];

const EXPENSES: ExpenseRow[] = [
  [12, "rent", "Shop rent", "650.00", "0"],
  [9, "insurance", "Public liability cover", "38.50", "0"],
  [6, "utilities", "Electricity", "126.00", "21.00"],
  [4, "transport", "Diesel for the van", "64.20", "10.70"],
  [3, "marketing", "Leaflets for the market", "42.00", "7.00"],
  [1, "supplies", "Till rolls and paper bags", "28.80", "4.80"]
];

function drawReceipt(description: string, amount: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="800" font-family="monospace" font-size="22" fill="#33383D">
    <rect width="600" height="800" fill="#B9A58A"/><rect x="90" y="50" width="420" height="700" fill="#FCFBF7"/>
    <text x="300" y="140" font-size="34" text-anchor="middle">RECEIPT</text>
    <path d="M120 190h360M120 400h360" stroke="#33383D" stroke-dasharray="8 6"/>
    <text x="120" y="260">${description}</text>
    <text x="120" y="460" font-size="28">TOTAL</text><text x="480" y="460" font-size="28" text-anchor="end">${amount}</text>
    <text x="300" y="660" text-anchor="middle">Thank you</text>
  </svg>`;
}

export async function createDemoFinances(
  context: ServerContext,
  { grocery: { owner, locationId } }: DemoData
): Promise<void> {
  const now = new TZDate(context.clock.getNow(), owner.business.timeZone);
  const getDate = (daysAgo: number): string => format(subDays(now, daysAgo), "yyyy-MM-dd");

  function recordMovement(
    daysAgo: number,
    movement: Pick<MoneyMovementInput, "kind" | "accountKey" | "amount"> &
      Partial<MoneyMovementInput>
  ): Promise<void> {
    return moveMoney(context, owner, {
      id: randomUUID(),
      locationId,
      date: getDate(daysAgo),
      toAccountKey: null,
      fee: null,
      note: "",
      ...movement
    });
  }

  await recordMovement(30, { kind: "openingBalance", accountKey: "bank", amount: "4800.00" });
  await recordMovement(30, {
    kind: "openingBalance",
    accountKey: `cash:${locationId}`,
    amount: "100.00"
  });
  for (const [daysAgo, category, description, amount, tax] of EXPENSES) {
    const receipt = await uploadPicture(context, owner.userId, drawReceipt(description, amount));
    await recordExpense(context, owner, {
      id: randomUUID(),
      locationId,
      accountKey: "bank",
      date: getDate(daysAgo),
      receiptMediaId: receipt.id,
      category,
      description,
      amount,
      tax
    });
  }
  await recordMovement(1, {
    kind: "transfer",
    accountKey: "card",
    toAccountKey: "bank",
    amount: "400.00",
    fee: "6.76",
    note: "Card payout"
  });
  await recordMovement(0, { kind: "drawing", accountKey: "bank", amount: "300.00" });
}
