import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, CardBand } from '@/components/card';
import { Column } from '@/components/layout';
import { Text } from '@/components/text';

import type { Reading } from './reading';

/** Shows a reading as plain text, so a URL in a QR code is never opened. */
export function ReadingCard({ reading: { kind, value } }: { reading: Reading }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card tone="yellow">
      <CardBand
        tone="yellow"
        icon={kind === 'tag' ? 'nfc' : 'qr-code-2'}
        label={t(`scan.${kind}.scanned`)}
      />
      <Column padding="md">
        <Text variant="code" numberOfLines={4} selectable>
          {value}
        </Text>
      </Column>
    </Card>
  );
}
