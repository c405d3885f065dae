import type { LocalDate } from '../dates/localDate';

export const HABIT_TAGS = ['alcohol', 'lateMeal', 'illness', 'travel', 'stressfulDay'] as const;

export type HabitTag = (typeof HABIT_TAGS)[number];

export interface TaggedDay {
  date: LocalDate;
  tags: HabitTag[];
}
