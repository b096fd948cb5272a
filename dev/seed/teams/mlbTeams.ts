import type { TeamGroup } from './teamTable';

export const MLB_TEAMS: TeamGroup[] = [
  {
    conference: 'American League',
    division: 'AL Central',
    rows: [
      ['4', 'CHW', 'Chicago White Sox', 'White Sox', '000000', 'c4ced4'],
      ['5', 'CLE', 'Cleveland Guardians', 'Guardians', '002b5c', 'e31937'],
      ['6', 'DET', 'Detroit Tigers', 'Tigers', '0a2240', 'ff4713'],
      ['7', 'KC', 'Kansas City Royals', 'Royals', '004687', '7ab2dd'],
      ['9', 'MIN', 'Minnesota Twins', 'Twins', '031f40', 'e20e32'],
    ],
  },
  {
    conference: 'American League',
    division: 'AL East',
    rows: [
      ['1', 'BAL', 'Baltimore Orioles', 'Orioles', 'df4601', '000000'],
      ['2', 'BOS', 'Boston Red Sox', 'Red Sox', '0d2b56', 'bd3039'],
      ['10', 'NYY', 'New York Yankees', 'Yankees', '132448', 'c4ced4'],
      ['30', 'TB', 'Tampa Bay Rays', 'Rays', '092c5c', '8fbce6'],
      ['14', 'TOR', 'Toronto Blue Jays', 'Blue Jays', '134a8e', '6cace5'],
    ],
  },
  {
    conference: 'American League',
    division: 'AL West',
    rows: [
      ['11', 'ATH', 'Athletics', 'Athletics', '003831', 'efb21e'],
      ['18', 'HOU', 'Houston Astros', 'Astros', '002d62', 'eb6e1f'],
      ['3', 'LAA', 'Los Angeles Angels', 'Angels', 'ba0021', 'c4ced4'],
      ['12', 'SEA', 'Seattle Mariners', 'Mariners', '005c5c', '0c2c56'],
      ['13', 'TEX', 'Texas Rangers', 'Rangers', '003278', 'c0111f'],
    ],
  },
  {
    conference: 'National League',
    division: 'NL Central',
    rows: [
      ['16', 'CHC', 'Chicago Cubs', 'Cubs', '0e3386', 'cc3433'],
      ['17', 'CIN', 'Cincinnati Reds', 'Reds', 'c6011f', 'ffffff'],
      ['8', 'MIL', 'Milwaukee Brewers', 'Brewers', '13294b', 'ffc72c'],
      ['23', 'PIT', 'Pittsburgh Pirates', 'Pirates', '000000', 'fdb827'],
      ['24', 'STL', 'St. Louis Cardinals', 'Cardinals', 'be0a14', '001541'],
    ],
  },
  {
    conference: 'National League',
    division: 'NL East',
    rows: [
      ['15', 'ATL', 'Atlanta Braves', 'Braves', '0c2340', 'ba0c2f'],
      ['28', 'MIA', 'Miami Marlins', 'Marlins', '00a3e0', '000000'],
      ['21', 'NYM', 'New York Mets', 'Mets', '002d72', 'ff5910'],
      ['22', 'PHI', 'Philadelphia Phillies', 'Phillies', 'e81828', '003278'],
      ['20', 'WSH', 'Washington Nationals', 'Nationals', 'ab0003', '11225b'],
    ],
  },
  {
    conference: 'National League',
    division: 'NL West',
    rows: [
      ['29', 'ARI', 'Arizona Diamondbacks', 'Diamondbacks', 'aa182c', '000000'],
      ['27', 'COL', 'Colorado Rockies', 'Rockies', '33006f', '000000'],
      ['19', 'LAD', 'Los Angeles Dodgers', 'Dodgers', '005a9c', 'ffffff'],
      ['25', 'SD', 'San Diego Padres', 'Padres', '2f241d', 'ffc425'],
      ['26', 'SF', 'San Francisco Giants', 'Giants', '000000', 'fd5a1e'],
    ],
  },
];
