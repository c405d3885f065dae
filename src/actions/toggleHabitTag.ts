import { prepareSave } from '../database/changes';
import { taggedDaysTable } from '../database/tables';
import type { LocalDate } from '../domain/dates/localDate';
import type { HabitTag } from '../domain/habits/habitTags';
import type { AppServices } from './AppServices';

export function toggleHabitTag(
  { database }: AppServices,
  date: LocalDate,
  tag: HabitTag,
): Promise<void> {
  return database.writeChanges(async () => {
    const storedTags = (await database.getRow(taggedDaysTable, date))?.tags ?? [];
    const tags = storedTags.includes(tag)
      ? storedTags.filter(storedTag => storedTag !== tag)
      : [...storedTags, tag];
    return [prepareSave(taggedDaysTable, { date, tags })];
  });
}
