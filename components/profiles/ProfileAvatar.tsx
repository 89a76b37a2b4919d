import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { colors, tones } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/constants/layout';
import type { Profile } from '@/lib/planning/records';
import { useAppSelector } from '@/lib/store/hooks';
import { selectProfiles } from '@/lib/store/selectors';

// None is the tone of a band, which would read as a verdict on the profile.
const AVATAR_TONES = [tones.violet, tones.blue, tones.pink, tones.cyan];

export function ProfileAvatar({
  profile,
  badgeIcon,
}: {
  profile: Profile;
  badgeIcon?: IconName;
}): ReactElement {
  const index = useAppSelector((state) =>
    selectProfiles(state).findIndex(({ id }) => id === profile.id),
  );
  const tone = AVATAR_TONES[index % AVATAR_TONES.length];
  // Destructuring takes a whole code point, so a leading emoji is not cut in half.
  const [initial] = profile.name.toUpperCase();
  return (
    <View aria-hidden style={[styles.circle, styles.avatar, { backgroundColor: tone.tint }]}>
      <AppText variant="title" color={tone.text} allowFontScaling={false}>
        {initial}
      </AppText>
      {badgeIcon && (
        <View style={[styles.circle, styles.badge]}>
          <Icon name={badgeIcon} size={12} color={colors.textSecondary} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  avatar: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  badge: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    width: spacing.xl,
    height: spacing.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
