import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Column } from '@/components/layout';
import { ErrorText, Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { SPACING } from '@/constants/tokens';
import { useServices } from '@/contexts/services';
import { ConflictNotes } from '@/features/sync';
import { useAction } from '@/hooks/use-action';
import { useLocalFile } from '@/hooks/use-local-file';
import { useUploadRetry } from '@/hooks/use-upload-retry';
import { type FileCollection, getDocumentFile } from '@/lib/media/documents';

import { DownloadFailure, DownloadProgress, FileView } from './document-content';
import type { FileWithState } from './queries';
import { useDescribeDocument } from './use-describe-document';

/** File systems limit a name to 255 bytes, and a character takes up to 4. */
const MAX_FILE_NAME_LENGTH = 60;

interface FileScreenProps {
  collection: FileCollection;
  document: FileWithState;
  actions: ReactNode;
}

/** Shows the file of a record, and offers to share it. */
export function FileScreen({ collection, document, actions }: FileScreenProps): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const describeDocument = useDescribeDocument();
  const [downloadedFraction, setDownloadedFraction] = useState(0);
  const file = { ...getDocumentFile(document), collection };
  const { data: uri, error, refetch } = useLocalFile(file, setDownloadedFraction);
  const retryUpload = useUploadRetry(document.fileKey);
  const share = useAction((fileUri: string) => {
    const baseName = [...document.name].slice(0, MAX_FILE_NAME_LENGTH).join('');
    const fileName = `${baseName}.${file.extension}`;
    return sharing.shareFile({ uri: fileUri, fileName, mime: document.mime });
  });

  function renderContent(): ReactNode {
    if (uri) return <FileView document={document} uri={uri} />;
    if (error) return <DownloadFailure error={error} onRetry={() => void refetch()} />;
    const isDownloading = document.fileState === null || downloadedFraction > 0;
    return isDownloading && <DownloadProgress fraction={downloadedFraction} />;
  }

  const footer = !!uri && (
    <>
      <ErrorText message={share.errorMessage ?? retryUpload.errorMessage} />
      <Button
        variant="primary"
        icon="share"
        label={t('common.share')}
        isBusy={share.isPending}
        onPress={() => void share.run(uri)}
      />
    </>
  );
  return (
    <Screen
      title={t(`collections.${collection}`)}
      body="fill"
      actions={actions}
      footer={footer}
      isFullWidth
    >
      <ScrollView style={styles.heading} contentContainerStyle={styles.headingContent}>
        <Column gap="none">
          <Text variant="cardTitle" role="heading">
            {document.name}
          </Text>
          <Text variant="secondary">{describeDocument(document).subtitle}</Text>
        </Column>
        {document.fileState === 'failed' && (
          <Notice
            icon="cloud-off"
            message={t('sync.uploadFailed')}
            action={{ label: t('common.retry'), onPress: () => void retryUpload.run() }}
          />
        )}
        <ConflictNotes docId={document.id} />
      </ScrollView>
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { flexGrow: 0, flexShrink: 0, maxHeight: '60%' },
  headingContent: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
