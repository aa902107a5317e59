import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 1500;

interface OutboxMessage {
  channel: string;
  recipient: string;
  body: string;
}

export function OutboxPanel({ apiUrl }: { apiUrl: string }) {
  const [messages, setMessages] = useState<OutboxMessage[] | null>([]);

  useEffect(() => {
    const timer = setInterval(() => {
      fetch(`${apiUrl}/dev/outbox`)
        .then(response => (response.ok ? response.json() : null))
        .then(setMessages, () => setMessages(null));
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [apiUrl]);

  if (messages === null) {
    return <p>The API at {apiUrl} does not answer.</p>;
  }
  if (messages.length === 0) {
    return <p>Sign-in codes, emails and text messages arrive here.</p>;
  }
  return messages.map((message, index) => (
    <article key={index}>
      <small>
        {message.channel} to {message.recipient}
      </small>
      {message.body}
    </article>
  ));
}
