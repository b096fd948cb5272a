export interface DataCredit {
  name: string;
  text: string;
  url: string;
}

export const DATA_CREDITS: readonly DataCredit[] = [
  {
    name: 'ESPN',
    text: 'Scores, schedules and standings. Rafters is not affiliated with ESPN or any league.',
    url: 'https://www.espn.com',
  },
  {
    name: 'National Weather Service',
    text: 'Conditions, forecasts and warnings. Do not rely on a display for safety warnings.',
    url: 'https://www.weather.gov',
  },
  {
    name: 'GeoNames',
    text: 'ZIP code names and locations, licensed under CC BY 4.0.',
    url: 'https://www.geonames.org',
  },
  {
    name: 'zipcodes',
    text: 'ZIP codes of the US territories, compiled by Dav Glass from federalgovernmentzipcodes.us.',
    url: 'https://github.com/davglass/zipcodes',
  },
  {
    name: 'Yahoo Finance',
    text: 'Stock and index quotes. Prices can lag the market and are not investment advice.',
    url: 'https://finance.yahoo.com',
  },
  {
    name: 'New York State Gaming Commission',
    text: 'Winning numbers. Check your ticket against the lottery’s certified results.',
    url: 'https://data.ny.gov',
  },
];
