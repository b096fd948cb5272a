import type { Message } from '@rafters/domain/account/messages';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MESSAGE_THEME_COLORS } from '@/components/slides/messages/MessageSlideView';
import { Gradient } from '@/components/slides/shared/Gradient';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Switch } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { SLIDE_KIND_ICONS } from '@/constants/icons';
import { useAccountContent } from '@/hooks/useAccountContent';
import { useAccountWriter } from '@/hooks/useAccountWriter';
import { useClock } from '@/hooks/useClock';

import { formatMessageStatus } from './formatSchedule';

export function MessagesScreen(): ReactElement {
  const { messages } = useAccountContent();
  return (
    <Screen
      title="Messages"
      footer={<Button label="New message" icon="add" onPress={() => router.push('/message/new')} />}
    >
      {messages.length === 0 ? (
        <EmptyState
          icon={SLIDE_KIND_ICONS.messages}
          title="No messages yet"
          message="Put a welcome, a birthday wish or tonight’s special on every display, full screen."
        />
      ) : (
        <Section>
          {messages.map((message) => (
            <MessageRow key={message.id} message={message} />
          ))}
        </Section>
      )}
    </Screen>
  );
}

function MessageRow({ message }: { message: Message }): ReactElement {
  const write = useAccountWriter();
  const clock = useClock();
  const title = message.text.replace(/\s+/g, ' ');
  const colors = MESSAGE_THEME_COLORS[message.theme];
  return (
    <ListRow
      title={title}
      detail={formatMessageStatus(message, clock)}
      leading={
        <View aria-hidden style={styles.swatch}>
          <Gradient colors={colors.backdrop} direction="downRight" />
          <Text variant="button" allowFontScaling={false} style={{ color: colors.text }}>
            Aa
          </Text>
        </View>
      }
      onPress={() => router.push(`/message/${message.id}`)}
      action={
        <Switch
          label={`Show ${title}`}
          isOn={message.active}
          onChange={(active) =>
            void write((database) => database.saveMessage({ ...message, active }))
          }
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: 56,
    height: 40,
    marginVertical: 8,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: '#88888866',
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
