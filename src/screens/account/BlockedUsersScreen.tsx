import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/kit/ActionButton';
import Avatar from '../../components/kit/Avatar';
import CardList from '../../components/kit/CardList';
import Column from '../../components/kit/Column';
import Page from '../../components/kit/Page';
import Row from '../../components/kit/Row';
import Signpost from '../../components/kit/Signpost';
import Slab from '../../components/kit/Slab';
import Words from '../../components/kit/Words';
import { useProfile } from '../../contexts/ProfileContext';
import { useToast } from '../../hooks/useToast';
import { useBlocksQuery, useSetBlockMutation } from '../../store/api/messageApi';

export default function BlockedUsersScreen(): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const userId = useProfile().id;
  const query = useBlocksQuery(userId);
  const [setBlock] = useSetBlockMutation();

  return (
    <Page title={t('profile.blockedUsers')}>
      <CardList
        query={query}
        items={query.data}
        keyExtractor={block => block.blockedId}
        empty={
          <Signpost
            icon="ban-outline"
            title={t('profile.noBlocks')}
            text={t('profile.noBlocksText')}
          />
        }
        renderItem={({ item: block }) => (
          <Slab>
            <Row gap="md">
              <Avatar name={block.name} />
              <Column fill>
                <Words type="row">{block.name}</Words>
              </Column>
              <ActionButton
                needsNetwork
                look="quiet"
                label={t('messages.unblock')}
                onPress={() => toast.outcome(setBlock({ userId, block, isBlocked: false }))}
              />
            </Row>
          </Slab>
        )}
      />
    </Page>
  );
}
