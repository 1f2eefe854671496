import { useQuery } from '@tanstack/react-query';
import { format } from 'date-fns';
import { createDevTools } from '../devTools';

const POLL_INTERVAL_MS = 1000;

export function Inbox() {
  const { data: emails = [] } = useQuery({
    queryKey: ['emails'],
    queryFn: () => createDevTools(location.origin).listEmails(),
    refetchInterval: POLL_INTERVAL_MS,
  });

  if (emails.length === 0) {
    return (
      <p className="inbox-empty">
        <span className="icon" aria-hidden>
          mail_outline
        </span>
        Sign-in codes and invitations arrive here.
      </p>
    );
  }

  return emails.map(email => (
    <details key={email.id} className="email">
      <summary>
        <small>
          {format(email.receivedAt, 'h:mm')} · {email.recipient}
        </small>
        {email.code && <code>{email.code}</code>}
        {email.subject.replace(email.code ?? '', '')}
      </summary>
      <p>{email.text}</p>
    </details>
  ));
}
