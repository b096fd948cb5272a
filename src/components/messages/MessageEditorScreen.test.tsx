import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, renderScreen, type RenderScreenOptions } from '@test/render/renderScreen';

import { MessageEditorScreen } from './MessageEditorScreen';

async function saveNewMessage(text: string, options?: RenderScreenOptions) {
  const { database } = await renderScreen(<MessageEditorScreen messageId="new" />, options);
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  fireEvent.press(screen.getByLabelText('Save'));
  await advanceTime(1);
  return database.records.getState().messages;
}

test('saves the text without its surrounding spaces', async () => {
  expect(await saveNewMessage('  Go Lions\n')).toMatchObject([
    { text: 'Go Lions', theme: 'dark', active: true },
  ]);
});

test.each([
  ['only spaces', '   ', 'Write a message'],
  ['281 characters', 'a'.repeat(281), 'Use at most 280 characters'],
])('refuses %s and keeps the text', async (_description, text, expectedError) => {
  expect(await saveNewMessage(text)).toEqual([]);
  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message').props.value).toBe(text);
});

test('a failed save keeps the text in the form', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);

  await saveNewMessage('Go Lions', { records: { isReadOnly: true } });

  expect(screen.getByLabelText('Message').props.value).toBe('Go Lions');
});
