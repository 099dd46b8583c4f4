import type { User } from '@/api/generated';

export function getUserName(user: User): string {
  return user.displayName || user.email;
}
