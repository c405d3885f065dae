import { StyleSheet } from 'react-native';

import { AppText } from './AppText';

export function SectionTitle({ children }: { children: string }) {
  return (
    <AppText role="heading" variant="heading" style={styles.title}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: 10, marginLeft: 4, marginBottom: -2 },
});
