import { formatMarketStatus } from '@rafters/domain/markets/formatQuote';
import type { ReactElement } from 'react';

import { LookupForm } from '@/components/lookup/LookupForm';
import { useLookupFollows } from '@/components/lookup/useLookupFollows';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAccountContent } from '@/hooks/useAccountContent';
import { useAccountWriter } from '@/hooks/useAccountWriter';
import { useClock } from '@/hooks/useClock';
import { useServices } from '@/hooks/useServices';

import { QuotePrice } from './QuotePrice';

export function MarketsPicker(): ReactElement {
  const { backend } = useServices();
  const { rotation } = useAccountContent();
  const write = useAccountWriter();
  const clock = useClock();
  const { follows, countLabel, removeFollow } = useLookupFollows('symbol');

  return (
    <>
      <LookupForm
        kind="symbol"
        label="Ticker symbol"
        placeholder="Like AAPL or BRK.B"
        autoCapitalize="characters"
        autoComplete="off"
        returnKeyType="done"
        buttonLabel="Add"
        onSubmit={(symbol) => backend.call('addSymbol', { symbol })}
      />
      <SwitchRow
        icon="stats-chart-outline"
        title="Index summary"
        detail="S&P 500, Dow and Nasdaq"
        isOn={rotation.indexSummary}
        onChange={(indexSummary) =>
          void write((database) => database.saveRotation({ indexSummary }))
        }
      />
      {follows.length === 0 ? (
        <EmptyState
          icon="trending-up"
          title="Add your first symbol"
          message="Enter a stock or fund’s ticker to see its price and the day’s chart on your display."
        />
      ) : (
        <Section title="Your symbols" hint={countLabel} footnote={formatMarketStatus(clock)}>
          {follows.map((follow) => (
            <ListRow
              key={follow.id}
              title={follow.ref}
              detail={follow.label}
              trailing={<QuotePrice symbol={follow.ref} />}
              action={
                <IconButton
                  icon="trash-outline"
                  size={20}
                  color="textSecondary"
                  label={`Remove ${follow.ref}`}
                  onPress={() => removeFollow(follow)}
                />
              }
            />
          ))}
        </Section>
      )}
    </>
  );
}
