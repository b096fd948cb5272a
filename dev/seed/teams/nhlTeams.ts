import type { TeamGroup } from './teamTable';

export const NHL_TEAMS: TeamGroup[] = [
  {
    conference: 'Eastern Conference',
    division: 'Atlantic',
    rows: [
      ['1', 'BOS', 'Boston Bruins', 'Bruins', '231f20', 'fdb71a'],
      ['2', 'BUF', 'Buffalo Sabres', 'Sabres', '00468b', 'fdb71a'],
      ['5', 'DET', 'Detroit Red Wings', 'Red Wings', 'e30526', 'ffffff'],
      ['26', 'FLA', 'Florida Panthers', 'Panthers', 'e51937', '002d62'],
      ['10', 'MTL', 'Montreal Canadiens', 'Canadiens', 'c41230', '013a81'],
      ['14', 'OTT', 'Ottawa Senators', 'Senators', 'dd1a32', 'b79257'],
      ['20', 'TB', 'Tampa Bay Lightning', 'Lightning', '003e7e', 'ffffff'],
      ['21', 'TOR', 'Toronto Maple Leafs', 'Maple Leafs', '003e7e', 'ffffff'],
    ],
  },
  {
    conference: 'Eastern Conference',
    division: 'Metropolitan',
    rows: [
      ['7', 'CAR', 'Carolina Hurricanes', 'Hurricanes', 'e30426', '000000'],
      ['29', 'CBJ', 'Columbus Blue Jackets', 'Blue Jackets', '002d62', 'e31937'],
      ['11', 'NJ', 'New Jersey Devils', 'Devils', 'e30b2b', '000000'],
      ['12', 'NYI', 'New York Islanders', 'Islanders', '00529b', 'f47d31'],
      ['13', 'NYR', 'New York Rangers', 'Rangers', '0056ae', 'e51937'],
      ['15', 'PHI', 'Philadelphia Flyers', 'Flyers', 'fe5823', '000000'],
      ['16', 'PIT', 'Pittsburgh Penguins', 'Penguins', '000000', 'fdb71a'],
      ['23', 'WSH', 'Washington Capitals', 'Capitals', 'd71830', '0b1f41'],
    ],
  },
  {
    conference: 'Western Conference',
    division: 'Central',
    rows: [
      ['4', 'CHI', 'Chicago Blackhawks', 'Blackhawks', 'e31937', '000000'],
      ['17', 'COL', 'Colorado Avalanche', 'Avalanche', '860038', '005ea3'],
      ['9', 'DAL', 'Dallas Stars', 'Stars', '20864c', '000000'],
      ['30', 'MIN', 'Minnesota Wild', 'Wild', '124734', 'ae122a'],
      ['27', 'NSH', 'Nashville Predators', 'Predators', 'fdba31', '002d62'],
      ['19', 'STL', 'St. Louis Blues', 'Blues', '0070b9', 'fdb71a'],
      ['129764', 'UTAH', 'Utah Mammoth', 'Mammoth', '000000', '7ab2e1'],
      ['28', 'WPG', 'Winnipeg Jets', 'Jets', '002d62', 'c41230'],
    ],
  },
  {
    conference: 'Western Conference',
    division: 'Pacific',
    rows: [
      ['25', 'ANA', 'Anaheim Ducks', 'Ducks', 'fc4c02', '000000'],
      ['3', 'CGY', 'Calgary Flames', 'Flames', 'dd1a32', '000000'],
      ['6', 'EDM', 'Edmonton Oilers', 'Oilers', '00205b', 'ff4c00'],
      ['8', 'LA', 'Los Angeles Kings', 'Kings', '121212', 'a2aaad'],
      ['18', 'SJ', 'San Jose Sharks', 'Sharks', '00788a', '070707'],
      ['124292', 'SEA', 'Seattle Kraken', 'Kraken', '000d33', 'a3dce4'],
      ['22', 'VAN', 'Vancouver Canucks', 'Canucks', '003e7e', '008752'],
      ['37', 'VGK', 'Vegas Golden Knights', 'Golden Knights', '344043', 'b4975a'],
    ],
  },
];
