export const VACANCY_TYPES = ["job", "freelance"] as const;
export type VacancyType = (typeof VACANCY_TYPES)[number];

export const PAY_PERIODS = ["hour", "day", "month", "year", "project"] as const;

/** The stages that lead to a hire, in order. */
export const HIRING_STAGES = ["applied", "shortlisted", "interview", "offered", "hired"] as const;
export const RECRUITER_STAGES = [...HIRING_STAGES, "rejected"] as const;
export type RecruiterStage = (typeof RECRUITER_STAGES)[number];

/** Only the applicant sets `withdrawn`, and it is final. */
export const APPLICATION_STAGES = [...RECRUITER_STAGES, "withdrawn"] as const;
export type ApplicationStage = (typeof APPLICATION_STAGES)[number];

export const MAX_SKILL_COUNT = 30;
export const MAX_SKILL_LENGTH = 40;
export const MAX_EXPERIENCE_COUNT = 20;
