import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { HintRow, ListGroup, ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { Section } from '@/components/section';
import { WHITE } from '@/constants/tokens';
import { useWorkspace } from '@/contexts/workspace';
import { useFormatter } from '@/hooks/use-formatter';
import { useLocalFile } from '@/hooks/use-local-file';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useUploadRetry } from '@/hooks/use-upload-retry';
import { type FileReference, findLocalFile } from '@/lib/media/files';

import { getSignatureFile, removeSignature } from './mutations';
import { SignatureSheet } from './signature-sheet';
import type { InterventionDetails } from '../queries';

function SignatureImage({ file }: { file: FileReference }): ReactNode {
  const { t } = useTranslation();
  const { data: uri, error } = useLocalFile(file);

  if (error) return <HintRow text={t('interventions.signature.notHere')} />;
  return (
    <Image
      source={uri}
      accessible
      accessibilityLabel={t('interventions.signature.title')}
      contentFit="contain"
      cachePolicy="memory"
      style={styles.image}
    />
  );
}

function FailedUploadNotice({ fileKey }: { fileKey: string }): ReactNode {
  const { t } = useTranslation();
  const retry = useUploadRetry(fileKey);
  const { data: file } = useLocalQuery(['signatureFile', fileKey], (orm) =>
    findLocalFile(orm, fileKey),
  );

  if (file?.state !== 'failed') return null;
  return (
    <Notice
      icon="cloud-off"
      message={retry.errorMessage ?? t('interventions.signature.uploadFailed')}
      action={{ label: t('common.retry'), onPress: () => void retry.run() }}
    />
  );
}

export function SignatureSection({ details }: { details: InterventionDetails }): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { formatDayAndTime } = useFormatter();
  const [sheet, setSheet] = useState<'sign' | 'remove' | null>(null);

  const { intervention, rights } = details;
  const { signerName, signedAt } = intervention;
  if (!signerName && !rights.canRecord) return null;
  const file = getSignatureFile(intervention);
  const closeSheet = (): void => setSheet(null);
  const action = { label: t('interventions.signature.remove'), onPress: () => setSheet('remove') };
  return (
    <Section
      title={t('interventions.signature.title')}
      action={signerName && rights.canRecord ? action : undefined}
    >
      {signerName ? (
        <ListGroup>
          {file && <SignatureImage file={file} />}
          <ListRow
            icon="draw"
            title={signerName}
            subtitle={
              signedAt
                ? t('interventions.signature.signedAt', { time: formatDayAndTime(signedAt) })
                : undefined
            }
          />
        </ListGroup>
      ) : (
        <Button
          variant="dashed"
          icon="draw"
          label={t('interventions.signature.add')}
          onPress={() => setSheet('sign')}
        />
      )}
      {file && <FailedUploadNotice fileKey={file.fileKey} />}
      {sheet === 'sign' && <SignatureSheet intervention={intervention} onClose={closeSheet} />}
      {sheet === 'remove' && (
        <ConfirmSheet
          title={t('interventions.signature.removeTitle')}
          message={t('interventions.signature.removeMessage')}
          confirmLabel={t('interventions.signature.remove')}
          onConfirm={() => removeSignature(workspace, intervention)}
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ image: { height: 140, backgroundColor: WHITE } });
