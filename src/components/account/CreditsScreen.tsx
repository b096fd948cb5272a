import { DATA_CREDITS } from '@rafters/domain/credits/dataCredits';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/spacing';
import { useThemeColors } from '@/hooks/useTheme';
import { showToast } from '@/store/toastStore';

function openWebsite(url: string): void {
  openURL(url).catch(() => showToast({ message: `Couldn’t open ${url}`, isError: true }));
}

export function CreditsScreen(): ReactElement {
  const colors = useThemeColors();
  return (
    <Screen title="Data credits">
      <Section footnote="Team and league names and logos belong to their owners.">
        {DATA_CREDITS.map(({ name, text, url }) => (
          <Touchable key={name} role="link" onPress={() => openWebsite(url)}>
            <Card style={styles.card}>
              <View style={styles.text}>
                <Text variant="title">{name}</Text>
                <Text variant="detail" color="textSecondary">
                  {text}
                </Text>
              </View>
              <Icon name="open-outline" size={18} color={colors.textMuted} />
            </Card>
          </Touchable>
        ))}
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
