import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { Verdict } from '@/core/entry';
import { colors, type ColorName } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';

import { Icon, type IconName } from './Icon';
import { UserText } from './UserText';

type Tone = 'gold' | 'success' | 'neutral';

const TONE_COLORS: Record<Tone, { text: ColorName; background: ColorName }> = {
  gold: { text: 'goldLight', background: 'highest' },
  success: { text: 'success', background: 'successTint' },
  neutral: { text: 'textSecondary', background: 'highest' },
};

/** An unfavourable verdict is gold, not red: it advises care and is not an error. */
export const VERDICT_APPEARANCE: Record<Verdict, { icon: IconName; tone: Tone }> = {
  favourable: { icon: 'checkmark-circle', tone: 'success' },
  neutral: { icon: 'remove-circle', tone: 'neutral' },
  unfavourable: { icon: 'alert-circle', tone: 'gold' },
};

export interface TagProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
  isLarge?: boolean;
}

/** A pill that is read, not pressed. */
export function Tag({ label, icon, tone = 'gold', isLarge = false }: TagProps): ReactElement {
  const { text, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.tag, isLarge && styles.largeTag, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} color={text} size={isLarge ? 'icon' : 'iconSmall'} />}
      <View style={styles.label}>
        <UserText text={label} variant={isLarge ? 'bodyStrong' : 'caption'} color={text} />
      </View>
    </View>
  );
}

export function VerdictTag({ verdict }: { verdict: Verdict }): ReactElement {
  const { t } = useTranslation();
  return <Tag label={t(`common.verdicts.${verdict}`)} isLarge {...VERDICT_APPEARANCE[verdict]} />;
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  largeTag: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, borderRadius: radii.full },
  label: { flexShrink: 1 },
});
