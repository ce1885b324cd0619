import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toggled } from '../../../domain/lists';
import { localityLabel } from '../../../domain/localities/localities';
import { MAX_LOCALITIES } from '../../../domain/search/filters';
import { useLanguage } from '../../hooks/useLanguage';
import TextField from '../form/TextField';
import Column from '../kit/Column';
import Row from '../kit/Row';
import LocalitySuggestions from './LocalitySuggestions';
import RemovableChip from './RemovableChip';

interface Props {
  chosen: string[];
  onChange: (names: string[]) => void;
}

export default function LocalitiesField({ chosen, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const lang = useLanguage();
  const [typed, setTyped] = useState('');
  const isFull = chosen.length >= MAX_LOCALITIES;
  const add = (name: string): void => {
    setTyped('');
    if (!chosen.includes(name)) onChange([...chosen, name]);
  };
  return (
    <Column gap="sm">
      <TextField
        label={t('search.localities')}
        placeholder={t('search.addLocality')}
        hint={isFull ? t('search.localitiesFull', { most: MAX_LOCALITIES }) : undefined}
        readOnly={isFull}
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
      />
      {!!typed && <LocalitySuggestions typed={typed} limit={4} onChoose={add} />}
      <Row wrap>
        {chosen.map(name => (
          <RemovableChip
            key={name}
            label={localityLabel(name, lang)}
            onRemove={() => onChange(toggled(chosen, name))}
          />
        ))}
      </Row>
    </Column>
  );
}
