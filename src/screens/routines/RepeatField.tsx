import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Form } from '@/components/editor/useForm';
import { Labelled } from '@/components/Field';
import { Card, common, Divider, Row, Stack } from '@/components/layout';
import { Picker } from '@/components/Picker';
import { Segmented } from '@/components/Segmented';
import { Text } from '@/components/Text';
import { Toggle } from '@/components/Toggle';
import { copy } from '@/copy';
import { everyFewDays } from '@/copy/steps';
import type { Rhythm } from '@/domain/records';
import { nextDue, RHYTHM_DAYS } from '@/domain/repeats';
import type { StepDraft } from '@/domain/validation';
import { useToday } from '@/state/core/clock';
import { space } from '@/theme/measures';
import { Stepper } from './Stepper';
import { Weekdays } from './Weekdays';

const MODES = ['weekdays', 'rhythm'] as const;

interface RhythmProps {
  rhythm: Rhythm;
  /** It is the saved one, whose first date may be long past. */
  untouched: boolean;
  onChange: (rhythm: Rhythm) => void;
}

function FewDays({ rhythm, untouched, onChange }: RhythmProps): ReactElement {
  const today = useToday();
  const next = untouched ? nextDue(rhythm, today) : rhythm.from;
  return (
    <>
      <Stepper
        text={everyFewDays(rhythm.days)}
        value={rhythm.days}
        least={RHYTHM_DAYS.fewest}
        most={RHYTHM_DAYS.most}
        less={{ icon: 'remove', label: copy.step.fewerDays }}
        more={{ icon: 'add', label: copy.step.moreDays }}
        onChange={(days) => onChange({ days, from: next })}
      />
      <Divider />
      <Row spread wrap>
        <Text>{copy.step.nextOn}</Text>
        <Picker
          mode="date"
          label={copy.step.nextOn}
          value={next}
          earliest={today}
          onChange={(from) => onChange({ days: rhythm.days, from })}
        />
      </Row>
      <Divider />
    </>
  );
}

interface Props extends Form<StepDraft> {
  saved: Rhythm | null;
}

export function RepeatField({ draft, change, problems, saved }: Props): ReactElement {
  const today = useToday();
  const { activeDays, rhythm, paused } = draft;
  const [hidden, setHidden] = useState<Rhythm | null>(null);
  const lastRhythm = rhythm ?? hidden ?? saved;
  const chooseMode = (mode: (typeof MODES)[number]): void => {
    setHidden(lastRhythm);
    const fewDays = lastRhythm ?? { days: RHYTHM_DAYS.fewest, from: today };
    change({ rhythm: mode === 'rhythm' ? fewDays : null });
  };
  const card = (
    <Card gap="sm" style={styles.card}>
      {rhythm && (
        <FewDays
          rhythm={rhythm}
          untouched={rhythm === saved}
          onChange={(changed) => change({ rhythm: changed })}
        />
      )}
      <Row>
        <Stack gap="hair" style={common.fill}>
          <Text>{copy.step.paused}</Text>
          <Text variant="small" tone="secondary">
            {copy.step.pausedHint}
          </Text>
        </Stack>
        <Toggle label={copy.step.paused} value={paused} onChange={(on) => change({ paused: on })} />
      </Row>
    </Card>
  );
  return (
    <>
      <Labelled label={copy.step.repeats} problem={problems.repeat}>
        <Segmented
          setting={copy.step.repeats}
          options={MODES}
          names={copy.step.modes}
          value={rhythm ? 'rhythm' : 'weekdays'}
          onChange={chooseMode}
        />
        {!rhythm && (
          <Weekdays
            days={activeDays}
            onChange={(days) => change({ activeDays: days, rhythm: null })}
          />
        )}
        {rhythm && card}
      </Labelled>
      {/* Outside, so that a problem stands right under the weekdays. */}
      {!rhythm && card}
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: space.sm } });
