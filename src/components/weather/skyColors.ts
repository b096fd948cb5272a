import type { Sky } from '@rafters/domain/weather/sky';

/** From the top of the sky to the bottom. */
type SkyGradient = readonly [string, string];

/** `secondary` is for any part of a sky, and the others for its darker, lower half. */
export const SKY_TEXT_COLORS = { secondary: '#e1eaf6', low: '#bcc8d8', precipitation: '#b9dcff' };

const BLUE_NIGHT: SkyGradient = ['#1a2a5c', '#0a0e1f'];
const GRAY_NIGHT: SkyGradient = ['#2c3545', '#12151b'];

const SKY_GRADIENTS: Record<Sky, { day: SkyGradient; night: SkyGradient }> = {
  clear: { day: ['#1565b8', '#0f2f5c'], night: BLUE_NIGHT },
  partlyCloudy: { day: ['#24629f', '#172b47'], night: BLUE_NIGHT },
  wind: { day: ['#2d6784', '#162c3a'], night: BLUE_NIGHT },
  cloudy: { day: ['#4c6077', '#212a35'], night: GRAY_NIGHT },
  fog: { day: ['#58626c', '#2a2f35'], night: GRAY_NIGHT },
  rain: { day: ['#375672', '#17232f'], night: ['#1e3148', '#0c1219'] },
  sleet: { day: ['#445d75', '#1d2834'], night: GRAY_NIGHT },
  snow: { day: ['#48638a', '#222f47'], night: ['#2b3b5e', '#111724'] },
  storm: { day: ['#454468', '#191a28'], night: ['#2e2a50', '#0e0d18'] },
};

export function getSkyGradient(sky: Sky, isDay: boolean): SkyGradient {
  return SKY_GRADIENTS[sky][isDay ? 'day' : 'night'];
}
