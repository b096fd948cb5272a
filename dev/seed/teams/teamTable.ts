type TeamRow = [
  id: string,
  abbreviation: string,
  name: string,
  shortName: string,
  color: string,
  alternateColor: string,
];

/** One division, or one conference in a league without divisions. Ids are the provider's. */
export interface TeamGroup {
  conference: string;
  division?: string;
  rows: TeamRow[];
}
