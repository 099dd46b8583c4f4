import { useAnnouncement } from '@/lib/announcements';

import { Text } from './text';

export type FieldMessageProps = { error?: string; hint?: string };

/** The line under a field. `error` takes precedence over `hint`. */
export function FieldMessage({ error, hint }: FieldMessageProps) {
  useAnnouncement(error);

  if (error) {
    return (
      <Text role="alert" variant="caption" color="danger" className="px-4 pt-1.5">
        {error}
      </Text>
    );
  }

  return hint ? (
    <Text variant="caption" color="muted" className="px-4 pt-1.5">
      {hint}
    </Text>
  ) : null;
}
