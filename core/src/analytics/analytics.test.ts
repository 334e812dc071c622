import { expect, it } from 'vitest';
import { dayOf } from '../day';
import { periodAt, programmeProgress } from '../programme';
import { ageBandAt, audienceGroups, everyDay, rollUpSchema, seriesOf } from '.';

it('merges groups of fewer than 5 people, and drops nobody', () => {
  expect(audienceGroups(Object.entries({ US: 5, FR: 4, JP: 1, EG: 0, others: 7 }))).toEqual([
    { name: 'US', people: 5 },
    { name: 'others', people: 12 },
  ]);
});

it('bands ages from the birthday on', () => {
  const births = ['2009-03-11', '2009-03-10', '1972-03-10'];
  const bands = births.map((birthDate) => ageBandAt(birthDate, Date.UTC(2027, 2, 10)));
  expect(bands).toEqual(['13-17', '18-24', '55+']);
});

it('fills quiet days, and counts followers back from today', () => {
  const stored = [
    { day: 8, views: 3, followers: 2 },
    { day: 10, followers: -1 },
  ].map((rollUp) => rollUpSchema.parse(rollUp));
  const days = everyDay(stored, 10, 4);
  expect(seriesOf(days, 'views', 6)).toEqual([0, 3, 0, 0]);
  expect(seriesOf(days, 'followers', 6)).toEqual([5, 7, 7, 6]);
});

it('finds the month before across a new year', () => {
  expect(periodAt(Date.UTC(2027, 0, 1), 1)).toEqual({
    name: '2026-12',
    firstDay: dayOf(Date.UTC(2026, 11, 1)),
    lastDay: dayOf(Date.UTC(2026, 11, 31)),
  });
});

it.each([
  [1000, 0, 10_000, 500],
  [999, 0, 10_000, 0],
  [1000, 0, 9999, 0],
  [1000, 8000, 2019, 100],
])('for %i followers, %i views on 31 January and %i in February pays %i', (...row) => {
  const [followers, before, during, diamonds] = row;
  const february = periodAt(Date.UTC(2027, 1, 5));
  const days = [
    { day: february.firstDay - 1, views: before },
    { day: february.firstDay, views: during },
  ];
  expect(programmeProgress(followers, days, february, february.lastDay).diamonds).toBe(diamonds);
});
