import { useQuery } from '@tanstack/react-query';
import { buildSignInDeepLink } from '@thenabouts/domain';
import { format } from 'date-fns/format';

import { joinDetails } from '@/utils/format';

import { listInboxMessages } from '../../devApi';
import { previewConfig } from '../previewConfig';
import { openDeepLink } from '../standIns/device';
import { Card, Chip } from './controls';

const POLL_INTERVAL_MS = 1500;

export function InboxCard() {
  const { data: messages = [], isError } = useQuery({
    queryKey: ['inbox'],
    queryFn: () => listInboxMessages(previewConfig.apiUrl),
    refetchInterval: POLL_INTERVAL_MS,
    networkMode: 'always',
    retry: false,
  });

  return (
    <Card title="Inbox" icon="mail" detail="All outgoing mail">
      {isError && <p className="error">The dev backend does not answer.</p>}
      {!isError && messages.length === 0 && (
        <p className="secondary">Magic links and moderators’ decisions arrive here.</p>
      )}
      <ul className="entries" data-testid="inbox">
        {messages.map(({ id, subject, recipients, receivedAt, text, signInCode }) => (
          <li key={id}>
            <details>
              <summary>
                <strong>{subject}</strong>
                <span className="secondary">
                  {joinDetails(format(receivedAt, 'HH:mm'), ...recipients)}
                </span>
              </summary>
              <pre>{text}</pre>
            </details>
            {signInCode && (
              <Chip onClick={() => openDeepLink(buildSignInDeepLink(signInCode))}>
                Open the link on the phone
              </Chip>
            )}
          </li>
        ))}
      </ul>
    </Card>
  );
}
