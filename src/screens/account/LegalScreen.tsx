import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Page from '../../components/kit/Page';
import Scroller from '../../components/kit/Scroller';
import Slab from '../../components/kit/Slab';
import Words from '../../components/kit/Words';
import { useServices } from '../../contexts/ServicesContext';
import { useLanguage } from '../../hooks/useLanguage';
import { wordDate } from '../../i18n/dates';
import type { ScreenProps } from '../../navigation/routes';

const UPDATED_AT = new Date(2027, 0, 9).getTime();

export default function LegalScreen({ route }: ScreenProps<'Legal'>): ReactElement {
  const { t } = useTranslation();
  const lang = useLanguage();
  const { operator } = useServices();
  const { page } = route.params;
  const sections: Record<string, { title: string; text: string }> = t(`legal.${page}`, {
    returnObjects: true,
    ...operator,
  });
  return (
    <Page title={t(`legal.titles.${page}`)}>
      <Scroller>
        {Object.values(sections).map(({ title, text }, index) => (
          <Slab key={title} title={`${index + 1}. ${title}`}>
            <Words selectable>{text}</Words>
          </Slab>
        ))}
        <Words type="small" color="muted" centered>
          {t('legal.updated', { date: wordDate(UPDATED_AT, lang) })}
        </Words>
      </Scroller>
    </Page>
  );
}
