import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/avatar';
import { Button } from '@/components/button';
import { Field } from '@/components/field';
import { FormField, FormScreen, FormTextField } from '@/components/form';
import { ListGroup, ListRow } from '@/components/list-row';
import { useViewer } from '@/contexts/workspace';
import { ConflictNotes } from '@/features/sync';
import { TeamPicker } from '@/features/users';
import { useDraftForm } from '@/hooks/use-draft-form';
import { useUserNames } from '@/hooks/use-user-names';
import type { ChatThread } from '@/lib/database/tables/chat';

import { saveGroup } from './mutations';
import { groupSchema } from './rules';

interface MembersFieldProps {
  value: string[];
  onChange: (memberIds: string[]) => void;
  error: string | undefined;
}

function MembersField({ value, onChange, error }: MembersFieldProps): ReactNode {
  const { t } = useTranslation();
  const userId = useViewer().user.id;
  const getUserName = useUserNames();
  const [isOpen, setIsOpen] = useState(false);

  const memberIds = [...new Set([userId, ...value])];
  return (
    <Field label={t('chat.members')} hint={t('chat.membersHint')} error={error}>
      <ListGroup>
        {memberIds.map((id) => (
          <ListRow
            key={id}
            leading={<Avatar name={getUserName(id)} />}
            title={getUserName(id)}
            subtitle={id === userId ? t('chat.you') : undefined}
          />
        ))}
      </ListGroup>
      <Button
        variant="dashed"
        icon="group-add"
        label={t('chat.pickMembers')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TeamPicker
          title={t('chat.members')}
          initialIds={memberIds}
          onConfirm={async (userIds) => onChange(userIds)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

/** Creates a group when `group` is null. */
export function GroupForm({ group }: { group: ChatThread | null }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewer = useViewer();
  const draft = useDraftForm({
    draftKey: `chatGroup/${group?.id ?? 'new'}`,
    schema: groupSchema,
    base: group,
    defaultValues: { name: group?.name ?? '', memberIds: group?.memberIds ?? [] },
    save: (workspace, values, base) => saveGroup(workspace, viewer, values, base),
    onSaved: (id) =>
      navigation.dispatch(group ? StackActions.pop() : StackActions.replace('ChatThread', { id })),
  });

  const { control } = draft.form;
  return (
    <FormScreen
      title={t(group ? 'chat.group' : 'chat.newGroup')}
      submitLabel={group ? undefined : t('chat.createGroup')}
      draft={draft}
    >
      {group && <ConflictNotes docId={group.id} />}
      <FormTextField
        control={control}
        name="name"
        label={t('chat.groupName')}
        placeholder={t('chat.groupNameExample')}
      />
      <FormField
        control={control}
        name="memberIds"
        render={(field) => <MembersField {...field} />}
      />
    </FormScreen>
  );
}
