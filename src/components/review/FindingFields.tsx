import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { indianDay } from '../../../domain/time';
import type { TitleCheck } from '../../../domain/titleReport/checks';
import { FINDING_RESULTS, type FindingResult } from '../../../domain/titleReport/findings';
import type { FindingsFormHandle } from '../../hooks/useFindingsForm';
import { useFormField } from '../../hooks/useFormField';
import Field from '../form/Field';
import FormDate from '../form/FormDate';
import FormText from '../form/FormText';
import Choices from '../kit/Choices';
import Slab from '../kit/Slab';

export default function FindingFields({
  form,
  check,
}: {
  form: FindingsFormHandle;
  check: TitleCheck;
}): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const { field, error, choose } = useFormField({ control, name: `${check}.result` });
  const title = t(`reportWords.checks.${check}`);

  const selectResult = (result: FindingResult): void => {
    choose(result);
    form.setValue(`${check}.checkedOn`, indianDay(Date.now()), { shouldValidate: true });
  };

  return (
    <Slab testID="finding">
      <Field label={title} error={error}>
        <Choices
          label={title}
          values={FINDING_RESULTS}
          labelOf={result => t(`reportWords.results.${result}`)}
          chosen={field.value as FindingResult | null}
          onChoose={selectResult}
        />
      </Field>
      {!!field.value && (
        <>
          <FormText control={control} name={`${check}.source`} label={t('reportWords.source')} />
          <FormText
            multiline
            control={control}
            name={`${check}.note`}
            label={t('review.findingNote')}
          />
          <FormDate
            control={control}
            name={`${check}.checkedOn`}
            label={t('reportWords.checkedOn')}
          />
        </>
      )}
    </Slab>
  );
}
