import { getFeedData } from '@rafters/domain/feeds/feedKey';
import { getPickYear } from '@rafters/domain/tournament/calendar';
import { TOURNAMENT_KEY } from '@rafters/domain/tournament/tournament';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Logo } from '@/components/ui/Logo';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { SLIDE_KIND_ICONS } from '@/constants/icons';
import { useAccountContent } from '@/hooks/useAccountContent';
import { useNowMs } from '@/hooks/useNowMs';
import { useFeedStore } from '@/store/feeds/feedStore';

import { getContentSummaries } from './contentSummaries';
import { RotationPreview } from './RotationPreview';

export function HomeScreen(): ReactElement {
  const nowMs = useNowMs();
  const tournament = useFeedStore((state) => getFeedData(state.data, TOURNAMENT_KEY));
  const summaries = getContentSummaries(
    useAccountContent(),
    tournament ? getPickYear(tournament, nowMs) : new Date(nowMs).getFullYear(),
  );
  const hasContent = summaries.some(({ labels }) => labels.length > 0);
  return (
    <Screen title={<Logo size={22} />} testID="home-screen">
      {hasContent ? <RotationPreview /> : <FirstTeamPrompt />}
      <Section title="Your rotation">
        {summaries.map(({ title, kind, href, labels, invitation }) => (
          <ListRow
            key={title}
            title={title}
            detail={labels.join(', ') || invitation}
            detailLineCount={1}
            icon={SLIDE_KIND_ICONS[kind]}
            trailing={labels.length > 0 && <Text variant="numeral">{labels.length}</Text>}
            hasChevron
            onPress={() => router.navigate(href)}
          />
        ))}
      </Section>
    </Screen>
  );
}

function FirstTeamPrompt(): ReactElement {
  return (
    <Card>
      <EmptyState
        icon={SLIDE_KIND_ICONS.games}
        title="Add your first team"
        message="Pick who you root for, and their games show up on every screen you connect."
      >
        <Button label="Choose a team" icon="add" onPress={() => router.push('/teams')} />
        <Button
          label="Play here"
          icon="play"
          variant="plain"
          onPress={() => router.push('/display')}
        />
      </EmptyState>
    </Card>
  );
}
