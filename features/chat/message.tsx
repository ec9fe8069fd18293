import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { LinkButton } from '@/components/button';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout';
import { MessageBubble } from '@/components/message-bubble';
import { ErrorText } from '@/components/notice';
import { Text } from '@/components/text';
import { RADIUS, SPACING } from '@/constants/tokens';
import type { IconName } from '@/data/icons';
import { PhotoImage } from '@/features/photos';
import { useFormatter } from '@/hooks/use-formatter';
import { usePalette } from '@/hooks/use-palette';
import { useUploadRetry } from '@/hooks/use-upload-retry';
import { joinParts } from '@/lib/format';
import { useSyncStatus } from '@/stores/sync-status';

import type { MessageDetails } from './queries';

type Delivery = 'waiting' | 'sending' | 'sent' | 'failed';

const DELIVERY_ICONS: Record<Delivery, IconName> = {
  waiting: 'cloud-off',
  sending: 'schedule',
  sent: 'check',
  failed: 'error',
};

function getDelivery({ message, photo, fileState }: MessageDetails, isOnline: boolean): Delivery {
  if (fileState === 'failed') return 'failed';
  const isQueued = message.rev === 0 || photo?.rev === 0 || fileState === 'pending';
  if (!isQueued) return 'sent';
  return isOnline ? 'sending' : 'waiting';
}

function UploadRetry({ fileKey }: { fileKey: string }): ReactNode {
  const { t } = useTranslation();
  const retry = useUploadRetry(fileKey);
  return (
    <>
      <ErrorText message={retry.errorMessage} />
      <LinkButton icon="refresh" label={t('common.retry')} onPress={() => void retry.run()} />
    </>
  );
}

interface MessageProps {
  details: MessageDetails;
  isOwn: boolean;
  /** Shown above the first of a colleague's consecutive messages. */
  authorName?: string;
  onOpenPhoto: () => void;
}

export function Message({ details, isOwn, authorName, onOpenPhoto }: MessageProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { formatTime } = useFormatter();
  const isOnline = useSyncStatus((status) => status.isOnline);

  const { message, photo } = details;
  const delivery = isOwn ? getDelivery(details, isOnline) : null;
  const statusColor = delivery === 'failed' ? 'error' : 'secondaryText';
  return (
    <MessageBubble isOwn={isOwn} isFailed={delivery === 'failed'}>
      {!!authorName && (
        <Text variant="caption" color="link">
          {authorName}
        </Text>
      )}
      {message.photoId && (
        <Pressable
          role="button"
          aria-label={t('chat.openPhoto')}
          disabled={!photo}
          onPress={onOpenPhoto}
          style={({ pressed }) => [
            styles.photo,
            { backgroundColor: palette.divider },
            pressed && styles.pressed,
          ]}
        >
          {photo ? (
            <PhotoImage photo={photo} contentFit="cover" />
          ) : (
            <Icon name="image" color="secondaryText" />
          )}
        </Pressable>
      )}
      {!!message.text && <Text selectable>{message.text}</Text>}
      <Row gap="xs" justify="flex-end">
        <Text variant="caption" color={statusColor}>
          {joinParts(formatTime(message.sentAt), delivery && t(`chat.delivery.${delivery}`))}
        </Text>
        {delivery && <Icon name={DELIVERY_ICONS[delivery]} size={16} color={statusColor} />}
      </Row>
      {delivery === 'failed' && photo && <UploadRetry fileKey={photo.fileKey} />}
    </MessageBubble>
  );
}

const styles = StyleSheet.create({
  photo: {
    width: 216,
    height: 162,
    maxWidth: '100%',
    marginTop: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.badge,
    overflow: 'hidden',
  },
  pressed: { opacity: 0.7 },
});
