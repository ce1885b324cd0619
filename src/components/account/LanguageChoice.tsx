import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGES } from '../../../domain/language';
import { useLanguage } from '../../hooks/useLanguage';
import { useAppDispatch } from '../../hooks/useStore';
import { LANGUAGE_NAMES } from '../../i18n/i18n';
import { languageChosen } from '../../store/slices/preferencesSlice';
import Choices from '../kit/Choices';

export default function LanguageChoice(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Choices
      segmented
      label={t('profile.language')}
      values={LANGUAGES}
      labelOf={lang => LANGUAGE_NAMES[lang]}
      chosen={useLanguage()}
      onChoose={lang => dispatch(languageChosen(lang))}
    />
  );
}
