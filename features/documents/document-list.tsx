import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { ExportButton } from '@/components/export-button';
import { IconTile } from '@/components/icon-tile';
import { ListCard } from '@/components/list-row';
import { ErrorText } from '@/components/notice';
import { SearchListScreen } from '@/components/search-list-screen';
import { EmptyState } from '@/components/states';
import type { ListSelection } from '@/components/two-panes';
import { MODULE_ICONS } from '@/data/modules';
import { usePagedQuery } from '@/hooks/use-local-query';

import { searchDocuments } from './queries';
import { exportDocuments } from './spreadsheet';
import { useDescribeDocument } from './use-describe-document';
import { useUpload } from './use-upload';

export function DocumentList({ selectedId, onOpen }: ListSelection): ReactNode {
  const { t } = useTranslation();
  const describeDocument = useDescribeDocument();
  const upload = useUpload();
  const [searchText, setSearchText] = useState('');
  const query = usePagedQuery(['documentList', searchText], (orm, page) =>
    searchDocuments(orm, searchText, page),
  );

  const uploadControls = (
    <>
      <ErrorText message={upload.errorMessage} />
      <Button
        variant="primary"
        icon="upload-file"
        label={t('documents.upload')}
        isBusy={upload.isPending}
        onPress={() => void upload.run()}
      />
    </>
  );
  return (
    <SearchListScreen
      title={t('modules.documents')}
      actions={
        <ExportButton
          title={t('modules.documents')}
          load={(orm) => exportDocuments(orm, searchText)}
        />
      }
      searchLabel={t('documents.search')}
      searchText={searchText}
      onChangeSearchText={setSearchText}
      footer={uploadControls}
      query={query}
      renderItem={(document) => {
        const { icon, ...texts } = describeDocument(document);
        return (
          <ListCard
            {...texts}
            leading={<IconTile icon={icon} tone={document.fileState ? 'blue' : 'grey'} />}
            isSelected={document.id === selectedId}
            onPress={() => onOpen(document.id)}
          />
        );
      }}
      emptyState={
        <EmptyState
          icon={MODULE_ICONS.documents}
          tagIcon="attach-file"
          title={t('documents.empty')}
          hint={t('documents.emptyHint')}
        >
          {uploadControls}
        </EmptyState>
      }
    />
  );
}
