import { TODAY } from '../../test/helpers/samples';
import { createTestServices } from '../../test/helpers/testServices';
import { taggedDaysTable } from '../database/tables';
import { toggleHabitTag } from './toggleHabitTag';

it.each([
  [
    ['alcohol', 'travel'],
    ['alcohol', 'travel'],
  ],
  [['alcohol', 'alcohol'], []],
])('stores simultaneous taps on %j as %j', async (tappedTags, expectedTags) => {
  const services = await createTestServices();

  await Promise.all(tappedTags.map(tag => toggleHabitTag(services, TODAY, tag)));

  expect(await services.database.getRows(taggedDaysTable)).toEqual([
    { date: TODAY, tags: expectedTags },
  ]);
});
