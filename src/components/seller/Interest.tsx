import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Listing } from '../../../domain/listing/listing';
import { lastWeek } from '../../../domain/listing/views';
import { groupDigits } from '../../../domain/money';
import { theme } from '../../constants/theme';
import Bars from '../kit/Bars';
import Column from '../kit/Column';
import Row from '../kit/Row';
import Words from '../kit/Words';

/** A listing's views and enquiries. */
export default function Interest({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation();
  const bars = lastWeek(Date.now()).map(day => ({
    label: String(Number(day.slice(-2))),
    value: listing.dailyViews[day] ?? 0,
  }));
  const week = bars.reduce((sum, bar) => sum + bar.value, 0);
  return (
    <Column gap="xs" style={styles.tile}>
      <Row gap="md">
        <Column fill accessible>
          <Words type="figure">{groupDigits(week)}</Words>
          <Words type="caption" color="muted">
            {t('dashboard.weekViews')}
          </Words>
        </Column>
        <Column fill>
          <Bars
            label={`${t('dashboard.weekViews')}: ${bars.map(bar => bar.value).join(', ')}`}
            bars={bars}
          />
        </Column>
      </Row>
      <Words type="smallStrong">
        {t('dashboard.allViews', { total: groupDigits(listing.viewCount) })}
      </Words>
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: {
    padding: theme.space.md,
    borderRadius: theme.radius.tile,
    borderWidth: 1,
    borderColor: theme.colors.divider,
  },
});
