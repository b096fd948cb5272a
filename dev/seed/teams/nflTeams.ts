import type { TeamGroup } from './teamTable';

export const NFL_TEAMS: TeamGroup[] = [
  {
    conference: 'AFC',
    division: 'AFC East',
    rows: [
      ['2', 'BUF', 'Buffalo Bills', 'Bills', '00338d', 'd50a0a'],
      ['15', 'MIA', 'Miami Dolphins', 'Dolphins', '008e97', 'fc4c02'],
      ['17', 'NE', 'New England Patriots', 'Patriots', '002a5c', 'c60c30'],
      ['20', 'NYJ', 'New York Jets', 'Jets', '115740', 'ffffff'],
    ],
  },
  {
    conference: 'AFC',
    division: 'AFC North',
    rows: [
      ['33', 'BAL', 'Baltimore Ravens', 'Ravens', '29126f', '000000'],
      ['4', 'CIN', 'Cincinnati Bengals', 'Bengals', 'fb4f14', '000000'],
      ['5', 'CLE', 'Cleveland Browns', 'Browns', '472a08', 'ff3c00'],
      ['23', 'PIT', 'Pittsburgh Steelers', 'Steelers', '000000', 'ffb612'],
    ],
  },
  {
    conference: 'AFC',
    division: 'AFC South',
    rows: [
      ['34', 'HOU', 'Houston Texans', 'Texans', '00143f', 'c41230'],
      ['11', 'IND', 'Indianapolis Colts', 'Colts', '003b75', 'ffffff'],
      ['30', 'JAX', 'Jacksonville Jaguars', 'Jaguars', '007487', 'd7a22a'],
      ['10', 'TEN', 'Tennessee Titans', 'Titans', '4495d2', '001532'],
    ],
  },
  {
    conference: 'AFC',
    division: 'AFC West',
    rows: [
      ['7', 'DEN', 'Denver Broncos', 'Broncos', '0a2343', 'fc4c02'],
      ['12', 'KC', 'Kansas City Chiefs', 'Chiefs', 'e31837', 'ffb612'],
      ['13', 'LV', 'Las Vegas Raiders', 'Raiders', '000000', 'a5acaf'],
      ['24', 'LAC', 'Los Angeles Chargers', 'Chargers', '0080c6', 'ffc20e'],
    ],
  },
  {
    conference: 'NFC',
    division: 'NFC East',
    rows: [
      ['6', 'DAL', 'Dallas Cowboys', 'Cowboys', '002a5c', 'b0b7bc'],
      ['19', 'NYG', 'New York Giants', 'Giants', '003c7f', 'c9243f'],
      ['21', 'PHI', 'Philadelphia Eagles', 'Eagles', '06424d', '000000'],
      ['28', 'WSH', 'Washington Commanders', 'Commanders', '5a1414', 'ffb612'],
    ],
  },
  {
    conference: 'NFC',
    division: 'NFC North',
    rows: [
      ['3', 'CHI', 'Chicago Bears', 'Bears', '0b1c3a', 'e64100'],
      ['8', 'DET', 'Detroit Lions', 'Lions', '0076b6', 'bbbbbb'],
      ['9', 'GB', 'Green Bay Packers', 'Packers', '204e32', 'ffb612'],
      ['16', 'MIN', 'Minnesota Vikings', 'Vikings', '4f2683', 'ffc62f'],
    ],
  },
  {
    conference: 'NFC',
    division: 'NFC South',
    rows: [
      ['1', 'ATL', 'Atlanta Falcons', 'Falcons', 'a71930', '000000'],
      ['29', 'CAR', 'Carolina Panthers', 'Panthers', '0085ca', '000000'],
      ['18', 'NO', 'New Orleans Saints', 'Saints', 'd3bc8d', '000000'],
      ['27', 'TB', 'Tampa Bay Buccaneers', 'Buccaneers', 'bd1c36', '3e3a35'],
    ],
  },
  {
    conference: 'NFC',
    division: 'NFC West',
    rows: [
      ['22', 'ARI', 'Arizona Cardinals', 'Cardinals', 'a40227', 'ffffff'],
      ['14', 'LAR', 'Los Angeles Rams', 'Rams', '003594', 'ffd100'],
      ['25', 'SF', 'San Francisco 49ers', '49ers', 'aa0000', 'b3995d'],
      ['26', 'SEA', 'Seattle Seahawks', 'Seahawks', '002a5c', '69be28'],
    ],
  },
];
