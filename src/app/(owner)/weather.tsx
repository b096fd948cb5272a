import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export default function WeatherRoute(): ReactElement {
  return <Screen title="Weather">{null}</Screen>;
}
