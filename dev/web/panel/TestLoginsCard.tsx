import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { TEST_LOGIN_LABELS, TEST_LOGIN_ROLES, TEST_LOGINS } from '../../testLogins';
import { observedAppStore } from '../simulator/appObserver';
import { simulator } from '../simulator/simulator';
import { Card, Chip } from './controls';

export function TestLoginsCard() {
  const profile = useStore(observedAppStore, (app) => app.profile);
  const signIn = useMutation({ mutationFn: simulator.signIn, networkMode: 'always' });
  return (
    <Card title="Test logins" icon="people">
      <div className="chips two-columns">
        <Chip aria-pressed={!profile} onClick={() => void simulator.signOut()}>
          Visitor
        </Chip>
        {TEST_LOGIN_ROLES.map((role) => (
          <Chip
            key={role}
            aria-pressed={profile?.email === TEST_LOGINS[role].email}
            title={TEST_LOGINS[role].email}
            onClick={() => signIn.mutate(role)}
          >
            {TEST_LOGIN_LABELS[role]}
          </Chip>
        ))}
      </div>
      {signIn.isError && <p className="error">The dev backend does not answer.</p>}
    </Card>
  );
}
