import { pressButtons } from "../../support/buttons";

const ASSISTANT = /Weekend shop assistant/;
const PRIYA = /Priya Raman/;
const JOB_SEARCH = ["/saved-jobs", "Browse jobs"];

// Each row: the capture's name, its route, the path to open and the buttons to press.
const JOB_SEEKER_ROWS = [
  ["saved", "SavedJobs", "/saved-jobs"],
  ["vacancy", "Vacancy", "/applications", ASSISTANT, ASSISTANT],
  ["apply", "Apply", "/saved-jobs", /Assistant manager/, "Apply"],
  ["applications", "OwnApplications", "/applications"],
  ["application", "OwnApplication", "/applications", ASSISTANT],
  ["profile", "CandidateProfile", "/candidate-profile"]
];
const RECRUITER_ROWS = [
  ["search", "Discover", ...JOB_SEARCH],
  ["filter", "Discover", ...JOB_SEARCH, "Filter jobs"],
  ["recruitment", "Recruitment", "/recruitment"],
  ["new-vacancy", "NewVacancy", "/recruitment/vacancies/new"],
  ["posted-vacancy", "PostedVacancy", "/recruitment", ASSISTANT],
  ["edit-vacancy", "EditVacancy", "/recruitment", ASSISTANT, "Edit vacancy"],
  ["applicants", "Applicants", "/recruitment/applicants"],
  ["applicant", "Applicant", "/recruitment/applicants", PRIYA],
  ["hire", "Hire", "/recruitment/applicants", /Callum Reid/, "Move to…", "Hire"],
  ["candidates", "CandidateSearch", "/recruitment/candidates"],
  ["candidate", "Candidate", "/recruitment/candidates", PRIYA]
];

function toCaptures(login, rows) {
  return rows.map(([name, route, path, ...buttonNames]) => ({
    name: `jobs-${name}`,
    route,
    login,
    path,
    prepare: pressButtons(...buttonNames)
  }));
}

export const captures = [
  ...toCaptures("Job seeker", JOB_SEEKER_ROWS),
  ...toCaptures("Owner", RECRUITER_ROWS)
];
