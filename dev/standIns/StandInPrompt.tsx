import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { THEME_COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/spacing';

interface Prompt {
  title: string;
  choices: readonly string[];
  onChoose: (choice: string) => void;
}

const usePromptStore = create<{ prompt: Prompt | null }>(() => ({ prompt: null }));

/** Asks the developer for an outcome, where the real service would show its own sheet. */
export function promptForChoice<Choice extends string>(
  title: string,
  choices: readonly Choice[],
): Promise<Choice> {
  return new Promise((resolve) => {
    function onChoose(choice: string): void {
      usePromptStore.setState({ prompt: null });
      resolve(choice as Choice);
    }
    usePromptStore.setState({ prompt: { title, choices, onChoose } });
  });
}

export function StandInPrompt(): ReactElement | null {
  const prompt = usePromptStore((state) => state.prompt);
  if (!prompt) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.scrim]}>
      <Card style={styles.sheet} testID="stand-in-prompt">
        <Text variant="heading" role="heading" align="center">
          {prompt.title}
        </Text>
        {prompt.choices.map((choice, index) => (
          <Button
            key={choice}
            label={choice}
            variant={index === 0 ? 'primary' : 'outline'}
            onPress={() => prompt.onChoose(choice)}
          />
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
    backgroundColor: THEME_COLORS.dark.scrim,
  },
  sheet: { width: '100%', maxWidth: 400, padding: SPACING.xl },
});
