import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useGoBack } from '../../hooks/useGoBack';
import { SPACING } from '../../theme/tokens';
import { Screen } from '../../ui/Screen';

/** A narrow screen with a back button and the spacing that labeled fields need. */
export function FormScreen(props: ComponentProps<typeof Screen>): ReactElement {
  const goBack = useGoBack();
  return <Screen width="narrow" onBack={goBack} contentStyle={styles.content} {...props} />;
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
});
