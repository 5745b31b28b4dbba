import type { ReactNode } from 'react';
import { TextLink } from '../../components/TextLink';

export function MemberLink({ userId, children }: { userId: string; children: string }): ReactNode {
  return <TextLink to={`/staff/members?q=${userId}`}>{children}</TextLink>;
}
