import type { Team } from '@rafters/domain/games/game';
import { measureText } from '@rafters/domain/text/measureText';
import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { FONT_STYLES } from '@/constants/fonts';
import { getLargeTextColorOn } from '@/utils/color';
import { getTeamColor } from '@/utils/teamColors';

export type BadgeTeam = Pick<Team, 'abbreviation' | 'color' | 'alternateColor' | 'logoUrl'>;

/** Shows the team's logo, and its two-colour monogram while the logo loads or when it cannot. */
export function TeamBadge({ team, size }: { team: BadgeTeam; size: number }): ReactElement {
  const [loadedUrl, setLoadedUrl] = useState<string>();
  const hasLogo = team.logoUrl !== undefined && loadedUrl === team.logoUrl;
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      {!hasLogo && <Monogram team={team} size={size} />}
      {team.logoUrl !== undefined && (
        <Image
          source={team.logoUrl}
          cachePolicy="disk"
          contentFit="contain"
          onLoad={() => setLoadedUrl(team.logoUrl)}
          style={[StyleSheet.absoluteFill, !hasLogo && styles.hidden]}
        />
      )}
    </View>
  );
}

function Monogram({ team, size }: { team: BadgeTeam; size: number }): ReactElement {
  const fill = getTeamColor(team);
  const textColor = getLargeTextColorOn(fill);
  const fontSize = size * Math.min(0.42, 0.68 / measureText(team.abbreviation, 'numeralBold'));
  return (
    <View
      style={[
        styles.monogram,
        {
          backgroundColor: fill,
          borderColor: team.alternateColor ?? textColor,
          borderRadius: size / 2,
          borderWidth: size * 0.042,
        },
      ]}
    >
      <Text
        allowFontScaling={false}
        style={[
          FONT_STYLES.numeralBold,
          { color: textColor, fontSize, lineHeight: fontSize * 1.2 },
        ]}
      >
        {team.abbreviation}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  monogram: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  hidden: { opacity: 0 },
});
