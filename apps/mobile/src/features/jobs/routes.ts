import type { RouteTable } from "../../navigation/types";
import { ApplicantScreen } from "./screens/ApplicantScreen";
import { ApplicantsScreen } from "./screens/ApplicantsScreen";
import { ApplyScreen } from "./screens/ApplyScreen";
import { CandidateScreen } from "./screens/CandidateScreen";
import { CandidateProfileScreen } from "./screens/CandidateProfileScreen";
import { CandidateSearchScreen } from "./screens/CandidateSearchScreen";
import { EditVacancyScreen } from "./screens/EditVacancyScreen";
import { HireScreen } from "./screens/HireScreen";
import { NewVacancyScreen } from "./screens/NewVacancyScreen";
import { OwnApplicationScreen } from "./screens/OwnApplicationScreen";
import { OwnApplicationsScreen } from "./screens/OwnApplicationsScreen";
import { PostedVacancyScreen } from "./screens/PostedVacancyScreen";
import { RecruitmentScreen } from "./screens/RecruitmentScreen";
import { SavedJobsScreen } from "./screens/SavedJobsScreen";
import { VacancyScreen } from "./screens/VacancyScreen";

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

export const jobsRoutes = {
  Vacancy: { path: "jobs/:vacancyId", component: VacancyScreen },
  Apply: { path: "jobs/:vacancyId/apply", component: ApplyScreen },
  SavedJobs: { path: "saved-jobs", component: SavedJobsScreen },
  OwnApplications: { path: "applications", component: OwnApplicationsScreen },
  OwnApplication: { path: "applications/:applicationId", component: OwnApplicationScreen },
  CandidateProfile: { path: "candidate-profile", component: CandidateProfileScreen },
  Recruitment: { path: "recruitment", component: RecruitmentScreen, access },
  NewVacancy: { path: "recruitment/vacancies/new", component: NewVacancyScreen, access },
  PostedVacancy: {
    path: "recruitment/vacancies/:vacancyId",
    component: PostedVacancyScreen,
    access
  },
  EditVacancy: {
    path: "recruitment/vacancies/:vacancyId/edit",
    component: EditVacancyScreen,
    access
  },
  Applicants: { path: "recruitment/applicants", component: ApplicantsScreen, access },
  Applicant: { path: "recruitment/applicants/:applicationId", component: ApplicantScreen, access },
  Hire: { path: "recruitment/applicants/:applicationId/hire", component: HireScreen, access },
  CandidateSearch: { path: "recruitment/candidates", component: CandidateSearchScreen, access },
  Candidate: { path: "recruitment/candidates/:userId", component: CandidateScreen, access }
} satisfies RouteTable;
