// A member's avatar, in a colour that no other member of the family has.
import type { ReactElement } from 'react';

import { Avatar } from '@/components/Avatar';
import type { Family, FamilyMember } from '@/models/records';
import type { SwatchName } from '@/ui/swatches';

// In an order in which adjacent rows differ clearly.
const MEMBER_SWATCHES: SwatchName[] = [
  'pink',
  'blue',
  'amber',
  'green',
  'purple',
  'orange',
  'cyan',
  'olive',
  'indigo',
  'red',
];

interface MemberAvatarProps {
  family: Family;
  member: FamilyMember;
}

export function MemberAvatar({ family, member }: MemberAvatarProps): ReactElement {
  const swatch = MEMBER_SWATCHES[family.memberIds.indexOf(member.id)];
  return <Avatar name={member.displayName} swatch={swatch} />;
}
