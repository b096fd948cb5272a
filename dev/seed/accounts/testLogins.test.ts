import { getFurnishedAccount } from './testLogins';

it('picks a team for the tournament of the US Eastern year, also after midnight UTC', () => {
  const { follows } = getFurnishedAccount(Date.parse('2028-01-01T02:00Z'));

  expect(follows).toContain('tourney_team:2027:150=Duke Blue Devils');
});
