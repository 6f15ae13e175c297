import type { Day, Time } from '@/domain/records';

export interface PickerProps {
  mode: 'date' | 'time';
  label: string;
  value: Day | Time;
  earliest?: Day;
  latest?: Day;
  onChange: (value: Day | Time) => void;
}
