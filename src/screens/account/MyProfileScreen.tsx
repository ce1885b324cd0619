import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import LanguageChoice from '../../components/account/LanguageChoice';
import LegalLinks from '../../components/account/LegalLinks';
import NameSheet from '../../components/account/NameSheet';
import NotificationToggles from '../../components/account/NotificationToggles';
import ProfileBand from '../../components/account/ProfileBand';
import RoleChoice from '../../components/account/RoleChoice';
import SellingRows from '../../components/account/SellingRows';
import SignOutRow from '../../components/account/SignOutRow';
import Field from '../../components/form/Field';
import MenuRow from '../../components/kit/MenuRow';
import Slab from '../../components/kit/Slab';
import { useProfile } from '../../contexts/ProfileContext';

export default function MyProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { roles } = useProfile();
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <ProfileBand>
      {roles.includes('reviewer') && (
        <Slab>
          <MenuRow
            icon="clipboard-outline"
            label={t('review.title')}
            onPress={() => navigation.navigate('ReviewQueue')}
          />
        </Slab>
      )}
      <Slab gap="lg">
        <RoleChoice />
        {roles.includes('seller') && <SellingRows />}
      </Slab>
      <Slab gap="lg">
        <MenuRow
          icon="notifications-outline"
          label={t('savedSearches.title')}
          onPress={() => navigation.navigate('SavedSearches')}
        />
        <MenuRow
          icon="document-text-outline"
          label={t('report.myReports')}
          onPress={() => navigation.navigate('MyReports')}
        />
      </Slab>
      <Slab>
        <Field label={t('profile.language')}>
          <LanguageChoice />
        </Field>
      </Slab>
      <NotificationToggles />
      <Slab gap="lg">
        <MenuRow
          icon="person-outline"
          label={t('profile.changeName')}
          onPress={() => setIsRenaming(true)}
        />
        <MenuRow
          icon="ban-outline"
          label={t('profile.blockedUsers')}
          onPress={() => navigation.navigate('BlockedUsers')}
        />
        <SignOutRow />
        <MenuRow
          icon="trash-outline"
          tone="bad"
          label={t('profile.deleteAccount')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Slab>
      <LegalLinks />
      {isRenaming && <NameSheet onClose={() => setIsRenaming(false)} />}
    </ProfileBand>
  );
}
