import { router } from 'expo-router';
import { type ReactElement, useRef } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/spacing';

import { BrandedScreen } from './BrandedScreen';
import { CredentialsForm } from './CredentialsForm';
import { ProviderButtons } from './ProviderButtons';

const CONTENT_HEIGHT = 450;

const LINKS = [
  { label: 'Create account', pathname: '/sign-up' },
  { label: 'Forgot password?', pathname: '/reset-password' },
] as const;

function renderLinks(getEmail: () => string): ReactElement {
  return (
    <View style={styles.links}>
      {LINKS.map(({ label, pathname }) => (
        <Touchable
          key={pathname}
          role="link"
          style={styles.link}
          onPress={() => router.push({ pathname, params: { email: getEmail() } })}
        >
          <Text color="textSecondary">{label}</Text>
        </Touchable>
      ))}
    </View>
  );
}

export function SignInScreen(): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const hasFocusedFieldRef = useRef(false);
  // The form is the end of the content, so this keeps it and its button above the keyboard.
  function revealForm(): void {
    if (hasFocusedFieldRef.current) scrollRef.current?.scrollToEnd();
  }

  return (
    <BrandedScreen
      tagline="Turn any spare screen into your scoreboard."
      contentHeight={CONTENT_HEIGHT}
      scrollRef={scrollRef}
      onResize={revealForm}
      footer={
        <Button
          label="Use this device as a display"
          icon="tv-outline"
          variant="plain"
          onPress={() => router.push('/pair')}
        />
      }
    >
      <View style={styles.methods}>
        <ProviderButtons />
        <CredentialsForm
          renderLinks={renderLinks}
          onFieldFocus={() => (hasFocusedFieldRef.current = true)}
        />
      </View>
    </BrandedScreen>
  );
}

const styles = StyleSheet.create({
  methods: { gap: SPACING.md },
  links: { flexDirection: 'row', justifyContent: 'space-between', marginTop: -SPACING.sm },
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
