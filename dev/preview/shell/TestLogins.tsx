import { useEffect, useState, type ReactElement } from 'react';
import { TEST_LOGINS } from '../../testLogins';
import { API_URL } from '../apiUrl';

const MAILBOX_POLL_INTERVAL_MS = 1500;

interface Mail {
  to: string;
  code: string | null;
}

async function fetchLatestCodeMail(): Promise<Mail | undefined> {
  const response = await fetch(`${API_URL}/dev/mailbox`);
  const { messages } = (await response.json()) as { messages: Mail[] };
  return messages.find(({ code }) => code !== null);
}

export function TestLogins(): ReactElement {
  const [mail, setMail] = useState<Mail>();

  useEffect(() => {
    const pollMailbox = (): void => void fetchLatestCodeMail().then(setMail, () => setMail(undefined));
    const timer = setInterval(pollMailbox, MAILBOX_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <>
      <section>
        <h2>Test logins</h2>
        {Object.values(TEST_LOGINS).map(({ email, description }) => (
          <p key={email} className="row">
            <code>{email}</code>
            <span>{description}</span>
          </p>
        ))}
      </section>
      <section>
        <h2>Latest emailed code</h2>
        <p className="row">
          {mail && <code className="sign-in-code">{mail.code}</code>}
          <span>{mail?.to ?? 'Ask for a code in the app, and it appears here.'}</span>
        </p>
      </section>
    </>
  );
}
