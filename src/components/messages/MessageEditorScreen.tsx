import { zodResolver } from '@hookform/resolvers/zod';
import {
  MAX_MESSAGE_LENGTH,
  type Message,
  type MessageInput,
  messageInputSchema,
} from '@rafters/domain/account/messages';
import { createMessageSlide } from '@rafters/domain/messages/messageSlides';
import { countCharacters, truncateText } from '@rafters/domain/text/formatText';
import { type ReactElement, useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { SlidePreview } from '@/components/display/SlidePreview';
import { SlideView } from '@/components/slides/SlideView';
import { Button } from '@/components/ui/Button';
import { DiscardChangesGuard } from '@/components/ui/DiscardChangesGuard';
import { FormTextField } from '@/components/ui/FormTextField';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { navigateBack } from '@/components/ui/ScreenHeader';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAccount } from '@/hooks/useAccount';
import { useAccountContent } from '@/hooks/useAccountContent';
import { useAccountWriter } from '@/hooks/useAccountWriter';
import { showToast } from '@/store/toastStore';

import { ScheduleFields } from './ScheduleFields';

const THEME_OPTIONS = [
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
  { value: 'alert', label: 'Alert' },
] as const;

const BLANK_MESSAGE: MessageInput = { text: '', theme: 'dark', active: true, schedule: null };
const EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true };

export function MessageEditorScreen({ messageId }: { messageId: string }): ReactElement {
  const { database } = useAccount();
  const { messages } = useAccountContent();
  const write = useAccountWriter();
  // The id is fixed on mount, so that saving again after a timeout cannot create a second message.
  const [original] = useState<Message>(
    () =>
      messages.find(({ id }) => id === messageId) ?? {
        ...BLANK_MESSAGE,
        id: database.createMessageId(),
        sort: Date.now(),
      },
  );
  const isNew = original.id !== messageId;
  const [isDone, setIsDone] = useState(false);
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(messageInputSchema),
    defaultValues: original,
  });
  const [text, theme, active, schedule = null] = useWatch({
    control,
    name: ['text', 'theme', 'active', 'schedule'],
  });

  // Leaving waits for the render in which the guard no longer applies.
  useEffect(() => {
    if (isDone) navigateBack();
  }, [isDone]);

  const saveMessage = handleSubmit(async (input) =>
    setIsDone(await write(() => database.saveMessage({ ...original, ...input }))),
  );

  async function deleteMessage(): Promise<void> {
    if (!(await write(() => database.deleteMessage(original.id)))) return;
    showToast({
      message: 'Message deleted',
      action: { label: 'Undo', onPress: () => void write(() => database.saveMessage(original)) },
    });
    setIsDone(true);
  }

  const previewText = truncateText(text.trim(), MAX_MESSAGE_LENGTH) || 'Your message';
  return (
    <Screen
      title={isNew ? 'New message' : 'Edit message'}
      action={
        !isNew && (
          <IconButton
            icon="trash-outline"
            label="Delete message"
            color="negative"
            onPress={() => void deleteMessage()}
          />
        )
      }
      footer={
        <Button label="Save" isBusy={formState.isSubmitting} onPress={() => void saveMessage()} />
      }
    >
      <SlidePreview label="Preview of the message">
        <SlideView slide={createMessageSlide({ id: original.id, text: previewText, theme })} />
      </SlidePreview>
      <FormTextField
        control={control}
        name="text"
        label="Message"
        placeholder="Happy hour until 7"
        multiline
        hint={`${countCharacters(text.trim())} / ${MAX_MESSAGE_LENGTH}`}
      />
      <SegmentedControl
        label="Color theme"
        options={THEME_OPTIONS}
        value={theme}
        onChange={(value) => setValue('theme', value, EDIT_OPTIONS)}
      />
      <Section>
        <SwitchRow
          title="Show in the rotation"
          isOn={active}
          onChange={(isOn) => setValue('active', isOn, EDIT_OPTIONS)}
        />
        <ScheduleFields
          schedule={schedule}
          error={formState.errors.schedule?.weekdays?.message}
          onChange={(value) => setValue('schedule', value, EDIT_OPTIONS)}
        />
      </Section>
      <DiscardChangesGuard hasChanges={formState.isDirty && !isDone} />
    </Screen>
  );
}
