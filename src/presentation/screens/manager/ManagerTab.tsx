import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LargeHeader, Screen } from '../../components';
import { SPACING } from '../../constants';

interface ManagerTabProps extends PropsWithChildren {
  title: string;
  action: ReactNode;
  /** A search field or filters, fixed between the title and the list. */
  toolbar?: ReactNode;
}

/** The frame of a console tab, whose child is a PagedList. */
export function ManagerTab({
  title,
  action,
  toolbar,
  children,
}: ManagerTabProps) {
  return (
    <Screen
      hasTopInset={false}
      isScrollable={false}
      header={<LargeHeader title={title} action={action} />}
    >
      <View style={styles.toolbar}>{toolbar}</View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: SPACING.lg },
});
