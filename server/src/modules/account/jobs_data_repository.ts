import type { UserDataRule } from "./user_data_rule";

export const JOBS_DATA_RULES: UserDataRule[] = [
  {
    reference: "saved_vacancies.user_id",
    purgeStatement: "DELETE FROM saved_vacancies WHERE user_id = $1",
    export: {
      name: "savedVacancies",
      query:
        "SELECT title FROM saved_vacancies JOIN vacancies ON id = vacancy_id WHERE user_id = $1"
    }
  },
  {
    reference: "candidate_profiles.user_id",
    purgeStatement: "DELETE FROM candidate_profiles WHERE user_id = $1",
    export: {
      name: "candidateProfile",
      query: `
        SELECT is_open_to_work, summary, location, skills, experience, cv_media_id
        FROM candidate_profiles WHERE user_id = $1`
    }
  },
  {
    reference: "applications.applicant_id",
    purgeStatement: `
      WITH deleted_application AS (DELETE FROM applications WHERE applicant_id = $1)
      UPDATE media SET attached_kind = NULL, attached_id = NULL
      WHERE attached_kind = 'cv' AND attached_id = $1`,
    export: {
      name: "applications",
      query: `
        SELECT vacancy.title, business.name AS business_name, note, stage, cv_media_id, application.created_at
        FROM applications application
        JOIN vacancies vacancy ON vacancy.id = vacancy_id
        JOIN businesses business ON business.id = vacancy.business_id
        WHERE applicant_id = $1`
    }
  }
];
