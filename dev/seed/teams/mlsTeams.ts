import type { TeamGroup } from './teamTable';

export const MLS_TEAMS: TeamGroup[] = [
  {
    conference: 'Eastern Conference',
    rows: [
      ['18418', 'ATL', 'Atlanta United FC', 'Atlanta', '9d2235', 'aa9767'],
      ['9720', 'MTL', 'CF Montréal', 'CF Montréal', '003da6', 'c1c5c8'],
      ['21300', 'CLT', 'Charlotte FC', 'Charlotte', '0085ca', '000000'],
      ['182', 'CHI', 'Chicago Fire FC', 'Chicago', '7ccdef', 'ff0000'],
      ['183', 'CLB', 'Columbus Crew', 'Columbus', '000000', 'fedd00'],
      ['193', 'DC', 'D.C. United', 'D.C. United', '000000', 'd61018'],
      ['18267', 'CIN', 'FC Cincinnati', 'Cincinnati', '003087', 'fe5000'],
      ['20232', 'MIA', 'Inter Miami CF', 'Miami', '231f20', 'f7b5cd'],
      ['18986', 'NSH', 'Nashville SC', 'Nashville', 'ece83a', '1f1646'],
      ['189', 'NE', 'New England Revolution', 'New England', '022166', 'ce0e2d'],
      ['17606', 'NYC', 'New York City FC', 'NYCFC', '9fd2ff', '000229'],
      ['12011', 'ORL', 'Orlando City SC', 'Orlando', '60269e', 'f0d283'],
      ['10739', 'PHI', 'Philadelphia Union', 'Philadelphia', '051f31', 'e0d0a6'],
      ['190', 'RBNY', 'Red Bull New York', 'Red Bull NY', 'ba0c2f', 'ffc72c'],
      ['7318', 'TOR', 'Toronto FC', 'Toronto', 'aa182c', 'a2a9ad'],
    ],
  },
  {
    conference: 'Western Conference',
    rows: [
      ['20906', 'ATX', 'Austin FC', 'Austin', '00b140', '000000'],
      ['184', 'COL', 'Colorado Rapids', 'Colorado', '8a2432', '8ab7e9'],
      ['185', 'DAL', 'FC Dallas', 'Dallas', 'c6093b', '001f5b'],
      ['6077', 'HOU', 'Houston Dynamo FC', 'Houston', 'ff6b00', '101820'],
      ['187', 'LA', 'LA Galaxy', 'LA Galaxy', '00235d', 'ffffff'],
      ['18966', 'LAFC', 'LAFC', 'LAFC', '000000', 'c7a36f'],
      ['17362', 'MIN', 'Minnesota United FC', 'Minnesota', '000000', '9bcde4'],
      ['9723', 'POR', 'Portland Timbers', 'Portland', '2c5234', 'c99700'],
      ['4771', 'RSL', 'Real Salt Lake', 'Salt Lake', 'a32035', 'daa900'],
      ['22529', 'SD', 'San Diego FC', 'San Diego', '697a7c', 'f89e1a'],
      ['191', 'SJ', 'San Jose Earthquakes', 'San Jose', '003da6', 'ffffff'],
      ['9726', 'SEA', 'Seattle Sounders FC', 'Seattle', '2dc84d', '0033a0'],
      ['186', 'SKC', 'Sporting Kansas City', 'Kansas City', 'a7c6ed', '0a2240'],
      ['21812', 'STL', 'St. Louis CITY SC', 'St. Louis', 'ec1458', '001544'],
      ['9727', 'VAN', 'Vancouver Whitecaps', 'Vancouver', 'ffffff', '12284c'],
    ],
  },
];
