/** A sign or an arrow marks the direction as well as the colour does. */
export const TRENDS = {
  rising: { color: 'positive', sign: '+', arrow: { name: 'caret-up', label: 'Up' } },
  falling: { color: 'negative', sign: '−', arrow: { name: 'caret-down', label: 'Down' } },
  unchanged: { color: 'textSecondary', sign: '', arrow: undefined },
} as const;
