import { StyleSheet } from 'react-native';

import { Caption } from './Caption';

/** The small heading above a ListCard. */
export function GroupLabel({ children }: { children: string }) {
  return (
    <Caption role="heading" weight="semibold" style={styles.label}>
      {children}
    </Caption>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: 6, marginLeft: 6, marginBottom: -4 },
});
