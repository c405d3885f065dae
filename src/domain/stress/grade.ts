export const GRADES = ['Great', 'Good', 'Fair', 'Poor'] as const;

export type Grade = (typeof GRADES)[number];

export const MAX_STRESS = 100;
export const STRESS_RANGE = { min: 0, max: MAX_STRESS };

export const MAX_STRESS_BY_GRADE: Record<Grade, number> = {
  Great: 25,
  Good: 45,
  Fair: 65,
  Poor: MAX_STRESS,
};

/** Rounds `stress` first, so that the grade agrees with the displayed number. */
export function getGrade(stress: number): Grade {
  return GRADES.find(grade => Math.round(stress) <= MAX_STRESS_BY_GRADE[grade]) ?? 'Poor';
}
