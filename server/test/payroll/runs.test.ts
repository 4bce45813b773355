import { describe, expect, it } from "vitest";
import {
  addApprovedLeave,
  addEmployee,
  createDraftRun,
  createEmployer,
  createEmployerWithHours,
  createFinalRun,
  finaliseRun,
  getResource,
  MAY,
  postRate,
  postResource,
  putHours
} from "../support/hr";
import { expectCleanLedger, getBalance } from "../support/ledger";
import { readPdfPages } from "../support/pdf";
import { getAmounts, getReport, requestRecords, requestReport } from "../support/reports";
import { describeResponse } from "../support/team";
import { context } from "../support/test_server";

function payRun(business, run, accountKey = "bank") {
  return postResource(business, `/payroll-runs/${run.id}/payment`, {
    accountKey,
    date: "2026-06-01"
  });
}

function getPayslipPath(business, run) {
  return `/payroll-runs/${run.id}/payslips/${business.employee.membershipId}`;
}

describe("finalising a run", () => {
  it("posts its wages once when it is sent twice concurrently", async () => {
    const business = await createEmployerWithHours();
    const run = await createDraftRun(business);
    await Promise.all([
      finaliseRun(business, run).expect(204),
      finaliseRun(business, run).expect(204)
    ]);
    expect(await getBalance(business, "wagesPayable")).toBe("-120.00");
    await expectCleanLedger(business);
  });

  it("accepts one of two concurrent runs over the same hours", async () => {
    const business = await createEmployerWithHours();
    const runs = [await createDraftRun(business), await createDraftRun(business)];
    const responses = await Promise.all(runs.map(run => finaliseRun(business, run)));
    expect(responses.map(describeResponse).sort()).toEqual(["204", "409 PAYROLL_PERIOD_OVERLAP"]);
  });

  it("is blocked by a missing rate", async () => {
    const business = await createEmployer();
    await putHours(business, "2026-05-04", "09:00", "17:00");
    await postRate(business, "15", "2026-05-05");
    expect(describeResponse(await finaliseRun(business, await createDraftRun(business)))).toBe(
      "409 PAY_RATE_MISSING"
    );
  });

  it("is refused if the total changed after the review", async () => {
    const business = await createEmployerWithHours();
    const run = await createDraftRun(business);
    await putHours(business, "2026-05-05", "09:00", "17:00");
    expect(describeResponse(await finaliseRun(business, run))).toBe("409 PAYROLL_RUN_CHANGED");
  });

  it.each([
    ["409 PAYROLL_PERIOD_NOT_ENDED", { startDate: "2026-05-01", endDate: "2026-06-16" }],
    ["409 PAYROLL_RUN_EMPTY", { startDate: "2026-04-01", endDate: "2026-04-30" }]
  ])("is refused with %s", async (expected, period) => {
    const business = await createEmployerWithHours();
    expect(
      describeResponse(await finaliseRun(business, await createDraftRun(business, period)))
    ).toBe(expected);
  });
});

describe("a final run", () => {
  it.each([
    [
      "a correction",
      "409 HOURS_LOCKED",
      business => putHours(business, "2026-05-04", "09:00", "18:00", { id: business.recordId })
    ],
    [
      "a back-dated rate",
      "409 PAY_RATE_LOCKED",
      business => postRate(business, "20", "2026-05-04")
    ],
    [
      "the deletion of its rate",
      "409 PAY_RATE_LOCKED",
      ({ owner, path, employee }) =>
        owner.client.delete(`${path}/members/${employee.membershipId}/pay-rates/2026-01-01`)
    ],
    [
      "its own deletion",
      "409 PAYROLL_RUN_FINAL",
      ({ owner, path }, run) => owner.client.delete(`${path}/payroll-runs/${run.id}`)
    ]
  ])("refuses %s", async (_name, expected, sendChange) => {
    const business = await createEmployerWithHours();
    const run = await createFinalRun(business);
    expect(describeResponse(await sendChange(business, run))).toBe(expected);
  });

  it("refuses the cancellation of its leave", async () => {
    const business = await createEmployerWithHours();
    const { id } = await addApprovedLeave(business, "2026-05-11", "2026-05-12");
    await createFinalRun(business);
    expect(describeResponse(await postResource(business, `/leave/${id}/cancellation`))).toBe(
      "409 HOURS_LOCKED"
    );
  });

  it("has its hours frozen by the database", async () => {
    const business = await createEmployerWithHours();
    await createFinalRun(business);
    const update = context.pool.query(
      "UPDATE attendance_records SET break_minutes = 5 WHERE id = $1",
      [business.recordId]
    );
    await expect(update).rejects.toThrow("not allowed");
  });

  it.each(["bank", "card"])("is paid once from the %s account", async accountKey => {
    const business = await createEmployerWithHours();
    const run = await createFinalRun(business);
    await Promise.all([
      payRun(business, run, accountKey).expect(204),
      payRun(business, run, accountKey).expect(204)
    ]);
    expect(await getBalance(business, accountKey)).toBe("-120.00");
    await expectCleanLedger(business);
  });
});

it("refuses to pay a draft", async () => {
  const business = await createEmployerWithHours();
  expect(describeResponse(await payRun(business, await createDraftRun(business)))).toBe(
    "409 PAYROLL_RUN_NOT_FINAL"
  );
});

describe("reports", () => {
  it("show wages in the period's profit and loss and balance sheet", async () => {
    const business = await createEmployerWithHours();
    await createFinalRun(business);
    expect(getAmounts(await getReport(business, "profitAndLoss", MAY)).otherCosts).toEqual({
      wages: "120.00"
    });
    expect(getAmounts(await getReport(business, "balanceSheet", MAY)).liabilities).toEqual({
      wagesPayable: "120.00"
    });
  });

  it("lead from wages to their run", async () => {
    const business = await createEmployerWithHours();
    const run = await createFinalRun(business);
    const { body } = await requestRecords(business, { ...MAY, type: "account", key: "wages" });
    expect(body.items).toMatchObject([{ targetId: run.id, amount: "120.00" }]);
  });

  it("show hours and labour cost before any run", async () => {
    const business = await createEmployerWithHours();
    await addApprovedLeave(business, "2026-05-11", "2026-05-11");
    expect((await getReport(business, "labour", MAY)).sections).toMatchObject([
      {
        rows: [
          { minutes: 480, amount: "120.00" },
          { minutes: 450, amount: "112.50" }
        ]
      },
      { rows: [{ label: "Test User", minutes: 930, amount: "232.50" }] }
    ]);
  });
});

describe("exports", () => {
  it("give a member their payslip", async () => {
    const business = await createEmployerWithHours();
    const path = business.path + getPayslipPath(business, await createFinalRun(business));
    const { body } = await business.employee.client.get(path).responseType("blob").expect(200);
    expect((await readPdfPages(body))[0]).toMatch(
      /8 h 0 min £15.00 £120.00.*Gross pay £120.00.*No tax/
    );
  });

  it("have no payslip for a draft", async () => {
    const business = await createEmployerWithHours();
    const path = business.path + getPayslipPath(business, await createDraftRun(business));
    expect(describeResponse(await business.employee.client.get(path))).toBe("404 NOT_FOUND");
  });

  it("list each line in the CSV", async () => {
    const business = await createEmployerWithHours();
    const run = await createFinalRun(business);
    const { text } = await business.owner.client
      .get(`${business.path}/payroll-runs/${run.id}/csv`)
      .expect(200);
    expect(text.split("\r\n")[1]).toBe("Test User,2026-05-01,2026-05-31,final,8,0,15,120.00");
  });
});

describe("access to pay", () => {
  it.each(["staff", "manager"])("denies the %s role another member's pay", async roleKind => {
    const business = await createEmployerWithHours();
    const run = await createFinalRun(business);
    const user = await addEmployee(business, roleKind);
    const paths = [
      getPayslipPath(business, run),
      `/members/${business.employee.membershipId}/pay-rates`,
      `/payroll-runs/${run.id}`
    ];
    const responses = await Promise.all([
      ...paths.map(path => user.client.get(business.path + path)),
      requestReport(business, "labour", MAY, user)
    ]);
    expect(responses.map(response => response.status)).toEqual([403, 403, 403, 403]);
  });

  it("lists only a member's own payslips", async () => {
    const business = await createEmployerWithHours();
    await createFinalRun(business);
    expect((await getResource(business, "/own-payslips", business.employee)).items).toMatchObject([
      { gross: "120.00" }
    ]);
    expect((await getResource(business, "/own-payslips")).items).toEqual([]);
  });
});
