import type { TeamGroup } from '../teams/teamTable';

/** The 2026 draw. */
export const WORLD_CUP_TEAMS: TeamGroup[] = [
  {
    conference: 'Group A',
    rows: [
      ['203', 'MEX', 'Mexico', 'Mexico', '006847', '000000'],
      ['450', 'CZE', 'Czechia', 'Czechia', 'd7141a', 'ffffff'],
      ['451', 'KOR', 'South Korea', 'South Korea', 'ce2028', '9e82c8'],
      ['467', 'RSA', 'South Africa', 'South Africa', 'ffb81c', '0c562e'],
    ],
  },
  {
    conference: 'Group B',
    rows: [
      ['206', 'CAN', 'Canada', 'Canada', '000000', 'ed2224'],
      ['452', 'BIH', 'Bosnia-Herzegovina', 'Bosnia-Herz', '112855', 'ffffff'],
      ['475', 'SUI', 'Switzerland', 'Switzerland', 'ff0000', 'bcecac'],
      ['4398', 'QAT', 'Qatar', 'Qatar', '691a40', 'ffffff'],
    ],
  },
  {
    conference: 'Group C',
    rows: [
      ['205', 'BRA', 'Brazil', 'Brazil', 'fee000', '193375'],
      ['580', 'SCO', 'Scotland', 'Scotland', '1a2d69', 'de4e44'],
      ['2654', 'HAI', 'Haiti', 'Haiti', '0033a0', 'ffffff'],
      ['2869', 'MAR', 'Morocco', 'Morocco', 'df2027', 'ffffff'],
    ],
  },
  {
    conference: 'Group D',
    rows: [
      ['210', 'PAR', 'Paraguay', 'Paraguay', 'ea2300', '21418c'],
      ['465', 'TUR', 'Türkiye', 'Türkiye', 'ffffff', 'ef3340'],
      ['628', 'AUS', 'Australia', 'Australia', 'ffcd00', 'ffcd00'],
      ['660', 'USA', 'United States', 'USA', '213065', 'd42339'],
    ],
  },
  {
    conference: 'Group E',
    rows: [
      ['209', 'ECU', 'Ecuador', 'Ecuador', 'ffdd00', '034ea2'],
      ['481', 'GER', 'Germany', 'Germany', 'ffffff', '00ced1'],
      ['4789', 'CIV', 'Ivory Coast', 'Ivory Coast', 'ff8200', 'ff8200'],
      ['11678', 'CUW', 'Curaçao', 'Curaçao', '0537e4', '0537e4'],
    ],
  },
  {
    conference: 'Group F',
    rows: [
      ['449', 'NED', 'Netherlands', 'Netherlands', 'fb5d00', 'fb5d00'],
      ['466', 'SWE', 'Sweden', 'Sweden', 'fecb00', '006aa7'],
      ['627', 'JPN', 'Japan', 'Japan', '000555', '000555'],
      ['659', 'TUN', 'Tunisia', 'Tunisia', 'd20300', 'ffffff'],
    ],
  },
  {
    conference: 'Group G',
    rows: [
      ['459', 'BEL', 'Belgium', 'Belgium', 'e30613', '6ecff6'],
      ['469', 'IRN', 'Iran', 'Iran', 'ffffff', 'da0000'],
      ['2620', 'EGY', 'Egypt', 'Egypt', 'd20300', 'ffffff'],
      ['2666', 'NZL', 'New Zealand', 'New Zealand', '000000', 'ffffff'],
    ],
  },
  {
    conference: 'Group H',
    rows: [
      ['164', 'ESP', 'Spain', 'Spain', 'c60b1e', 'ffffff'],
      ['212', 'URU', 'Uruguay', 'Uruguay', '55b5e5', '000080'],
      ['655', 'KSA', 'Saudi Arabia', 'Saudi Arabia', 'ffffff', '125b34'],
      ['2597', 'CPV', 'Cape Verde', 'Cape Verde', '000080', 'ef3340'],
    ],
  },
  {
    conference: 'Group I',
    rows: [
      ['464', 'NOR', 'Norway', 'Norway', 'c8102e', 'c8102e'],
      ['478', 'FRA', 'France', 'France', '000080', 'c8e6d8'],
      ['654', 'SEN', 'Senegal', 'Senegal', 'ffffff', '006436'],
      ['4375', 'IRQ', 'Iraq', 'Iraq', 'ffffff', '0a4d2e'],
    ],
  },
  {
    conference: 'Group J',
    rows: [
      ['202', 'ARG', 'Argentina', 'Argentina', '74acdf', '173e69'],
      ['474', 'AUT', 'Austria', 'Austria', 'd72b2c', '000000'],
      ['624', 'ALG', 'Algeria', 'Algeria', '4f9a44', 'ffffff'],
      ['2917', 'JOR', 'Jordan', 'Jordan', 'e70000', 'ffffff'],
    ],
  },
  {
    conference: 'Group K',
    rows: [
      ['208', 'COL', 'Colombia', 'Colombia', 'fbd632', '21418c'],
      ['482', 'POR', 'Portugal', 'Portugal', 'da291c', '0d6938'],
      ['2570', 'UZB', 'Uzbekistan', 'Uzbekistan', 'ffffff', '0072ce'],
      ['2850', 'COD', 'Congo DR', 'Congo DR', '418fde', 'c60000'],
    ],
  },
  {
    conference: 'Group L',
    rows: [
      ['448', 'ENG', 'England', 'England', 'ffffff', 'ea1f29'],
      ['477', 'CRO', 'Croatia', 'Croatia', 'ff0000', '0c2fff'],
      ['2659', 'PAN', 'Panama', 'Panama', 'd21034', '005293'],
      ['4469', 'GHA', 'Ghana', 'Ghana', 'fbd632', '000000'],
    ],
  },
];
