import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Badge } from '@/components/badge';
import { Column } from '@/components/layout';
import { ProgressBar } from '@/components/progress-bar';
import { EmptyState, ErrorState } from '@/components/states';
import { Text } from '@/components/text';
import { ZoomableView } from '@/components/zoomable-view';
import { OUTLINE_WIDTH, SPACING } from '@/constants/tokens';
import { useServices } from '@/contexts/services';
import { usePalette } from '@/hooks/use-palette';
import { HttpError } from '@/lib/api/errors';
import type { FileFields } from '@/lib/media/documents';
import { useSyncStatus } from '@/stores/sync-status';

function StateFrame({ children }: { children: ReactNode }): ReactNode {
  return <ScrollView contentContainerStyle={styles.state}>{children}</ScrollView>;
}

export function FileView({ document, uri }: { document: FileFields; uri: string }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { PdfView } = useServices();
  const [position, setPosition] = useState<{ page: number; pageCount: number } | null>(null);
  const [isUnreadable, setIsUnreadable] = useState(false);

  if (isUnreadable) {
    return (
      <StateFrame>
        <EmptyState
          variant="alert"
          icon="broken-image"
          title={t('documents.unreadable')}
          hint={t('documents.unreadableHint')}
        />
      </StateFrame>
    );
  }
  return (
    <View style={[styles.file, { backgroundColor: palette.divider, borderColor: palette.outline }]}>
      {document.mime === 'application/pdf' ? (
        <PdfView
          uri={uri}
          onPageChange={(page, pageCount) => setPosition({ page, pageCount })}
          onError={() => setIsUnreadable(true)}
        />
      ) : (
        <ZoomableView>
          <Image
            source={{ uri }}
            accessible
            accessibilityLabel={document.name}
            contentFit="contain"
            cachePolicy="memory"
            onError={() => setIsUnreadable(true)}
            style={StyleSheet.absoluteFill}
          />
        </ZoomableView>
      )}
      {position && (
        <View style={styles.position}>
          <Badge label={t('documents.page', position)} />
        </View>
      )}
    </View>
  );
}

export function DownloadProgress({ fraction }: { fraction: number }): ReactNode {
  const { t } = useTranslation();

  const label = t('sync.downloading', { percent: Math.round(fraction * 100) });
  return (
    <Column padding="xxl" justify="center" isFlexible>
      <Text variant="label" align="center">
        {label}
      </Text>
      <ProgressBar fraction={fraction} label={label} />
    </Column>
  );
}

export function DownloadFailure(props: { error: unknown; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useSyncStatus((status) => status.isOnline);

  function renderState(): ReactNode {
    if (!isOnline) {
      return (
        <EmptyState
          icon="cloud-off"
          title={t('documents.notDownloaded')}
          hint={t('documents.notDownloadedHint')}
        />
      );
    }
    if (props.error instanceof HttpError && props.error.status === 404) {
      return (
        <EmptyState
          icon="hourglass-empty"
          title={t('documents.notUploaded')}
          hint={t('documents.notUploadedHint')}
        />
      );
    }
    return <ErrorState {...props} />;
  }

  return <StateFrame>{renderState()}</StateFrame>;
}

const styles = StyleSheet.create({
  state: { flexGrow: 1 },
  file: { flex: 1, borderTopWidth: OUTLINE_WIDTH },
  position: { position: 'absolute', right: SPACING.md, bottom: SPACING.md, pointerEvents: 'none' },
});
