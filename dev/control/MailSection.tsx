import { useState, type ReactElement } from 'react';
import { Linking } from 'react-native';

import { Card } from '../../src/ui/Card';
import { Icon } from '../../src/ui/Icon';
import { MenuRow } from '../../src/ui/MenuRow';
import { SectionHeading } from '../../src/ui/SectionHeading';
import { Text } from '../../src/ui/Text';
import type { MailMessage } from '../mail/startMailInbox';

interface MailSectionProps {
  messages: readonly MailMessage[];
  onOpenLink: () => void;
}

export function MailSection({ messages, onOpenLink }: MailSectionProps): ReactElement {
  const cards = messages.map((message, index) => (
    <MessageCard key={index} message={message} onOpenLink={onOpenLink} />
  ));
  return (
    <>
      <SectionHeading title="Mail inbox" />
      {cards.length === 0 && (
        <Text color="muted">No mail yet. Sign-in links and password resets arrive here.</Text>
      )}
      {cards.reverse()}
    </>
  );
}

interface MessageCardProps {
  message: MailMessage;
  onOpenLink: () => void;
}

function MessageCard({ message, onOpenLink }: MessageCardProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);

  function openLink(url: string): void {
    onOpenLink();
    void Linking.openURL(url);
  }

  return (
    <Card>
      <MenuRow
        icon="email"
        title={message.subject}
        subtitle={`To ${message.to}`}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="muted" />}
        onPress={() => setIsExpanded(!isExpanded)}
        testID="dev.mail.message"
      />
      {isExpanded && (
        <>
          <Text selectable>{message.text.trim()}</Text>
          {message.links.map((url) => (
            <MenuRow
              key={url}
              role="link"
              title={url.startsWith('http') ? 'Open the web link' : 'Open the app link'}
              onPress={() => openLink(url)}
            />
          ))}
        </>
      )}
    </Card>
  );
}
