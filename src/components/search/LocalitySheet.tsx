import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import TextField from '../form/TextField';
import Sheet from '../kit/Sheet';
import LocalitySuggestions from './LocalitySuggestions';

interface Props {
  onChoose: (name: string) => void;
  onClose: () => void;
}

export default function LocalitySheet({ onChoose, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const choose = (name: string): void => {
    onClose();
    onChoose(name);
  };
  return (
    <Sheet tall title={t('listing.fields.locality')} onClose={onClose}>
      <TextField
        autoFocus
        autoCorrect={false}
        label={t('search.bar')}
        value={typed}
        onChangeText={setTyped}
      />
      <LocalitySuggestions typed={typed} onChoose={choose} />
    </Sheet>
  );
}
