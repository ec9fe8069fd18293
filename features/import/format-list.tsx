import { type ReactNode, use, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/icon-tile';
import { Column } from '@/components/layout';
import { ListCard } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { EmptyState, NoPermissionState } from '@/components/states';
import { Text } from '@/components/text';
import type { ListSelection } from '@/components/two-panes';
import { ListPaneContext } from '@/contexts/list-pane';
import { useViewer } from '@/contexts/workspace';
import { MODULE_ICONS } from '@/data/modules';
import { IMPORT_FORMATS } from '@/features/formats';
import type { ImportFormat } from '@/lib/csv/types';
import { isModuleEnabled } from '@/lib/viewer';

function useEnabledFormats(): ImportFormat[] {
  const viewer = useViewer();
  return IMPORT_FORMATS.filter(({ module }) => isModuleEnabled(viewer, module));
}

interface WithFormatProps {
  name: string;
  children: (format: ImportFormat) => ReactNode;
}

/** Shows the no-permission state when `name` is no format of an enabled module. */
export function WithFormat({ name, children }: WithFormatProps): ReactNode {
  const format = useEnabledFormats().find((candidate) => candidate.name === name);
  if (format) return children(format);
  return (
    <Screen>
      <NoPermissionState />
    </Screen>
  );
}

export function FormatList({ selectedId, onOpen }: ListSelection): ReactNode {
  const { t } = useTranslation();
  const formats = useEnabledFormats();
  const listPane = use(ListPaneContext);

  const firstName = formats[0]?.name ?? null;
  useEffect(() => listPane?.reportFirstId(firstName), [listPane, firstName]);

  return (
    <Screen title={t('modules.importExport')}>
      {formats.length === 0 ? (
        <EmptyState
          icon={MODULE_ICONS.importExport}
          title={t('importExport.noFormats')}
          hint={t('importExport.noFormatsHint')}
        />
      ) : (
        <>
          <Text color="secondaryText">{t('importExport.listHint')}</Text>
          <Column gap="sm">
            {formats.map(({ name, icon, labelKey }) => (
              <ListCard
                key={name}
                leading={<IconTile icon={icon} tone="blue" />}
                title={t(labelKey)}
                isSelected={name === selectedId}
                onPress={() => onOpen(name)}
              />
            ))}
          </Column>
        </>
      )}
    </Screen>
  );
}
