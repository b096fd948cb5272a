import type { TeamGroup } from './teamTable';

export const WNBA_TEAMS: TeamGroup[] = [
  {
    conference: 'Eastern Conference',
    rows: [
      ['20', 'ATL', 'Atlanta Dream', 'Dream', 'e31837', '5091cc'],
      ['19', 'CHI', 'Chicago Sky', 'Sky', '5091cd', 'ffd520'],
      ['18', 'CON', 'Connecticut Sun', 'Sun', 'f05023', '0a2240'],
      ['5', 'IND', 'Indiana Fever', 'Fever', '002d62', 'e03a3e'],
      ['9', 'NY', 'New York Liberty', 'Liberty', '86cebc', '000000'],
      ['131935', 'TOR', 'Toronto Tempo', 'Tempo', '33476d', '7b1b38'],
      ['16', 'WSH', 'Washington Mystics', 'Mystics', 'e03a3e', '002b5c'],
    ],
  },
  {
    conference: 'Western Conference',
    rows: [
      ['3', 'DAL', 'Dallas Wings', 'Wings', '002b5c', 'c4d600'],
      ['129689', 'GS', 'Golden State Valkyries', 'Valkyries', 'b38fcf', '000000'],
      ['17', 'LV', 'Las Vegas Aces', 'Aces', 'a7a8aa', '000000'],
      ['6', 'LA', 'Los Angeles Sparks', 'Sparks', '552583', 'fdb927'],
      ['8', 'MIN', 'Minnesota Lynx', 'Lynx', '266092', '79bc43'],
      ['11', 'PHX', 'Phoenix Mercury', 'Mercury', '3c286e', 'fa4b0a'],
      ['132052', 'POR', 'Portland Fire', 'Fire', 'cee5eb', '000000'],
      ['14', 'SEA', 'Seattle Storm', 'Storm', '2c5235', 'fee11a'],
    ],
  },
];
