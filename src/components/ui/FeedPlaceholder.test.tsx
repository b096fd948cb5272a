import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, renderScreen } from '@test/render/renderScreen';

import { useFeed } from '@/hooks/useFeed';

import { FeedPlaceholder } from './FeedPlaceholder';
import { Text } from './Text';

function TeamCount() {
  const feed = useFeed<{ count: number }>('teams/nba');
  return feed.data ? (
    <Text>{feed.data.count} teams</Text>
  ) : (
    <FeedPlaceholder feed={feed} subject="the teams" />
  );
}

test('shows a skeleton while the feed loads', async () => {
  await renderScreen(<TeamCount />, { handlers: { getFeeds: () => new Promise(() => undefined) } });

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('loads a failed feed again on retry', async () => {
  const { backend } = await renderScreen(<TeamCount />);
  backend.feeds['teams/nba'] = { count: 30 };

  fireEvent.press(screen.getByText('Try again'));
  await advanceTime(1);

  expect(screen.getByText('30 teams')).toBeOnTheScreen();
});
