import { MAX_HOLD_SECONDS, MIN_HOLD_SECONDS } from '@rafters/domain/account/rotationSettings';
import { TV_LAYOUT } from '@rafters/domain/slides/layout';
import type { SlideKind } from '@rafters/domain/slides/slideKinds';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';

import { ListRow } from '@/components/ui/ListRow';
import { Screen, SCREEN_LIST_PROPS } from '@/components/ui/Screen';
import { ROW_GAP, Section } from '@/components/ui/Section';
import { SliderCard } from '@/components/ui/SliderCard';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { SPACING } from '@/constants/spacing';
import { useSlides } from '@/hooks/display/useSlides';
import { useAccountContent } from '@/hooks/useAccountContent';
import { useAccountWriter } from '@/hooks/useAccountWriter';
import { useRotationSettings } from '@/hooks/useRotationSettings';
import { playHaptic } from '@/services/haptics';

import { DRAG_HANDLE_WIDTH, SlideKindRow } from './SlideKindRow';
import { formatTimeZone } from './timeZones';

/** The pan gesture would compete with scrolling anywhere but over the handles. */
const DRAG_AREA = { right: 0, width: DRAG_HANDLE_WIDTH + SPACING.lg };

function moveKind(order: SlideKind[], kind: SlideKind, offset: number): SlideKind[] {
  const nextOrder = order.filter((other) => other !== kind);
  nextOrder.splice(order.indexOf(kind) + offset, 0, kind);
  return nextOrder;
}

export function RotationScreen(): ReactElement {
  const [{ holdSeconds, order }, saveRotation] = useRotationSettings();
  const { slides } = useSlides(TV_LAYOUT);
  const [selectedKind, setSelectedKind] = useState<SlideKind>();

  return (
    <Screen title="Rotation" isScrollable={false}>
      <DraggableFlatList
        {...SCREEN_LIST_PROPS}
        containerStyle={styles.list}
        data={order}
        keyExtractor={(kind) => kind}
        initialNumToRender={order.length}
        activationDistance={5}
        dragHitSlop={DRAG_AREA}
        onDragBegin={() => playHaptic('impact')}
        onDragEnd={({ data }) => saveRotation({ order: data })}
        renderItem={({ item: kind, drag, isActive }) => (
          <SlideKindRow
            kind={kind}
            slideCount={slides.filter((slide) => slide.kind === kind).length}
            isFirst={kind === order[0]}
            isLast={kind === order.at(-1)}
            isSelected={kind === selectedKind}
            isDragging={isActive}
            onPress={() => setSelectedKind(kind === selectedKind ? undefined : kind)}
            onMove={(offset) => saveRotation({ order: moveKind(order, kind, offset) })}
            onDragStart={drag}
          />
        )}
        ListHeaderComponent={
          <View style={styles.sections}>
            <SliderCard
              label="Each slide shows for"
              value={holdSeconds}
              min={MIN_HOLD_SECONDS}
              max={MAX_HOLD_SECONDS}
              step={1}
              formatValue={(seconds) => `${seconds} s`}
              onChange={(seconds) => saveRotation({ holdSeconds: seconds })}
            />
            <Section title="Slide order" hint="Drag, or tap to move" />
          </View>
        }
        ListFooterComponent={<RotationFooter />}
      />
    </Screen>
  );
}

function RotationFooter(): ReactElement {
  const { profile } = useAccountContent();
  const write = useAccountWriter();
  return (
    <View style={[styles.sections, styles.footer]}>
      <Section title="Time">
        <ListRow
          title="Time zone"
          value={formatTimeZone(profile.timeZone)}
          onPress={() => router.push('/time-zone')}
        />
        <SwitchRow
          title="24-hour clock"
          isOn={profile.clock24h}
          onChange={(clock24h) =>
            void write((database) => database.saveProfile({ ...profile, clock24h }))
          }
        />
      </Section>
      <Section title="More">
        <ListRow
          title="Game day"
          detail="Stay on your live game, score alerts, odds"
          icon="flash-outline"
          onPress={() => router.push('/game-day')}
        />
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  sections: { gap: SPACING.xl },
  footer: { marginTop: SPACING.xl - ROW_GAP },
});
