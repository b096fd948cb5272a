import type { TeamGroup } from './teamTable';

export const EPL_TEAMS: TeamGroup[] = [
  {
    conference: 'Premier League',
    rows: [
      ['349', 'BOU', 'AFC Bournemouth', 'Bournemouth', 'f42727', '0000cc'],
      ['359', 'ARS', 'Arsenal', 'Arsenal', 'e20520', '003399'],
      ['362', 'AVL', 'Aston Villa', 'Aston Villa', '660e36', '333333'],
      ['337', 'BRE', 'Brentford', 'Brentford', 'f42727', 'f8ced9'],
      ['331', 'BHA', 'Brighton & Hove Albion', 'Brighton', '0606fa', 'ffdd00'],
      ['363', 'CHE', 'Chelsea', 'Chelsea', '144992', 'ffffff'],
      ['388', 'COV', 'Coventry City', 'Coventry', '87cced', 'ffffff'],
      ['384', 'CRY', 'Crystal Palace', 'C Palace', '0202fb', 'ffdd00'],
      ['368', 'EVE', 'Everton', 'Everton', '0606fa', '132257'],
      ['370', 'FUL', 'Fulham', 'Fulham', 'ffffff', '00cc00'],
      ['306', 'HUL', 'Hull City', 'Hull', 'f28800', 'ffffff'],
      ['373', 'IPS', 'Ipswich Town', 'Ipswich', '0000fa', 'f5f2dc'],
      ['357', 'LEE', 'Leeds United', 'Leeds', 'ffffff', '0000ff'],
      ['364', 'LIV', 'Liverpool', 'Liverpool', 'd11317', 'ffffff'],
      ['382', 'MNC', 'Manchester City', 'Man City', '99c5ea', '000000'],
      ['360', 'MAN', 'Manchester United', 'Man Utd', 'da020e', '4169e1'],
      ['361', 'NEW', 'Newcastle United', 'Newcastle', '000000', 'ffffff'],
      ['393', 'NFO', 'Nottingham Forest', 'Nottm Forest', 'c8102e', '132257'],
      ['366', 'SUN', 'Sunderland', 'Sunderland', 'eb172b', '87cced'],
      ['367', 'TOT', 'Tottenham Hotspur', 'Spurs', 'ffffff', '000000'],
    ],
  },
];
