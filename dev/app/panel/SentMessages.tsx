import { useControlValue } from './controlRequests';
import styles from './panel.module.css';

const POLL_INTERVAL_MS = 2_000;
const MAX_VISIBLE_COUNT = 3;

export function Mailbox() {
  const mail = useControlValue<{ to: string; subject: string }[]>('/mail', POLL_INTERVAL_MS) ?? [];
  const messages = mail.map(({ to, subject }) => ({ title: subject, message: `To ${to}` }));
  return (
    <MessageList heading="Mailbox" emptyText="Sign-in codes arrive here." messages={messages} />
  );
}

export function PushLog() {
  const pushes = useControlValue<SentMessage[]>('/pushes', POLL_INTERVAL_MS) ?? [];
  return <MessageList heading="Pushes" emptyText="Fired alerts arrive here." messages={pushes} />;
}

interface SentMessage {
  readonly title: string;
  readonly message: string;
}

interface MessageListProps {
  readonly heading: string;
  readonly emptyText: string;
  /** Oldest first. */
  readonly messages: readonly SentMessage[];
}

function MessageList({ heading, emptyText, messages }: MessageListProps) {
  const newestMessages = messages.slice(-MAX_VISIBLE_COUNT).reverse();
  return (
    <section className={styles.note}>
      <h2>{heading}</h2>
      {messages.length === 0 ? (
        <p>{emptyText}</p>
      ) : (
        <ul className={styles.messages}>
          {newestMessages.map(({ title, message }, index) => (
            <li key={messages.length - index}>
              <strong>{title}</strong>
              {message}
            </li>
          ))}
        </ul>
      )}
    </section>
  );
}
