// The family's members. The owner has an options button for each of the others.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { Pill } from '@/components/Pill';
import { SectionHeading } from '@/components/SectionHeading';
import { useSessionState } from '@/hooks/useSession';
import { t } from '@/i18n';
import { MAX_MEMBER_COUNT } from '@/models/family';
import type { Family, FamilyMember } from '@/models/records';
import { spacing } from '@/ui/tokens';

import { MemberAvatar } from './MemberAvatar';

interface MemberListProps {
  family: Family;
  onOpenOptions: (member: FamilyMember) => void;
}

export function MemberList({ family, onOpenOptions }: MemberListProps): ReactElement {
  const { members, ownerId } = family;
  const userId = useSessionState((state) => state.user.id);

  function renderMember(member: FamilyMember): ReactElement {
    const { id, displayName: name } = member;
    const hasOptions = userId === ownerId && id !== userId;
    return (
      <ListRow
        key={id}
        title={id === userId ? t('family.members.currentUser', { name }) : name}
        titleVariant="cardTitle"
        leading={<MemberAvatar family={family} member={member} />}
        badge={id === ownerId && <Pill label={t('family.members.owner')} />}
        action={
          hasOptions && (
            <IconButton
              variant="plain"
              icon="ellipsis-horizontal"
              label={t('family.members.options', { name })}
              onPress={() => onOpenOptions(member)}
              style={styles.options}
            />
          )
        }
      />
    );
  }

  return (
    <>
      <SectionHeading
        title={t('family.members.title', { count: members.length, maximum: MAX_MEMBER_COUNT })}
      />
      <Card isList>
        {members.map(renderMember)}
        {members.length === 1 && (
          <AppText variant="bodySmall" color="textSecondary" style={styles.hint}>
            {t('family.members.inviteHint')}
          </AppText>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  // Aligns the icon, rather than its touch target, with the card's padding.
  options: { marginRight: -spacing.md },
  hint: { paddingBottom: spacing.md },
});
