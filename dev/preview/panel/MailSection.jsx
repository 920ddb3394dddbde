import { useMail } from './control';
import { Section } from './Section';

export function MailSection() {
  const messages = useMail();
  return (
    <Section title="Mail">
      {messages.length === 0 && <p>Mail that the server sends is recorded here.</p>}
      {messages.map((message, index) => (
        <details key={index}>
          <summary>
            {message.subject} <small>to {message.to}</small>
          </summary>
          <iframe
            title={message.subject}
            sandbox="allow-popups allow-popups-to-escape-sandbox"
            srcDoc={`${message.html}<base target="_blank">`}
          />
        </details>
      ))}
    </Section>
  );
}
