import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useRotationSettings } from '@/hooks/useRotationSettings';

export function GameDayScreen(): ReactElement {
  const [{ stayOnLiveGame, scoreAlerts, hideOdds }, saveRotation] = useRotationSettings();
  return (
    <Screen title="Game day">
      <Section footnote="These apply to all your displays. Stream delay and quiet hours are set for each one, under Displays.">
        <SwitchRow
          title="Stay on my live game"
          detail="While a team you follow is playing, its game stays up. The rotation returns at halftime and intermissions."
          icon="pin-outline"
          isOn={stayOnLiveGame}
          onChange={(isOn) => saveRotation({ stayOnLiveGame: isOn })}
        />
        <SwitchRow
          title="Score alerts"
          detail="Your team’s goal, touchdown, run or win, or your golfer’s eagle, takes the screen for a few seconds."
          icon="flash-outline"
          isOn={scoreAlerts}
          onChange={(isOn) => saveRotation({ scoreAlerts: isOn })}
        />
        <SwitchRow
          title="Hide odds"
          detail="Leaves spreads, totals and moneylines off upcoming games."
          icon="eye-off-outline"
          isOn={hideOdds}
          onChange={(isOn) => saveRotation({ hideOdds: isOn })}
        />
      </Section>
    </Screen>
  );
}
