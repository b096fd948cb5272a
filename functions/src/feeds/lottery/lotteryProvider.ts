export type LotteryProvider = object;
