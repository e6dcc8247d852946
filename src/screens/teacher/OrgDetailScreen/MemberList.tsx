import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { CodeCard } from '../../../components/CodeCard';
import { PersonRow } from '../../../components/PersonRow';
import { QueryState } from '../../../components/QueryState';
import { RemovePersonSheet } from '../../../components/RemovePersonSheet';
import { ScreenList } from '../../../components/ScreenList';
import { SectionHeader } from '../../../components/SectionHeader';
import { useCurrentUser } from '../../../hooks/contexts';
import {
  useOrgMembers,
  useRemoveOrgMember,
  type Org,
  type OrgMember,
} from '../../../hooks/queries/useOrgs';
import { useLayout } from '../../../hooks/useLayout';
import { useSheets } from '../../../hooks/useSheets';
import { formatDate } from '../../../i18n/format';

interface MemberListProps {
  org: Org;
  onRefresh: () => Promise<unknown>;
}

export function MemberList({ org, onRefresh }: MemberListProps) {
  const { t } = useTranslation(['orgs', 'classes']);
  const user = useCurrentUser();
  const { isCompact } = useLayout();
  const members = useOrgMembers(org.id);
  const removeMember = useRemoveOrgMember(org.id);
  const { openSheet, getSheetProps } = useSheets<'remove'>();
  const [selectedMember, setSelectedMember] = useState<OrgMember>();
  const { name, inviteCode: code } = org;

  function renderMember(member: OrgMember) {
    const isOwnRow = member.userId === user.id;
    const joinedText = t('classes:joinedOn', {
      date: formatDate(member.joinedAt),
    });
    const details = [
      isOwnRow && t('you'),
      member.isAdmin && isCompact && t('admin'),
      joinedText,
    ];
    function handleRemove() {
      setSelectedMember(member);
      openSheet('remove');
    }
    return (
      <PersonRow
        name={member.displayName}
        subtitle={details.filter(Boolean).join(' · ')}
        trailing={
          member.isAdmin &&
          !isCompact && <Badge tone="accentSoft" label={t('admin')} />
        }
        onRemove={org.isAdmin && !isOwnRow ? handleRemove : undefined}
      />
    );
  }

  return (
    <>
      <ScreenList
        isGrouped
        items={members.data ?? []}
        getKey={member => member.userId}
        renderItem={renderMember}
        header={
          <>
            <CodeCard
              label={t('inviteCode')}
              code={code}
              shareMessage={t('shareMessage', { name, code })}
            />
            <SectionHeader title={t('members')} />
          </>
        }
        placeholder={<QueryState query={members}>{() => null}</QueryState>}
        onRefresh={() => Promise.all([onRefresh(), members.refetch()])}
        onEndReached={members.loadNextPage}
      />
      {selectedMember && (
        <RemovePersonSheet
          {...getSheetProps('remove')}
          name={selectedMember.displayName}
          message={t('removeMessage', { name })}
          onRemove={replacesCode =>
            removeMember.mutateAsync({
              userId: selectedMember.userId,
              replacesCode,
            })
          }
        />
      )}
    </>
  );
}
