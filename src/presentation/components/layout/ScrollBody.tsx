import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { CONTENT_CLASS_NAME } from './contentWidth';

export function ScrollBody({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      // Lets a hardware keyboard scroll a screen that has no control.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={`${CONTENT_CLASS_NAME} grow gap-3 px-4 pb-6 pt-3`}
    >
      {children}
    </ScrollView>
  );
}
