import type { ReactElement } from 'react';
import CodeStep from '../../components/account/CodeStep';
import DuskPanel from '../../components/account/DuskPanel';
import PhoneStep from '../../components/account/PhoneStep';
import { useSignIn } from '../../hooks/useSignIn';

export default function SignInScreen(): ReactElement {
  const signIn = useSignIn();
  return (
    <DuskPanel>
      {signIn.sent ? (
        <CodeStep signIn={signIn} sent={signIn.sent} />
      ) : (
        <PhoneStep signIn={signIn} />
      )}
    </DuskPanel>
  );
}
