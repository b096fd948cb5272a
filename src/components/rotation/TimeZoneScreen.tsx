import { joinDetails } from '@rafters/domain/text/formatText';
import { createSearch } from '@rafters/domain/text/search';
import { formatTime } from '@rafters/domain/time/formatTime';
import { isValidTimeZone } from '@rafters/domain/time/zonedTime';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { CheckRow } from '@/components/ui/CheckRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, SCREEN_LIST_PROPS } from '@/components/ui/Screen';
import { navigateBack } from '@/components/ui/ScreenHeader';
import { SearchField } from '@/components/ui/SearchField';
import { ROW_GAP } from '@/components/ui/Section';
import { SPACING } from '@/constants/spacing';
import { useAccountWriter } from '@/hooks/useAccountWriter';
import { useClock } from '@/hooks/useClock';
import { getDeviceProfile } from '@/store/contentStore';

import {
  findTimeZone,
  getTimeZoneSearchText,
  listTimeZones,
  type TimeZoneOption,
} from './timeZones';

export function TimeZoneScreen(): ReactElement {
  const { timeZone, clock24h, nowMs } = useClock();
  const write = useAccountWriter();
  const [query, setQuery] = useState('');
  const [search] = useState(() =>
    createSearch(listTimeZones([timeZone, getDeviceProfile().timeZone]), getTimeZoneSearchText),
  );
  const chosenZone = findTimeZone(timeZone);

  function renderZone({ item: zone }: { item: TimeZoneOption }): ReactElement | null {
    // An old operating system does not know the newest zones.
    if (!isValidTimeZone(zone.name)) return null;
    const profile = { timeZone: zone.name, clock24h };
    return (
      <CheckRow
        role="radio"
        title={zone.alternativeName}
        aria-label={`${zone.alternativeName}, ${zone.mainCities[0] || zone.countryName}`}
        detail={joinDetails(zone.mainCities.slice(0, 2).join(', '), zone.countryName)}
        detailLineCount={1}
        value={formatTime(nowMs, profile)}
        isChecked={zone === chosenZone}
        style={styles.row}
        onChange={() => {
          void write((database) => database.saveProfile(profile));
          navigateBack();
        }}
      />
    );
  }

  return (
    <Screen title="Time zone" isScrollable={false}>
      <View style={styles.search}>
        <SearchField label="Search by city, country or zone" query={query} onChange={setQuery} />
      </View>
      <FlatList
        {...SCREEN_LIST_PROPS}
        data={search(useDeferredValue(query))}
        windowSize={3}
        keyExtractor={(zone) => zone.name}
        renderItem={renderZone}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title="No time zone found"
            message="Try the nearest large city, or your country."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs, marginBottom: SPACING.xs },
  row: { marginBottom: ROW_GAP },
});
