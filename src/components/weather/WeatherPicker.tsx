import type { CallableResponses } from '@rafters/domain/api/callables';
import { type ReactElement, useState } from 'react';

import { LookupForm } from '@/components/lookup/LookupForm';
import { useLookupFollows } from '@/components/lookup/useLookupFollows';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Section } from '@/components/ui/Section';
import { useServices } from '@/hooks/useServices';

import { PlaceCard } from './PlaceCard';

type FoundPlace = CallableResponses['lookUpZip'];

function PlaceConfirmation({
  zip,
  place,
  onClose,
}: FoundPlace & { onClose: () => void }): ReactElement {
  const { addFollow } = useLookupFollows('zip');
  const [isAdding, setIsAdding] = useState(false);

  async function addPlace(): Promise<void> {
    setIsAdding(true);
    const isAdded = await addFollow(zip);
    setIsAdding(false);
    if (isAdded) onClose();
  }

  return (
    <Section>
      <PlaceCard
        zip={zip}
        place={place}
        action={<IconButton icon="close" label="Cancel" onPress={onClose} />}
      />
      <Button label={`Add ${place}`} icon="add" isBusy={isAdding} onPress={() => void addPlace()} />
    </Section>
  );
}

export function WeatherPicker(): ReactElement {
  const { backend } = useServices();
  const { follows, countLabel, removeFollow } = useLookupFollows('zip');
  const [foundPlace, setFoundPlace] = useState<FoundPlace>();

  return (
    <>
      <LookupForm
        kind="zip"
        label="ZIP code"
        placeholder="Any US ZIP, like 02108"
        keyboardType="number-pad"
        autoComplete="postal-code"
        buttonLabel="Find"
        onSubmit={async (zip) => setFoundPlace(await backend.call('lookUpZip', { zip }))}
      />
      {foundPlace && (
        <PlaceConfirmation
          key={foundPlace.zip}
          {...foundPlace}
          onClose={() => setFoundPlace(undefined)}
        />
      )}
      {follows.length > 0 && (
        <Section
          title="Your places"
          hint={countLabel}
          footnote="Forecasts from the National Weather Service. ZIP code data from GeoNames (CC BY 4.0)."
        >
          {follows.map((follow) => (
            <PlaceCard
              key={follow.id}
              zip={follow.ref}
              place={follow.label}
              action={
                <IconButton
                  icon="trash-outline"
                  size={20}
                  label={`Remove ${follow.label} ${follow.ref}`}
                  onPress={() => removeFollow(follow)}
                />
              }
            />
          ))}
        </Section>
      )}
      {follows.length === 0 && !foundPlace && (
        <EmptyState
          icon="partly-sunny-outline"
          title="Add your first place"
          message="Enter a ZIP code. Each place gets a slide with current conditions, the week ahead and any warnings."
        />
      )}
    </>
  );
}
