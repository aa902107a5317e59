import demoAccounts from '../demo-accounts.json';
import { DevicePanel } from './DevicePanel';
import { OutboxPanel } from './OutboxPanel';

interface Props {
  /** Undefined when the preview runs on the in-memory fake. */
  apiUrl?: string;
}

/** Frames the app at phone size, beside the demo accounts and the outbox. */
export function PreviewShell({ apiUrl }: Props) {
  return (
    <div className="shell">
      <iframe title="Chalkline" src={location.pathname + `?${location.search.slice(1)}&framed`} />
      <aside>
        <h2>Demo accounts</h2>
        {demoAccounts.map(account => (
          <article key={account.email}>
            <small>
              {account.name}, {account.role}
            </small>
            <code>{account.email}</code>
          </article>
        ))}
        <h2>Device</h2>
        <DevicePanel />
        <h2>Outbox</h2>
        {apiUrl ? <OutboxPanel apiUrl={apiUrl} /> : <p>The fake API accepts any six digits.</p>}
      </aside>
    </div>
  );
}
