import type { TeamGroup } from './teamTable';

export const NBA_TEAMS: TeamGroup[] = [
  {
    conference: 'Eastern Conference',
    division: 'Atlantic',
    rows: [
      ['2', 'BOS', 'Boston Celtics', 'Celtics', '008348', 'ffffff'],
      ['17', 'BKN', 'Brooklyn Nets', 'Nets', '000000', 'ffffff'],
      ['18', 'NY', 'New York Knicks', 'Knicks', '1d428a', 'f58426'],
      ['20', 'PHI', 'Philadelphia 76ers', '76ers', '1d428a', 'e01234'],
      ['28', 'TOR', 'Toronto Raptors', 'Raptors', 'd91244', '000000'],
    ],
  },
  {
    conference: 'Eastern Conference',
    division: 'Central',
    rows: [
      ['4', 'CHI', 'Chicago Bulls', 'Bulls', 'ce1141', '000000'],
      ['5', 'CLE', 'Cleveland Cavaliers', 'Cavaliers', '860038', 'bc945c'],
      ['8', 'DET', 'Detroit Pistons', 'Pistons', '1d428a', 'c8102e'],
      ['11', 'IND', 'Indiana Pacers', 'Pacers', '0c2340', 'ffd520'],
      ['15', 'MIL', 'Milwaukee Bucks', 'Bucks', '00471b', 'eee1c6'],
    ],
  },
  {
    conference: 'Eastern Conference',
    division: 'Southeast',
    rows: [
      ['1', 'ATL', 'Atlanta Hawks', 'Hawks', 'c8102e', 'fdb927'],
      ['30', 'CHA', 'Charlotte Hornets', 'Hornets', '008ca8', '1d1060'],
      ['14', 'MIA', 'Miami Heat', 'Heat', '98002e', '000000'],
      ['19', 'ORL', 'Orlando Magic', 'Magic', '0150b5', '9ca0a3'],
      ['27', 'WSH', 'Washington Wizards', 'Wizards', 'e31837', '002b5c'],
    ],
  },
  {
    conference: 'Western Conference',
    division: 'Northwest',
    rows: [
      ['7', 'DEN', 'Denver Nuggets', 'Nuggets', '0e2240', 'fec524'],
      ['16', 'MIN', 'Minnesota Timberwolves', 'Timberwolves', '266092', '79bc43'],
      ['25', 'OKC', 'Oklahoma City Thunder', 'Thunder', '007ac1', 'ef3b24'],
      ['22', 'POR', 'Portland Trail Blazers', 'Trail Blazers', 'e03a3e', '000000'],
      ['26', 'UTAH', 'Utah Jazz', 'Jazz', '4e008e', '79a3dc'],
    ],
  },
  {
    conference: 'Western Conference',
    division: 'Pacific',
    rows: [
      ['9', 'GS', 'Golden State Warriors', 'Warriors', 'fdb927', '1d428a'],
      ['12', 'LAC', 'LA Clippers', 'Clippers', '12173f', 'c8102e'],
      ['13', 'LAL', 'Los Angeles Lakers', 'Lakers', '552583', 'fdb927'],
      ['21', 'PHX', 'Phoenix Suns', 'Suns', '29127a', 'e56020'],
      ['23', 'SAC', 'Sacramento Kings', 'Kings', '5a2d81', '6a7a82'],
    ],
  },
  {
    conference: 'Western Conference',
    division: 'Southwest',
    rows: [
      ['6', 'DAL', 'Dallas Mavericks', 'Mavericks', '0064b1', 'bbc4ca'],
      ['10', 'HOU', 'Houston Rockets', 'Rockets', 'ce1141', '000000'],
      ['29', 'MEM', 'Memphis Grizzlies', 'Grizzlies', '5d76a9', '12173f'],
      ['3', 'NO', 'New Orleans Pelicans', 'Pelicans', '0a2240', 'b4975a'],
      ['24', 'SA', 'San Antonio Spurs', 'Spurs', '000000', 'c4ced4'],
    ],
  },
];
