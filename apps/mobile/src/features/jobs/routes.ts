import type { RouteTable } from "../../navigation/types";

declare module "../../navigation/types" {
  interface RouteParams {
    Vacancy: { vacancyId: string };
    Apply: { vacancyId: string };
    SavedJobs: undefined;
    OwnApplications: undefined;
    OwnApplication: { applicationId: string };
    CandidateProfile: undefined;
    Recruitment: undefined;
    NewVacancy: undefined;
    PostedVacancy: { vacancyId: string };
    EditVacancy: { vacancyId: string };
    Applicants: undefined;
    Applicant: { applicationId: string };
    Hire: { applicationId: string };
    CandidateSearch: undefined;
    Candidate: { userId: string };
  }
}

const access = "recruitment.manage";

const loadScreens = (): typeof import("./screens") => require("./screens");

export const jobsRoutes = {
  Vacancy: { path: "jobs/:vacancyId", getComponent: () => loadScreens().VacancyScreen },
  Apply: { path: "jobs/:vacancyId/apply", getComponent: () => loadScreens().ApplyScreen },
  SavedJobs: { path: "saved-jobs", getComponent: () => loadScreens().SavedJobsScreen },
  OwnApplications: {
    path: "applications",
    getComponent: () => loadScreens().OwnApplicationsScreen
  },
  OwnApplication: {
    path: "applications/:applicationId",
    getComponent: () => loadScreens().OwnApplicationScreen
  },
  CandidateProfile: {
    path: "candidate-profile",
    getComponent: () => loadScreens().CandidateProfileScreen
  },
  Recruitment: { path: "recruitment", getComponent: () => loadScreens().RecruitmentScreen, access },
  NewVacancy: {
    path: "recruitment/vacancies/new",
    getComponent: () => loadScreens().NewVacancyScreen,
    access
  },
  PostedVacancy: {
    path: "recruitment/vacancies/:vacancyId",
    getComponent: () => loadScreens().PostedVacancyScreen,
    access
  },
  EditVacancy: {
    path: "recruitment/vacancies/:vacancyId/edit",
    getComponent: () => loadScreens().EditVacancyScreen,
    access
  },
  Applicants: {
    path: "recruitment/applicants",
    getComponent: () => loadScreens().ApplicantsScreen,
    access
  },
  Applicant: {
    path: "recruitment/applicants/:applicationId",
    getComponent: () => loadScreens().ApplicantScreen,
    access
  },
  Hire: {
    path: "recruitment/applicants/:applicationId/hire",
    getComponent: () => loadScreens().HireScreen,
    access
  },
  CandidateSearch: {
    path: "recruitment/candidates",
    getComponent: () => loadScreens().CandidateSearchScreen,
    access
  },
  Candidate: {
    path: "recruitment/candidates/:userId",
    getComponent: () => loadScreens().CandidateScreen,
    access
  }
} satisfies RouteTable;
