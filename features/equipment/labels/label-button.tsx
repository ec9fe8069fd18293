import { eq } from 'drizzle-orm';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import QrCode from 'react-native-qrcode-svg';

import { Button } from '@/components/button';
import { Card, CardBand } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { Column } from '@/components/layout';
import { ErrorText } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { INK, SPACING, WHITE } from '@/constants/tokens';
import { useAction } from '@/hooks/use-action';
import { getLabelText } from '@/lib/codes';
import { type Equipment, equipment as equipmentTable } from '@/lib/database/tables/equipment';

import { usePrintLabels } from './use-print-labels';

const QR_CODE_SIZE = 220;

/** Shows a machine's QR code, large enough for a colleague to scan, and prints its label. */
export function LabelButton({ equipment }: { equipment: Equipment }): ReactNode {
  const { t } = useTranslation();
  const printLabels = usePrintLabels();
  const print = useAction(() => printLabels(eq(equipmentTable.id, equipment.id)));
  const [isOpen, setIsOpen] = useState(false);

  const footer = (
    <>
      <ErrorText message={print.errorMessage} />
      <Button
        variant="primary"
        icon="print"
        label={t('labels.printOne')}
        isBusy={print.isPending}
        onPress={() => void print.run()}
      />
    </>
  );
  return (
    <>
      <IconButton icon="qr-code-2" label={t('labels.title')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t('labels.title')} onClose={() => setIsOpen(false)} footer={footer}>
          <Card tone="blue">
            <CardBand
              tone="blue"
              icon="qr-code-scanner"
              label={t('labels.scanToOpen')}
              code={equipment.code}
            />
            <Column align="center" padding="lg">
              <Column role="img" aria-label={t('labels.qrCodeOf', { name: equipment.name })}>
                <QrCode
                  value={getLabelText(equipment)}
                  size={QR_CODE_SIZE}
                  quietZone={SPACING.xl}
                  color={INK}
                  backgroundColor={WHITE}
                />
              </Column>
              <Text variant="cardTitle" align="center">
                {equipment.name}
              </Text>
            </Column>
          </Card>
        </Sheet>
      )}
    </>
  );
}
