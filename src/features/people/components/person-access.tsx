import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MembershipDetail, Site } from '@/api/generated';
import { Card, IconTile, ListGroup, ListRow, Text } from '@/components/ui';
import { WeekStrip } from '@/components/week-strip';
import { GiveAccessButton } from '@/features/grants/components/give-access-button';
import { GrantList } from '@/features/grants/components/grant-list';

/** When a person can get in, and the grants that allow it. */
export function PersonAccess({ person, site }: { person: MembershipDetail; site: Site }) {
  const { t } = useTranslation();

  if (person.role !== 'occupant') {
    return (
      <ListGroup>
        <ListRow
          title={t('people.person.unrestricted')}
          subtitle={t('people.person.unrestrictedHint')}
          leading={<IconTile icon="shield-key-outline" tone="success" />}
        />
      </ListGroup>
    );
  }

  const [firstName] = person.displayName.split(' ');
  const holderProps = {
    siteId: site.id,
    holder: { membershipId: person.id },
    holderName: person.displayName,
  };

  return (
    <>
      {person.grants.length > 0 && (
        <Card className="gap-3">
          <View>
            <Text role="heading" variant="heading">
              {person.status === 'invited'
                ? t('people.person.weekAfterJoining')
                : t('people.person.week', { name: firstName })}
            </Text>
            <Text variant="caption" color="muted">
              {t('people.person.thisWeek')}
            </Text>
          </View>
          <WeekStrip days={person.week} utcOffsetMinutes={site.utcOffsetMinutes} />
        </Card>
      )}
      <GrantList grants={person.grants} {...holderProps} />
      <GiveAccessButton {...holderProps} />
    </>
  );
}
