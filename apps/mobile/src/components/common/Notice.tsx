import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, tint, type Tone } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface NoticeProps {
  icon: IconName;
  title: string;
  detail?: string;
  tone?: Tone;
  /** Makes the whole notice a prompt that leads somewhere. Without it, buttons can go in as children. */
  onPress?(): void;
}

/** Something that wants attention: a prompt, a warning or a failure. */
export function Notice({ icon, title, detail, tone = 'soon', onPress, children }: PropsWithChildren<NoticeProps>) {
  return (
    <View role={onPress ? undefined : 'alert'} style={[styles.notice, { borderColor: tint(tone, 0.35) }]}>
      <Row title={title} detail={detail} leading={<Icon name={icon} tone={tone} size={24} />} onPress={onPress} />
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

/** A quiet line of explanation. */
export function Hint({ icon = 'information-outline', children }: PropsWithChildren<{ icon?: IconName }>) {
  return (
    <View style={styles.hint}>
      <Icon name={icon} tone="secondary" size={18} />
      <Text kind="detail" style={styles.hintText}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { backgroundColor: colors.card, borderRadius: radius.card, borderWidth: 1, paddingVertical: space.xxs },
  actions: { paddingHorizontal: 14, paddingBottom: space.md, gap: space.sm },
  hint: { flexDirection: 'row', gap: space.sm },
  hintText: { flex: 1 },
});
