import type { PlainProblem, Problem } from '@/domain/validation';
import { count } from './count';

const PLAIN: Record<PlainProblem, string> = {
  noStepName: 'Give the step a name.',
  noWeekday: 'Choose at least one day.',
  badRhythm: 'Choose from 2 to 30 days.',
  noProductName: 'Give the product a name.',
  productExists: 'You already have a product with this name and brand.',
  noNote: 'Write something before saving.',
  noPhoto: 'Take or choose a photo first.',
  cameraOpen: 'Take the photo, or close the camera first.',
  unrealDate: 'Choose a date from 1900 to today.',
  futureDate: 'Choose today or an earlier date.',
  wrongWord: 'Type just the word ERASE.',
  pastDate: 'Choose today or a later date.',
};

/** Why a field cannot be saved. */
export function explain(problem: Problem): string {
  switch (problem.code) {
    case 'tooLong':
      return `This is ${count(problem.over, 'character')} over the limit of ${problem.max}.`;
    case 'stepExists':
      return `This routine already has a step called ${problem.name}.`;
    default:
      return PLAIN[problem.code];
  }
}
