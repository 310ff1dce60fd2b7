import type { ReactElement } from 'react';

import { Card, Divider } from '@/components/Card';
import { UserText } from '@/components/UserText';
import { EntryDetailScreen } from '@/features/journal/presentation/EntryDetailScreen';

export function NoteDetailScreen(): ReactElement {
  return (
    <EntryDetailScreen kind="note">
      {({ title, body }) => (
        <Card variant="emphasis">
          {title !== '' && (
            <>
              <UserText role="heading" text={title} variant="title" color="goldLight" selectable />
              <Divider />
            </>
          )}
          <UserText text={body} variant="bodyLarge" selectable />
        </Card>
      )}
    </EntryDetailScreen>
  );
}
