import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MessageEditorScreen } from '@/components/messages/MessageEditorScreen';

/** An `id` that names no message, such as "new", starts a new one. */
export default function MessageRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <MessageEditorScreen messageId={id} />;
}
