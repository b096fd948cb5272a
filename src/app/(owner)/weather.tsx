import type { ReactElement } from 'react';

import { WeatherPicker } from '@/components/weather/WeatherPicker';
import { Screen } from '@/components/ui/Screen';

export default function WeatherRoute(): ReactElement {
  return (
    <Screen title="Weather">
      <WeatherPicker />
    </Screen>
  );
}
