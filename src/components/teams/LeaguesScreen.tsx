import { LEAGUES, TEAM_LEAGUE_IDS } from '@rafters/domain/leagues/leagues';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Switch } from '@/components/ui/SwitchRow';
import { SPORT_ICONS } from '@/constants/icons';
import { useFollows } from '@/hooks/useFollows';

export function LeaguesScreen(): ReactElement {
  const { isFollowed, setFollowed } = useFollows();
  return (
    <Screen title="Leagues and standings">
      <Section footnote="A league adds its scoreboard and standings, and its playoff picture, poll or bracket in season.">
        {TEAM_LEAGUE_IDS.map((league) => {
          const { name, sport } = LEAGUES[league];
          const target = { kind: 'league', ref: league, label: name } as const;
          return (
            <ListRow
              key={league}
              title={name}
              detail={isFollowed(target) ? 'Standings options and teams' : undefined}
              icon={SPORT_ICONS[sport]}
              hasChevron
              onPress={() => router.push(`/leagues/${league}`)}
              action={
                <Switch
                  label={`Follow ${name}`}
                  isOn={isFollowed(target)}
                  onChange={(isOn) => setFollowed(target, isOn)}
                />
              }
            />
          );
        })}
      </Section>
    </Screen>
  );
}
