import type { ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { copy } from '@/copy';
import { starterNames, starterSteps, starterSummaries } from '@/copy/starters';
import { haptics } from '@/device/haptics';
import { STARTER_KEYS, type Slot, type StarterKey, type StepKind } from '@/domain/records';
import { STARTERS } from '@/domain/starters';
import { STEP_NAMES } from '@/domain/steps';
import { themed } from '@/theme/colors';
import { radius, space, stroke } from '@/theme/measures';
import { useCramped } from '@/theme/type';
import { common, Row, Stack } from './layout';
import { useSpring } from './motion';
import { StepRail, StepTile, TickCircle } from './stepParts';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  slot: Slot;
  value: StarterKey;
  onChange: (starter: StarterKey) => void;
  /** The selected card opens to show its steps. */
  opens?: boolean;
}

/** "Cleanse, moisturize, sunscreen" */
function contents(kinds: readonly StepKind[]): string {
  const list = kinds.map((kind) => STEP_NAMES[kind]).join(', ');
  return list.charAt(0) + list.slice(1).toLowerCase();
}

function Opened({ slot, value }: Pick<Props, 'slot' | 'value'>): ReactElement {
  const styles = useStyles();
  const cramped = useCramped();
  const translateY = useSpring(0, -space.md);
  const kinds = STARTERS[value][slot];
  return (
    <Animated.View style={{ transform: [{ translateY }] }}>
      {kinds.length === 0 && <Text tone="onWash">{copy.starter.blankNext}</Text>}
      {kinds.map((kind, index) => (
        <Row key={kind} gap="md">
          <StepRail index={index} last={index === kinds.length - 1} />
          {!cramped && <StepTile bare type={kind} />}
          <View style={styles.step}>
            <Text variant="control">{STEP_NAMES[kind]}</Text>
            <Text variant="small" tone="secondary">
              {starterSteps[kind][slot].purpose}
            </Text>
          </View>
        </Row>
      ))}
    </Animated.View>
  );
}

/** The three starters as cards. */
export function StarterChooser({ slot, value, onChange, opens }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Stack gap="md" role="radiogroup" aria-label={slot}>
      {STARTER_KEYS.map((starter) => {
        const on = starter === value;
        const open = on && opens;
        const kinds = STARTERS[starter][slot];
        const summary = open || kinds.length === 0 ? starterSummaries[starter] : contents(kinds);
        const inside = kinds.length
          ? kinds.map((kind) => `${STEP_NAMES[kind]}: ${starterSteps[kind][slot].purpose}`)
          : [copy.starter.blankNext];
        return (
          <Tappable
            key={starter}
            role="radio"
            aria-checked={on}
            aria-label={[`${starterNames[starter]}. ${summary}.`, ...(open ? inside : [])].join(
              ' ',
            )}
            style={[styles.card, on && styles.selected]}
            onPress={() => {
              haptics.chose();
              onChange(starter);
            }}
          >
            <Row gap="md">
              <View style={common.fill}>
                <Text variant="strong">{starterNames[starter]}</Text>
                <Text variant="small" tone="secondary">
                  {summary}
                </Text>
              </View>
              <TickCircle on={on} />
            </Row>
            {open && <Opened slot={slot} value={starter} />}
          </Tappable>
        );
      })}
    </Stack>
  );
}

const useStyles = themed((colors) => ({
  card: {
    gap: space.sm,
    paddingHorizontal: space.block,
    paddingVertical: space.inner,
    borderRadius: radius.choice,
    borderWidth: stroke.control,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.wash },
  step: { flex: 1, paddingVertical: space.inner / 2 },
}));
