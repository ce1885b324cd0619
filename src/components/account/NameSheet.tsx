import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { nameField } from '../../../domain/fields';
import { useProfile } from '../../contexts/ProfileContext';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useChangeProfileMutation } from '../../store/api/accountApi';
import FormText from '../form/FormText';
import ActionButton from '../kit/ActionButton';
import RefusalNotice from '../kit/RefusalNotice';
import Sheet from '../kit/Sheet';

const nameSchema = object({ name: nameField() });

export default function NameSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { id: userId, name, verifiedName } = useProfile();
  const { control, handleSubmit } = useSchemaForm(nameSchema, { name });
  const [changeProfile, { isLoading, error }] = useChangeProfileMutation();
  const saveName = handleSubmit(async change => {
    if (!(await changeProfile({ userId, ...change })).error) onClose();
  });

  return (
    <Sheet
      title={t('profile.changeName')}
      onClose={onClose}
      footer={
        <ActionButton
          fill
          needsNetwork
          label={t('common.save')}
          busy={isLoading}
          onPress={saveName}
        />
      }>
      <FormText
        autoFocus
        autoCapitalize="words"
        control={control}
        name="name"
        label={t('profile.name')}
        hint={verifiedName ? t('profile.verifiedNameHint', { name: verifiedName }) : undefined}
      />
      <RefusalNotice error={error} />
    </Sheet>
  );
}
