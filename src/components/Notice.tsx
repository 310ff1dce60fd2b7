import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/layout';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** A quiet remark with an icon, such as a disclaimer. */
export function Notice({ text, icon = 'information-circle-outline' }: { text: string; icon?: IconName }): ReactElement {
  return (
    <View style={styles.notice}>
      <Icon name={icon} />
      <Text variant="caption" color="textMuted" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.xs },
  text: { flex: 1 },
});
