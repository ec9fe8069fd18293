import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TwoPanes } from '@/components/two-panes';
import { MODULE_ICONS } from '@/data/modules';
import { FileImport, FormatDetail, FormatList, WithFormat } from '@/features/import';
import type { PickedFile } from '@/lib/device/document';

import type { ScreenProps } from '../navigation/types';

export function ImportExportScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TwoPanes
      opensFirstRow
      renderList={(selection) => <FormatList {...selection} />}
      renderDetail={(name) => (
        <WithFormat name={name}>
          {(format) => (
            <FormatDetail
              format={format}
              onPickFile={(file) => navigation.navigate('ImportFile', { name, file })}
            />
          )}
        </WithFormat>
      )}
      onNavigate={(name) => navigation.navigate('ImportFormat', { name })}
      placeholder={{ icon: MODULE_ICONS.importExport, title: t('importExport.selectOne') }}
    />
  );
}

/** Replaces the screen, so that Done on the receipt returns to the list that began the import. */
function useOpenFile(name: string): (file: PickedFile) => void {
  const navigation = useNavigation();
  return (file) => navigation.dispatch(StackActions.replace('ImportFile', { name, file }));
}

export function ImportFormatScreen({ route }: ScreenProps<{ name: string }>): ReactNode {
  const { name } = route.params;
  const openFile = useOpenFile(name);
  return (
    <WithFormat name={name}>
      {(format) => <FormatDetail format={format} onPickFile={openFile} />}
    </WithFormat>
  );
}

export function ImportFileScreen({
  route,
}: ScreenProps<{ name: string; file: PickedFile }>): ReactNode {
  const { name, file } = route.params;
  const openFile = useOpenFile(name);
  return (
    <WithFormat name={name}>
      {(format) => <FileImport format={format} file={file} onPickFile={openFile} />}
    </WithFormat>
  );
}
