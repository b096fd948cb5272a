import type { Message, MessageTheme } from '../account/messages';
import type { SlideBase, SlideSource } from '../slides/slideSource';
import { isScheduleActive } from './messageSchedule';

export interface MessageSlide extends SlideBase<'messages'> {
  text: string;
  theme: MessageTheme;
}

export function createMessageSlide({
  id,
  text,
  theme,
}: Pick<Message, 'id' | 'text' | 'theme'>): MessageSlide {
  const title = theme === 'alert' ? 'Alert' : 'Message';
  return { id: `message/${id}`, kind: 'messages', title, label: text, feedKeys: [], text, theme };
}

export const messageSlideSource: SlideSource<MessageSlide> = {
  getFeedKeys: () => [],
  buildSlides: ({ content, nowMs }) =>
    content.messages
      .filter(
        ({ active, schedule }) =>
          active && (!schedule || isScheduleActive(schedule, nowMs, content.profile.timeZone)),
      )
      .map(createMessageSlide),
};
