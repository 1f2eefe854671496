import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText, IconTile } from '../../components';
import {
  MAX_CONTENT_WIDTH,
  SPACING,
  type IconName,
  type Tone,
} from '../../constants';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useKioskLayout } from './useKioskLayout';

interface KioskMessageProps extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
}

/** A centred, announced result. `children` are the buttons for the next step. */
export function KioskMessage({
  icon,
  tone,
  title,
  message,
  children,
}: KioskMessageProps) {
  const { inset, isCompact } = useKioskLayout();
  useAnnouncement(title);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingHorizontal: inset }]}
    >
      <IconTile
        icon={icon}
        tone={tone}
        shape="circle"
        size={isCompact ? 88 : 128}
        style={styles.icon}
      />
      <AppText
        role="heading"
        variant={isCompact ? 'title' : 'kioskTitle'}
        align="center"
        style={styles.text}
      >
        {title}
      </AppText>
      {message ? (
        <AppText
          variant={isCompact ? 'kioskCaption' : 'kioskBody'}
          color="textSecondary"
          align="center"
          style={styles.text}
        >
          {message}
        </AppText>
      ) : null}
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingBottom: SPACING.xxxl,
  },
  icon: { marginBottom: SPACING.md },
  text: { width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  actions: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.lg,
    marginTop: SPACING.xl,
  },
});
