import { getFitCount, type SlideLayout } from '@rafters/domain/slides/layout';
import { getOutlook, type Outlook } from '@rafters/domain/weather/outlook';
import { getSky, isDaylight } from '@rafters/domain/weather/sky';
import type { WeatherSlide } from '@rafters/domain/weather/weatherSlides';
import type { ReactElement } from 'react';

import { SlideFrame } from '@/components/display/SlideFrame';
import { SKY_TEXT_COLORS } from '@/components/weather/skyColors';

import { Box } from '../shared/Box';
import { useSlideClock, useSlideLayout } from '../shared/slideEnvironment';
import { ALERT_BANNER_HEIGHT, AlertBanner } from './AlertBanner';
import { CurrentWeather } from './CurrentWeather';
import { ForecastCards } from './ForecastCards';
import { FORECAST_ROW_HEIGHT, ForecastRows } from './ForecastRows';
import { HOURLY_STRIP_HEIGHT, HourlyStrip } from './HourlyStrip';
import { SkyBackdrop } from './SkyBackdrop';

const MAX_DAY_COUNT = 6;
/** The least height, besides alerts, that has room for the hourly strip. */
const MIN_HEIGHT_WITH_HOURS = { wide: 960, compact: 960, tall: 1100 };
const MIN_STACKED_CURRENT_HEIGHT = 480;
const MAX_CARD_HEIGHT = 356;

interface Sections {
  hasHours: boolean;
  dayCount: number;
  forecastHeight: number;
  currentHeight: number;
}

/** Divides the height. The current conditions take what the other sections leave. */
function getSections({ alerts, laterHours, laterDays }: Outlook, layout: SlideLayout): Sections {
  const { shape, contentHeight, gap } = layout;
  let height = contentHeight - (alerts.length > 0 ? ALERT_BANNER_HEIGHT + gap : 0);
  const hasHours = laterHours.length > 0 && height >= MIN_HEIGHT_WITH_HOURS[shape];
  if (hasHours) height -= HOURLY_STRIP_HEIGHT + gap;
  if (laterDays.length === 0)
    return { hasHours, dayCount: 0, forecastHeight: 0, currentHeight: height };

  const isTall = shape === 'tall';
  const rowCount = getFitCount(height - MIN_STACKED_CURRENT_HEIGHT - gap, FORECAST_ROW_HEIGHT);
  const dayCount = Math.min(laterDays.length, MAX_DAY_COUNT, isTall ? rowCount : Infinity);
  const forecastHeight = isTall
    ? dayCount * FORECAST_ROW_HEIGHT
    : Math.min(MAX_CARD_HEIGHT, height * 0.44);
  return { hasHours, dayCount, forecastHeight, currentHeight: height - forecastHeight - gap };
}

export function WeatherSlideView({ slide }: { slide: WeatherSlide }): ReactElement {
  const { weather } = slide;
  const layout = useSlideLayout();
  const localClock = { ...useSlideClock(), timeZone: weather.timeZone };
  const outlook = getOutlook(weather, localClock.nowMs);
  const { hasHours, dayCount, forecastHeight, currentHeight } = getSections(outlook, layout);
  const days = outlook.laterDays.slice(0, dayCount);
  const forecast =
    layout.shape === 'tall' ? (
      <ForecastRows days={days} />
    ) : (
      <ForecastCards days={days} height={forecastHeight} />
    );

  return (
    <SlideFrame
      slide={slide}
      headerColor={SKY_TEXT_COLORS.secondary}
      backdrop={
        <SkyBackdrop
          sky={getSky(outlook.current.condition)}
          isDay={isDaylight(weather, localClock.nowMs)}
        />
      }
    >
      <Box style={{ gap: layout.gap }}>
        {outlook.alerts.length > 0 && <AlertBanner alerts={outlook.alerts} clock={localClock} />}
        <CurrentWeather
          outlook={outlook}
          coordinates={weather}
          localClock={localClock}
          height={currentHeight}
        />
        {hasHours && (
          <HourlyStrip hours={outlook.laterHours} coordinates={weather} localClock={localClock} />
        )}
        {dayCount > 0 && forecast}
      </Box>
    </SlideFrame>
  );
}
