import { useAccount, useProfile } from '../../hooks/useAccount';
import { goBack } from '../../lib/navigation';
import { editProfile } from '../../store/writes/profile';
import { NameForm } from '../common/NameForm';

export function DisplayNameScreen() {
  const account = useAccount();
  const profile = useProfile();
  return (
    <NameForm
      title="Your name"
      label="Display name"
      defaultName={profile.displayName}
      onSave={(displayName) => editProfile(account, { displayName })}
      onSaved={() => goBack('/settings')}
    />
  );
}
