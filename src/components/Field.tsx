import {
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { explain } from '@/copy/problems';
import { lengthOf } from '@/domain/text';
import { lengthProblem, type Problem, type TextRule } from '@/domain/validation';
import { themed, useColors } from '@/theme/colors';
import { radius, size, space, stroke } from '@/theme/measures';
import { type } from '@/theme/type';
import { useAnnouncement } from './announce';
import { Row } from './layout';
import { ScrollToContext } from './Scroll';
import { Text } from './Text';
import { webOnly } from './webOnly';

export function ProblemLine({ problem }: { problem?: Problem }): ReactElement | null {
  const text = problem && explain(problem);
  useAnnouncement(text, true);
  if (!text) return null;
  return (
    <Text role="alert" variant="small" tone="danger">
      {text}
    </Text>
  );
}

interface LabelledProps {
  label: string;
  /** Stands at the other end of the label's line. */
  aside?: ReactNode;
  /** Why a save was refused. A form's first one is scrolled into view, and gets `onRefused`. */
  problem?: Problem;
  onRefused?: () => void;
  /** What would refuse a save, shown as the user types. */
  warning?: Problem;
  children: ReactNode;
}

/** A control with its label above and its problem below. */
export function Labelled(props: LabelledProps): ReactElement {
  const { label, aside, problem, onRefused, warning, children } = props;
  const scrollTo = useContext(ScrollToContext);
  const ref = useRef<View>(null);
  const reveal = useEffectEvent(() => {
    if (ref.current && scrollTo(ref.current)) onRefused?.();
  });
  useEffect(() => {
    if (problem) reveal();
  }, [problem]);

  return (
    <View ref={ref} collapsable={false} style={useStyles().labelled}>
      <Row spread wrap>
        <Text variant="smallStrong">{label}</Text>
        {aside}
      </Row>
      {children}
      <ProblemLine problem={problem ?? warning} />
    </View>
  );
}

/** The part of its limit from which a text is counted. */
const NEAR_LIMIT = 0.8;

function Counter({ rule, text }: { rule: TextRule; text: string }): ReactElement | null {
  const length = lengthOf(rule.tidy(text));
  if (length < rule.max * NEAR_LIMIT) return null;
  return <Text variant="small" tone="secondary">{`${length} / ${rule.max}`}</Text>;
}

interface Props extends TextInputProps {
  label: string;
  value: string;
  /** Adds a counter near the limit, and a message for too much text. Nothing is cut off. */
  rule?: TextRule;
  problem?: Problem;
}

export function Field({ label, rule, problem, ...input }: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const ref = useRef<TextInput>(null);
  const warning = rule && lengthProblem(rule, input.value);

  return (
    <Labelled
      label={label}
      aside={rule && <Counter rule={rule} text={input.value} />}
      problem={problem}
      warning={warning}
      onRefused={() => ref.current?.focus()}
    >
      <TextInput
        ref={ref}
        aria-label={label}
        autoComplete="off"
        // It grows with its text, and on iOS this has the page follow the caret.
        scrollEnabled={input.multiline ? false : undefined}
        cursorColor={colors.accent}
        style={[
          styles.input,
          input.multiline && styles.tall,
          (problem ?? warning) && styles.invalid,
        ]}
        {...input}
      />
    </Labelled>
  );
}

const useStyles = themed((colors) => ({
  labelled: { gap: space.sm },
  input: {
    ...type.input.style,
    // On iOS a line height sets a single line low in its field.
    lineHeight: undefined,
    minHeight: size.segmented,
    paddingHorizontal: space.block,
    paddingVertical: space.md,
    borderRadius: radius.tile,
    borderWidth: stroke.hairline,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    color: colors.text,
  },
  tall: {
    lineHeight: type.input.style.lineHeight,
    minHeight: size.noteField,
    textAlignVertical: 'top',
    ...webOnly({ fieldSizing: 'content' }),
  },
  invalid: { borderColor: colors.danger },
}));
