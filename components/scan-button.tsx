import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useWorkspace } from '@/contexts/workspace';
import { playScanFeedback } from '@/hooks/scan-feedback';
import { useAction } from '@/hooks/use-action';
import {
  type CodeMatch,
  findCodeMatches,
  type ScannableCollection,
} from '@/lib/database/code-matches';
import type { Orm } from '@/lib/database/database';
import { RuleError } from '@/lib/errors';

import { CodeEntry } from './code-entry';
import { MatchList } from './match-list';
import { ErrorText } from './notice';
import { Scanner } from './scanner';
import { Section } from './section';
import { Sheet } from './sheet';
import { FieldButton } from './text-field';

interface ScanButtonProps {
  collection: ScannableCollection;
  onPick: (id: string) => void;
  /** Refuses records that the picker would not list. */
  isAllowed?: (orm: Orm, id: string) => Promise<boolean>;
}

/** Picks one record by its code. It calls `onClose` before `onPick`. */
export function ScanSheet({
  collection,
  onPick,
  isAllowed,
  onClose,
}: ScanButtonProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { database } = useWorkspace();
  const [choices, setChoices] = useState<CodeMatch[]>([]);

  function pickMatch({ id }: CodeMatch): void {
    onClose();
    onPick(id);
  }

  async function filterAllowed(orm: Orm, matches: CodeMatch[]): Promise<CodeMatch[]> {
    const allowed: CodeMatch[] = [];
    for (const match of matches) {
      if (!isAllowed || (await isAllowed(orm, match.id))) allowed.push(match);
    }
    return allowed;
  }

  const lookup = useAction(async (code: string) => {
    const matches = await database.read((orm) => findCodeMatches(orm, [collection], code));
    const allowed = await database.read((orm) => filterAllowed(orm, matches));
    playScanFeedback(allowed.length);
    setChoices(allowed);
    if (!matches[0]) throw new RuleError(`scan.noMatchIn.${collection}`, { code: code.trim() });
    if (!allowed[0]) throw new RuleError('scan.notAllowed', { name: matches[0].name });
    if (allowed.length === 1) pickMatch(allowed[0]);
  });

  return (
    <Sheet title={t('scan.action')} onClose={onClose}>
      {choices.length > 1 && (
        <Section title={t('scan.severalMatches')}>
          <MatchList matches={choices} onPick={pickMatch} />
        </Section>
      )}
      <Scanner onScan={(code) => void lookup.run(code)} />
      <ErrorText message={lookup.errorMessage} />
      <CodeEntry onSubmit={(code) => void lookup.run(code)} />
    </Sheet>
  );
}

/** The `searchAction` of a picker of equipment or items. */
export function ScanButton(props: ScanButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <FieldButton
        icon="qr-code-scanner"
        label={t('scan.action')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ScanSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
