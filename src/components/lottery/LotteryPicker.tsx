import { formatDrawDays } from '@rafters/domain/lottery/formatDraw';
import { LOTTERY_GAME_IDS, LOTTERY_GAMES } from '@rafters/domain/lottery/lottery';
import type { ReactElement } from 'react';

import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { useFollows } from '@/hooks/useFollows';

import { LatestDrawCard } from './LatestDrawCard';

export function LotteryPicker(): ReactElement {
  const { isFollowed, setFollowed } = useFollows();
  return (
    <>
      {LOTTERY_GAME_IDS.map((gameId) => {
        const target = { kind: 'lottery', ref: gameId, label: LOTTERY_GAMES[gameId].name } as const;
        return (
          <Section key={gameId}>
            <SwitchRow
              icon="ticket-outline"
              title={target.label}
              detail={formatDrawDays(gameId)}
              isOn={isFollowed(target)}
              onChange={(isOn) => setFollowed(target, isOn)}
            />
            <LatestDrawCard gameId={gameId} />
          </Section>
        );
      })}
      <Text variant="detail" color="textSecondary">
        New numbers arrive early in the morning after each draw. Always check your ticket against
        the lottery’s certified results.
      </Text>
    </>
  );
}
