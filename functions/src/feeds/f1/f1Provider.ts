export type F1Provider = object;
