import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/confirm-sheet';
import { ListGroup, ListRow } from '@/components/list-row';
import { ErrorText } from '@/components/notice';
import { Section } from '@/components/section';
import { SwitchRow } from '@/components/switch-row';
import { Text } from '@/components/text';
import { useViewer, useWorkspace } from '@/contexts/workspace';
import { MODULE_ICONS, type ModuleName } from '@/data/modules';
import { useAction } from '@/hooks/use-action';

import { switchModule, updateOrganisation } from './mutations';
import { ALL_MODULES, listLinkedModules, REQUIRED_MODULES } from './rules';

function ModuleSwitch({ module }: { module: ModuleName }): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { enabledModules } = useViewer().organisation;
  const [confirmation, setConfirmation] = useState<{
    isOn: boolean;
    linkedModules: ModuleName[];
  } | null>(null);
  const save = useAction((isOn: boolean) => switchModule(workspace, module, isOn));

  function handleChange(isOn: boolean): void {
    const linkedModules = listLinkedModules(enabledModules, module, isOn);
    if (linkedModules.length > 0) setConfirmation({ isOn, linkedModules });
    else void save.run(isOn);
  }

  const name = t(`modules.${module}`);
  const requiredModule = REQUIRED_MODULES[module];
  const wording = confirmation?.isOn ? 'switchOn' : 'switchOff';
  return (
    <>
      <SwitchRow
        icon={MODULE_ICONS[module]}
        title={name}
        subtitle={
          requiredModule && t('administration.needs', { name: t(`modules.${requiredModule}`) })
        }
        isOn={enabledModules.includes(module)}
        onChange={handleChange}
      >
        <ErrorText message={save.errorMessage} />
      </SwitchRow>
      {confirmation && (
        <ConfirmSheet
          title={t(`administration.${wording}.title`, { name })}
          message={t(`administration.${wording}.message`)}
          confirmLabel={t(`administration.${wording}.confirm`)}
          variant={confirmation.isOn ? 'primary' : 'danger'}
          onConfirm={() => switchModule(workspace, module, confirmation.isOn)}
          onClose={() => setConfirmation(null)}
        >
          <ListGroup>
            {confirmation.linkedModules.map((linkedModule) => (
              <ListRow
                key={linkedModule}
                icon={MODULE_ICONS[linkedModule]}
                title={t(`modules.${linkedModule}`)}
              />
            ))}
          </ListGroup>
        </ConfirmSheet>
      )}
    </>
  );
}

export function ModuleSwitches(): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { organisation } = useViewer();
  const saveNfc = useAction((isNfcEnabled: boolean) =>
    updateOrganisation(workspace, organisation, { isNfcEnabled }),
  );

  return (
    <>
      <Text variant="secondary">{t('administration.modulesHint')}</Text>
      <ListGroup>
        {ALL_MODULES.map((module) => (
          <ModuleSwitch key={module} module={module} />
        ))}
      </ListGroup>
      <Section title={t('administration.addOns')}>
        <ListGroup>
          <SwitchRow
            icon="nfc"
            title={t('administration.nfc')}
            subtitle={t('administration.nfcHint')}
            isOn={organisation.isNfcEnabled}
            onChange={(isOn) => void saveNfc.run(isOn)}
          >
            <ErrorText message={saveNfc.errorMessage} />
          </SwitchRow>
        </ListGroup>
      </Section>
    </>
  );
}
