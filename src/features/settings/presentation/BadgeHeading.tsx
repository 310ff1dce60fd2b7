import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { StarBadge } from '@/components/StarBadge';
import { Text } from '@/components/Text';
import { spacing } from '@/theme/layout';

export function BadgeHeading({ icon, title }: { icon: IconName; title: string }): ReactElement {
  return (
    <View style={styles.heading}>
      <StarBadge>
        <Icon name={icon} />
      </StarBadge>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
