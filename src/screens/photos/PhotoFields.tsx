import type { ReactElement } from 'react';
import { Chips } from '@/components/Chips';
import { DateField } from '@/components/DateField';
import type { Form } from '@/components/editor/useForm';
import { Field } from '@/components/Field';
import { copy } from '@/copy';
import { AREAS } from '@/domain/records';
import { TEXT_RULES, type PhotoDetails } from '@/domain/validation';

/** What a new photo and a saved one both let the user set. */
export function PhotoFields({ draft, change, problems }: Form<PhotoDetails>): ReactElement {
  return (
    <>
      <DateField value={draft.date} problem={problems.date} onChange={(date) => change({ date })} />
      <Chips
        label={copy.photo.area}
        options={AREAS}
        value={draft.area}
        nameOf={(area) => copy.photo.areas[area]}
        onPress={(area) => change({ area })}
      />
      <Field
        multiline
        label={copy.photo.caption}
        rule={TEXT_RULES.caption}
        value={draft.caption}
        problem={problems.caption}
        onChangeText={(caption) => change({ caption })}
      />
    </>
  );
}
