/**
 * Each region's teams by abbreviation, from seed 1 to seed 16. Two teams on one seed meet in the
 * opening round, which makes 76 teams.
 */
export const SEEDED_FIELD: Record<string, string> = {
  East: 'DUKE UK MSU KU VAN LOU UCLA OSU TCU UCF PITT/USC AKR/YALE PRIN KENT COR BUF/DART',
  Midwest: 'MICH ISU UVA ALA TTU TENN AUB UGA ORE IU SMU TOL/WAKE OHIO HARV BGSU/BRWN EMU/NIU',
  South: 'FLA HOU ILL NEB BAY UNC MD CLEM IOWA TA&M MSST M-OH/SC MASS PENN WMU/COLU CMU/BALL',
  West: 'ARIZ PUR TEX ARK WIS BYU MIA OU CIN MIZ NCSU/WVU STAN/SYR UTAH NU BC RUTG/GT',
};

/** The regions that meet in each semifinal. */
export const SEEDED_SEMIFINALS = [
  ['East', 'West'],
  ['South', 'Midwest'],
];
