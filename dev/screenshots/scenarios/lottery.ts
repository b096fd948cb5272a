import { getLotteryKey, type LotteryResults } from '@rafters/domain/lottery/lottery';

import { createContent } from '../../seed/createContent';
import type { Scenario } from '../scenario';

const POWERBALL_CONTENT = createContent({ follows: ['lottery:powerball'] });

const SINGLE_DRAW: LotteryResults = {
  game: 'powerball',
  drawDate: '2027-09-22',
  numbers: [4, 5, 15, 19, 55],
  bonus: 19,
  multiplier: 10,
  earlierDraws: [],
};

export const lotteryScenarios: Scenario[] = [
  {
    name: 'lottery-both-games',
    kind: 'lottery',
    content: createContent({ follows: ['lottery:powerball', 'lottery:megamillions'] }),
  },
  {
    name: 'lottery-awaiting-numbers',
    kind: 'lottery',
    content: POWERBALL_CONTENT,
    now: '2027-01-14T05:30Z',
  },
  {
    name: 'lottery-single-draw',
    kind: 'lottery',
    content: POWERBALL_CONTENT,
    now: '2027-09-23T16:00Z',
    feeds: { [getLotteryKey('powerball')]: SINGLE_DRAW },
  },
];
