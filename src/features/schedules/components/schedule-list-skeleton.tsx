import { View } from 'react-native';

import { ListSkeleton } from '@/components/list-skeleton';
import { Card, Skeleton } from '@/components/ui';
import { WEEK_DAYS } from '@/lib/time-window';

export function ScheduleListSkeleton() {
  return (
    <>
      <Card className="gap-3">
        <Skeleton className="h-5.5 w-24" />
        <View className="gap-1.5 pb-5">
          {WEEK_DAYS.map((day) => (
            <Skeleton key={day} className="h-4" />
          ))}
        </View>
      </Card>
      <ListSkeleton rowCount={3} />
    </>
  );
}
