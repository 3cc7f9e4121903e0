import { View } from 'react-native';
import { describeReport, type Report } from '@/core/reports';
import { SOURCE_NAMES, SourceMark, SOURCES } from '../journal/SourceMark';
import { Card } from '../ui/card';
import { Text } from '../ui/text';

export function SourceShares({ report: { bySource, duration_s } }: { report: Report }) {
  const club = Math.round((100 * bySource.club.duration_s) / Math.max(1, duration_s));
  const percents = { app: 100 - club, club };
  return (
    <Card title="Outside and club">
      <View className="h-2.5 flex-row gap-0.5 overflow-hidden rounded-full">
        {percents.app > 0 && <View className="bg-accent" style={{ flexGrow: percents.app }} />}
        {percents.club > 0 && <View className="bg-club" style={{ flexGrow: percents.club }} />}
      </View>
      {SOURCES.map((source) => (
        <View key={source} className="flex-row flex-wrap items-center gap-x-2">
          <SourceMark source={source} />
          <Text variant="label" className="grow">
            {SOURCE_NAMES[source]} {percents[source]} %
          </Text>
          <Text variant="small" tone="subtle">
            {describeReport(bySource[source])}
          </Text>
        </View>
      ))}
    </Card>
  );
}
