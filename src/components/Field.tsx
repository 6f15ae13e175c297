import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { explain } from '@/copy/problems';
import { lengthOf } from '@/domain/text';
import { lengthProblem, type Problem, type TextRule } from '@/domain/validation';
import { themed, useColors } from '@/theme/colors';
import { radius, size, space, stroke } from '@/theme/measures';
import { type } from '@/theme/type';
import { Row, Stack } from './layout';
import { Text } from './Text';

export function ProblemLine({ problem }: { problem?: Problem }): ReactElement | null {
  if (!problem) return null;
  return (
    <Text role="alert" aria-live="polite" variant="small" tone="danger">
      {explain(problem)}
    </Text>
  );
}

interface LabelledProps {
  label: string;
  aside?: string;
  problem?: Problem;
  children: ReactNode;
}

/** A control with its label above and its problem below. */
export function Labelled({ label, aside, problem, children }: LabelledProps): ReactElement {
  return (
    <Stack gap="sm">
      <Row spread wrap>
        <Text variant="smallStrong">{label}</Text>
        {aside && (
          <Text variant="small" tone="secondary">
            {aside}
          </Text>
        )}
      </Row>
      {children}
      <ProblemLine problem={problem} />
    </Stack>
  );
}

interface Props extends TextInputProps {
  label: string;
  value: string;
  /** Adds a counter and a message for too much text. Nothing is cut off. */
  rule?: TextRule;
  problem?: Problem;
}

export function Field({ label, rule, problem, ...input }: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const ref = useRef<TextInput>(null);
  const shown = problem ?? (rule && lengthProblem(rule, input.value));

  // Focus brings a field that blocks saving into view.
  useEffect(() => {
    if (problem) ref.current?.focus();
  }, [problem]);

  return (
    <Labelled
      label={label}
      aside={rule && `${lengthOf(rule.tidy(input.value))} / ${rule.max}`}
      problem={shown}
    >
      <TextInput
        ref={ref}
        aria-label={label}
        autoComplete="off"
        cursorColor={colors.accent}
        style={[styles.input, input.multiline && styles.tall, !!shown && styles.invalid]}
        {...input}
      />
    </Labelled>
  );
}

const useStyles = themed((colors) => ({
  input: {
    ...type.input.style,
    minHeight: size.segmented,
    paddingHorizontal: space.block,
    paddingVertical: space.md,
    borderRadius: radius.tile,
    borderWidth: stroke.hairline,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    color: colors.text,
  },
  tall: { minHeight: size.noteField.min, maxHeight: size.noteField.max, textAlignVertical: 'top' },
  invalid: { borderColor: colors.danger },
}));
