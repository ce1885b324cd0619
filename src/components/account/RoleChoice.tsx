import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CHOSEN_ROLES } from '../../../domain/user';
import { useProfile } from '../../contexts/ProfileContext';
import { wordRefusal } from '../../i18n/wordRefusal';
import { useChooseRoleMutation } from '../../store/api/accountApi';
import Field from '../form/Field';
import Choices from '../kit/Choices';

export default function RoleChoice(): ReactElement {
  const { t } = useTranslation();
  const held = useProfile().roles.includes('seller') ? 'seller' : 'seeker';
  const [chooseRole, { isLoading, originalArgs, error }] = useChooseRoleMutation();
  return (
    <Field label={t('profile.role')} error={error && wordRefusal(t, error)}>
      <Choices
        segmented
        label={t('profile.role')}
        values={CHOSEN_ROLES}
        labelOf={role => t(`signIn.roles.${role}`)}
        chosen={isLoading ? originalArgs?.role : held}
        onChoose={role => chooseRole({ role })}
      />
    </Field>
  );
}
